// Counts the unsent work in storage. It needs no replica, so it also works after a membership ends.
import { isNonEmptyCount } from '../../rules/warehouse/tally.js'
import { getOutboxPrefix, getTallyPrefix } from './storageKeys.js'
import { readEntries } from './storageOperations.js'

/** Returns `{ editCount, tallyCount }`. A `scope` of only a user id matches all of their workspaces. */
export async function countUnsentWork(storage, scope) {
  const outboxKeys = await storage.listKeys(getOutboxPrefix(scope))
  const tallyEntries = await readEntries(storage, getTallyPrefix(scope))
  const hasCounts = ([, tally]) => Object.values(tally.counts).some(isNonEmptyCount)
  return { editCount: outboxKeys.length, tallyCount: tallyEntries.filter(hasCounts).length }
}
