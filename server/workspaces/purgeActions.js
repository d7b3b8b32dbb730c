// Erases a deleted workspace in batches. One transaction for a large one would block for seconds.
import { setTimeout as delay } from 'node:timers/promises'
import { truncateWriteAheadLog } from '../db/writeAheadLog.js'
import {
  deleteRecordBatch,
  deleteWorkspaceRows,
  listDeletedWorkspaceIds,
  listPhotoIds,
} from './purgeQueries.js'

const BATCH_INTERVAL_MS = 10
// Shutdown waits for a background job, so a resumed purge pauses until the job's next run.
const RESUME_TIMEOUT_MS = 10_000

/** Call it in a write transaction. Returns `{ isComplete, photoIds? }`. */
function purgeBatch({ db, workspaceId }) {
  // Another purge may have completed since the previous batch.
  if (!listDeletedWorkspaceIds(db).includes(workspaceId)) return { isComplete: true, photoIds: [] }
  if (deleteRecordBatch(db, workspaceId).hasMore) return { isComplete: false }
  const photoIds = listPhotoIds(db, workspaceId)
  deleteWorkspaceRows(db, workspaceId)
  return { isComplete: true, photoIds }
}

async function completePurge({ db, files, workspaceId }, { firstResult, signal }) {
  let result = firstResult
  while (!result?.isComplete) {
    await delay(BATCH_INTERVAL_MS)
    // resumeWorkspacePurges continues from here.
    if (!db.sqlite.open || signal?.aborted) return
    result = db.write(() => purgeBatch({ db, workspaceId }))
  }
  truncateWriteAheadLog(db)
  // If the process exits first, the daily sweep removes the files, which no longer have rows.
  for (const photoId of result.photoIds) await files.remove(photoId)
}

/** The first batch runs in the caller's transaction, and is enough for a small workspace. */
export function startWorkspacePurge(call) {
  const firstResult = purgeBatch(call)
  call.afterCommit(() => completePurge(call, { firstResult }))
}

export async function resumeWorkspacePurges(services) {
  const signal = AbortSignal.timeout(RESUME_TIMEOUT_MS)
  for (const workspaceId of listDeletedWorkspaceIds(services.db)) {
    await completePurge({ ...services, workspaceId }, { signal })
  }
}
