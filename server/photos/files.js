// Photos on disk. A file never changes once it is written.
import { mkdirSync } from 'node:fs'
import { readdir, rm, stat, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { photoUrlOf, thumbnailOf } from '../../rules/photos.js'

/** The names of a photo's two files: itself, then its thumbnail. */
export function fileNamesOf(id) {
  const name = basename(photoUrlOf(id))
  return [name, thumbnailOf(name)]
}

export function createPhotoFiles(folder) {
  mkdirSync(folder, { recursive: true })
  const pathsOf = (id) => fileNamesOf(id).map((name) => join(folder, name))
  const remove = (id) => Promise.all(pathsOf(id).map((path) => rm(path, { force: true })))

  return {
    folder,
    remove,
    async save(id, { photo, thumbnail }) {
      const [photoPath, thumbnailPath] = pathsOf(id)
      try {
        await writeFile(photoPath, photo, { flush: true })
        await writeFile(thumbnailPath, thumbnail, { flush: true })
      } catch (error) {
        await remove(id)
        throw error
      }
    },
    /** Each file as `{ name, id }`. */
    list: async () => (await readdir(folder)).map((name) => ({ name, id: name.split('.')[0] })),
    writtenAt: async (name) => (await stat(join(folder, name))).mtimeMs,
  }
}
