// Photos on disk. A file never changes once it is written.
import { mkdirSync } from 'node:fs'
import { rm, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { photoUrlOf, thumbnailOf } from '../../rules/photos.js'

export function createPhotoFiles(folder) {
  mkdirSync(folder, { recursive: true })
  const photoPath = (id) => join(folder, basename(photoUrlOf(id)))
  const thumbnailPath = (id) => thumbnailOf(photoPath(id))

  return {
    folder,
    save: (id, { photo, thumbnail }) =>
      Promise.all([
        writeFile(photoPath(id), photo, { flush: true }),
        writeFile(thumbnailPath(id), thumbnail, { flush: true }),
      ]),
    remove: (id) =>
      Promise.all([photoPath(id), thumbnailPath(id)].map((path) => rm(path, { force: true }))),
  }
}
