// Taking in a photo: the files first, then the row that lets records use it.
import { randomBytes } from 'node:crypto'
import { photoUrlOf, thumbnailOf } from '../../rules/photos.js'
import { toPhotoAndThumbnail } from './images.js'
import { insertPhoto } from './queries.js'

export async function storeUpload({ files, file }) {
  const id = randomBytes(16).toString('hex')
  await files.save(id, await toPhotoAndThumbnail(file.buffer))
  return id
}

export function addPhoto(call) {
  insertPhoto(call, call.prepared)
  const url = photoUrlOf(call.prepared)
  return { url, thumbnailUrl: thumbnailOf(url) }
}
