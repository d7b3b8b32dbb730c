// Work that the server does by itself. A chore is `(services) => Promise`, tried once a minute.
// Several processes may share a database, so a chore claims its work there before doing it.
import { MINUTE } from '../rules/time.js'
import { backUpDaily } from './backups/backUp.js'
import { daily } from './db/daily.js'
import { sweepExpiredRows } from './db/expiredRows.js'
import { loggable } from './loggable.js'
import { sweepPhotos } from './photos/sweep.js'
import { sendDailyDigests } from './reminders/dailyDigest.js'
import { resumeWorkspacePurges } from './workspaces/purgeActions.js'

// Purges come first, so that a backup does not copy a deleted workspace.
const CHORES = [
  resumeWorkspacePurges,
  daily(backUpDaily),
  daily(sweepExpiredRows),
  daily(sweepPhotos),
  sendDailyDigests,
]

/** One round. A chore that fails is logged, and doesn't keep the others from running. */
export async function runChores(services, chores = CHORES) {
  for (const chore of chores) {
    try {
      await chore(services)
    } catch (error) {
      services.log.error({ chore: chore.name, ...loggable(error) }, 'chore failed')
    }
  }
}

/** Gives a function that stops the rounds and waits for the one under way. */
export function startChores(services) {
  let round = null
  function beginRound() {
    round ??= runChores(services).finally(() => (round = null))
  }
  const timer = setInterval(beginRound, MINUTE)
  beginRound()

  return async () => {
    clearInterval(timer)
    await round
  }
}
