// Files to upload.
import sharp from 'sharp'

export function formWith(contents, name = 'photo.jpg') {
  const form = new FormData()
  form.append('file', new Blob([contents]), name)
  return form
}

export const plainPicture = (width, height, background = 'gold') =>
  sharp({ create: { width, height, channels: 3, background } })

/** Gives the photo's address. */
export const uploadPhoto = async (user) =>
  (await user.post('/photos', formWith(await plainPicture(8, 8).jpeg().toBuffer()))).url
