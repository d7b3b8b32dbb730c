// Makes a chore run once a day, across restarts and across the processes that share a database.
import { DAY, HOUR, toIso } from '../../rules/time.js'

// A chore that fails, or whose process dies, is tried again after this long.
const CLAIM = HOUR

const claim = (db, name, now) =>
  db.run(
    `INSERT INTO chores (name, dueAt) VALUES (@name, @retryAt)
     ON CONFLICT (name) DO UPDATE SET dueAt = @retryAt
     WHERE dueAt <= @at OR dueAt > @unbelievable`,
    // The last condition recovers from a clock that once ran far ahead.
    { name, at: toIso(now), retryAt: toIso(now + CLAIM), unbelievable: toIso(now + 2 * DAY) },
  ).changes === 1

/** The chore's turn is kept under its function's name. */
export function daily(work) {
  async function chore(services) {
    const now = services.clock()
    if (!claim(services.db, work.name, now)) return
    await work(services)
    services.db.run('UPDATE chores SET dueAt = ? WHERE name = ?', toIso(now + DAY), work.name)
  }
  return Object.defineProperty(chore, 'name', { value: work.name })
}
