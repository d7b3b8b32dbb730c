// The device services that every entry point passes to App.
import { getRandomValues } from 'expo-crypto'
import { v4 as createUuid } from 'uuid'
import { deviceStorage } from './deviceStorage.js'
import { clearImageCache } from './imageCache.js'
import { localPhotoStorage } from './localPhotoStorage.js'
import { tokenStorage } from './tokenStorage.js'

// crypto.randomUUID is undefined in a browser on plain HTTP, such as a LAN address.
const generateId = () => createUuid({ random: getRandomValues(new Uint8Array(16)) })

export const platformServices = {
  storage: deviceStorage,
  tokenStorage,
  localPhotoStorage,
  clearImageCache,
  generateId,
}
