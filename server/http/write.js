// Runs a write route atomically: it identifies the caller, assigns revisions and stores the response
// under its idempotency key. Concurrent writes run in turn and share one commit.
import { toIso } from '../../rules/time.js'
import { loggable } from '../loggable.js'
import { takeRevision } from '../sync/queries.js'
import { identify } from './caller.js'
import { earlierReply, rememberReply } from './replies.js'

const pickTombstone = ({ id, revision, deleted }) => ({ id, revision, deleted })

/** Returns the response as JSON text. Slow work belongs in the route's `prepare`, outside the lock. */
export async function runWrite(route, call, attempt) {
  const { db } = call
  const replay = () => attempt && earlierReply(db, attempt)
  const prepared = route.prepare && !replay() ? await route.prepare(call) : undefined
  const followUps = []

  const json = await db.enqueueWrite(() => {
    // Access and time are read again under the lock, because either can change during a request.
    const now = call.clock()
    const at = toIso(now)
    const caller = identify(db, route.access, call.tokenHash, at, call.workspaceId)
    const earlier = replay()
    if (earlier) return earlier
    const result =
      route.handle({
        prepared,
        nextRevision: (workspaceId = caller.workspaceId) => takeRevision(db, workspaceId),
        afterCommit: (work) => followUps.push(work),
        ...call,
        ...caller,
        now,
        at,
      }) ?? {}
    const reply = JSON.stringify(result)
    // A response that is stored after the membership ends must hold none of the workspace's data.
    const storedReply = route.endsMembership ? JSON.stringify(pickTombstone(result)) : reply
    if (attempt) rememberReply(db, attempt, storedReply, at)
    return reply
  })

  for (const work of followUps) {
    Promise.resolve()
      .then(work)
      .catch((error) =>
        call.log.error({ ...loggable(error), route: route.path }, 'follow-up failed'),
      )
  }
  return json
}
