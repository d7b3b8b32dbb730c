// Every write passes through here: one transaction that knows who is writing, hands out revisions
// and records the reply under its idempotency key.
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
    // Asked again under the lock: the caller may have been removed since the request arrived.
    const caller = identify(db, route.access, call.tokenHash, call.at)
    const earlier = replay()
    if (earlier) return earlier
    const reply = JSON.stringify(
      route.handle({
        ...call,
        ...caller,
        prepared,
        nextRevision: (workspaceId = caller.workspaceId) => takeRevision(db, workspaceId),
        afterCommit: (work) => followUps.push(work),
      }) ?? {},
    )
    if (attempt) rememberReply(db, attempt, reply, call.at)
    return reply
  })

  for (const work of followUps) {
    Promise.resolve()
      .then(work)
      .catch((error) => call.log.error({ code: error.code, route: route.path }, 'follow-up failed'))
  }
  return json
}
