// The platform's cache of downloaded photos, which serves them offline.
import { Platform } from 'react-native'
import { PHOTO_CACHE_NAMES } from '../constants/cacheNames.js'

export async function clearImageCache() {
  if (Platform.OS === 'web') {
    // `caches` is undefined on plain HTTP, where no service worker runs.
    await Promise.all(Object.values(PHOTO_CACHE_NAMES).map((name) => window.caches?.delete(name)))
  } else {
    const { Image } = require('expo-image')
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  }
}
