// Every write passes through here: one transaction that knows who is writing, hands out revisions
// and records the reply under its idempotency key.
import { toIso } from '../../rules/time.js'
import { loggable } from '../loggable.js'
import { takeRevision } from '../sync/queries.js'
import { identify } from './caller.js'
import { earlierReply, rememberReply } from './replies.js'

/** Gives the reply as JSON text. Slow work belongs in the route's `prepare`, outside the lock. */
export async function runWrite(route, call, attempt) {
  const { db } = call
  const replay = () => attempt && earlierReply(db, attempt)
  const prepared = route.prepare && !replay() ? await route.prepare(call) : undefined
  const followUps = []

  const json = db.write(() => {
    // Asked again under the lock: a slow request may outlive its caller's access, or a due date.
    const now = call.clock()
    const at = toIso(now)
    const caller = identify(db, route.access, call.tokenHash, at, call.workspaceId)
    const earlier = replay()
    if (earlier) return earlier
    const reply = JSON.stringify(
      route.handle({
        ...call,
        ...caller,
        now,
        at,
        prepared,
        nextRevision: (workspaceId = caller.workspaceId) => takeRevision(db, workspaceId),
        afterCommit: (work) => followUps.push(work),
      }) ?? {},
    )
    if (attempt) rememberReply(db, attempt, reply, at)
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
