// In-memory device services that enforce the limits of AsyncStorage on Android.
import { randomUUID } from 'node:crypto'
import { LIMITS } from '../../rules/limits.js'
import { createBackendClient } from '../../src/services/backendClient.js'
import { createDevice } from '../../src/store/device.js'
import { createFakeNotifier } from './fakeNotifier.js'

const MEGABYTE = 1024 * 1024
const MAX_READABLE_BYTES = 2 * MEGABYTE

function createMemoryStorage() {
  const jsonByKey = new Map()
  let capacityBytes = LIMITS.deviceStorageMb * MEGABYTE
  let usedBytes = 0

  const getStoredBytes = (key) => Buffer.byteLength(jsonByKey.get(key) ?? '')

  async function setValue(key, value) {
    const json = JSON.stringify(value)
    const nextUsedBytes = usedBytes - getStoredBytes(key) + Buffer.byteLength(json)
    if (nextUsedBytes > capacityBytes) {
      throw new Error(`Database or disk is full: capacityBytes=${capacityBytes}`)
    }
    jsonByKey.set(key, json)
    usedBytes = nextUsedBytes
  }

  async function getValue(key) {
    const json = jsonByKey.get(key) ?? 'null'
    if (Buffer.byteLength(json) > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`)
    }
    return JSON.parse(json)
  }

  return {
    jsonByKey,
    getUsedBytes: () => usedBytes,
    setFreeBytes(freeBytes) {
      capacityBytes = usedBytes + freeBytes
    },
    getValue,
    getValues: (keys) => Promise.all(keys.map(getValue)),
    setValue,
    // One key at a time, as on iOS, so a failure leaves the earlier keys written.
    async setValues(pairs) {
      for (const [key, value] of pairs) await setValue(key, value)
    },
    async removeKeys(keys) {
      for (const key of keys) {
        usedBytes -= getStoredBytes(key)
        jsonByKey.delete(key)
      }
    },
    listKeys: async (prefix) => [...jsonByKey.keys()].filter((key) => key.startsWith(prefix)),
  }
}

function createMemoryPhotoStorage() {
  const filesByName = new Map()
  return {
    filesByName,
    async savePhoto(fileName, file) {
      filesByName.set(fileName, file)
    },
    getUploadFile: async (fileName) => filesByName.get(fileName),
    getPhotoUri: async (fileName) => `file:///${fileName}`,
    listFileNames: async () => [...filesByName.keys()],
    async deletePhoto(fileName) {
      filesByName.delete(fileName)
    },
  }
}

function createMemoryTokenStorage() {
  let storedToken = null
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token
    },
    async deleteToken() {
      storedToken = null
    },
  }
}

export function createTestServices(server) {
  const toastMessages = []
  return {
    backendClient: createBackendClient(server.url),
    storage: createMemoryStorage(),
    localPhotoStorage: createMemoryPhotoStorage(),
    tokenStorage: createMemoryTokenStorage(),
    notifier: createFakeNotifier(),
    clearImageCache: async () => {},
    generateId: randomUUID,
    toastMessages,
    showToast: (message) => toastMessages.push(message),
    crashReporter: {
      setUserId() {},
      reportError(error) {
        throw error
      },
    },
  }
}

/** Returns a device on which `user` is signed in and synced, with its `replica`. */
export async function createSignedInDevice(server, user, services = createTestServices(server)) {
  const device = createDevice(services)
  await device.startSession({ token: user.token, user: await user.get('/account') })
  const { replica } = device.sessionStore.getState()
  await replica.syncChanges()
  return { ...device, replica }
}
