// In-memory device services that enforce the limits of AsyncStorage on Android.
import { randomUUID } from 'node:crypto'
import { createBackendClient } from '../../src/services/backendClient.js'
import { createDevice } from '../../src/store/device.js'
import { createFakeNotifier } from './fakeNotifier.js'

const MAX_READABLE_BYTES = 2 * 1024 * 1024

function createMemoryStorage() {
  const jsonByKey = new Map()
  return {
    jsonByKey,
    async getValue(key) {
      const json = jsonByKey.get(key) ?? 'null'
      if (Buffer.byteLength(json) > MAX_READABLE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`)
      }
      return JSON.parse(json)
    },
    async setValue(key, value) {
      jsonByKey.set(key, JSON.stringify(value))
    },
    async removeKeys(keys) {
      for (const key of keys) jsonByKey.delete(key)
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
    async deletePhoto(fileName) {
      filesByName.delete(fileName)
    },
  }
}

function createMemoryTokenStorage() {
  let storedToken = null
  return {
    getToken: async () => storedToken,
    async setToken(token) {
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
    generateId: randomUUID,
    toastMessages,
    showToast: (message) => toastMessages.push(message),
    crashReporter: {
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
