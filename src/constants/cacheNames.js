// The Cache Storage names under which the service worker stores photos.

export const PHOTO_CACHE_NAMES = { thumbnails: 'thumbnails', fullSize: 'full-size-photos' }
