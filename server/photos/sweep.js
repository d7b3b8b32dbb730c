// Removes the photos that no record shows, and files that a crash left without a row.
import { setImmediate as letRequestsThrough } from 'node:timers/promises'
import { DAY, HOUR, toIso } from '../../rules/time.js'
import { fileNamesOf } from './files.js'
import {
  deletePhotosUnusedSince,
  getOldestAccountTime,
  isKnownPhoto,
  noteUnusedPhotos,
  workspacesWithPhotos,
} from './queries.js'

// A device that stays offline may still hold an edit that names the photo.
const UNUSED_GRACE = 90 * DAY
// An upload writes its files a moment before its row.
const ROWLESS_GRACE = HOUR

async function sweepUnused({ db, files }, now) {
  for (const workspaceId of workspacesWithPhotos(db)) {
    const ids = db.write(() => {
      noteUnusedPhotos(db, workspaceId, toIso(now))
      return deletePhotosUnusedSince(db, workspaceId, toIso(now - UNUSED_GRACE))
    })
    for (const id of ids) await files.remove(id)
    await letRequestsThrough()
  }
}

async function deleteOrphanFiles({ db, files }, now) {
  // A file older than every account belongs to a database that is missing and may yet be restored.
  const oldestAccountTime = getOldestAccountTime(db)
  const orphanIds = new Set()
  for (const { name, id } of await files.list()) {
    if (!fileNamesOf(id).includes(name) || isKnownPhoto(db, id)) continue
    const modifiedTime = await files.writtenAt(name)
    if (modifiedTime >= oldestAccountTime && modifiedTime < now - ROWLESS_GRACE) orphanIds.add(id)
  }
  for (const id of orphanIds) await files.remove(id)
}

export async function sweepPhotos(services) {
  const now = services.clock()
  await sweepUnused(services, now)
  await deleteOrphanFiles(services, now)
}
