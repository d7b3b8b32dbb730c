// A photo's address on the server, and its thumbnail's.

export const PHOTO_URL = /^\/photos\/([0-9a-f]{32})\.jpg$/

export const photoUrlOf = (id) => `/photos/${id}.jpg`

export const photoIdOf = (url) => PHOTO_URL.exec(url)?.[1]

export const thumbnailOf = (url) => url.replace(/\.jpg$/, '.thumb.jpg')
