// Resolves the placeholders in a request body, uploading local photos on demand.
// Each resolved value is persisted first, so a retried request has an identical body.
import { createStore } from 'zustand/vanilla'
import { findLocalPhotos, replacePlaceholders } from '../services/placeholders.js'
import { getPlaceholderPrefix } from '../services/storageKeys.js'
import { readEntries, writeWithEviction } from '../services/storageOperations.js'

const INVALID_PHOTO_CODES = ['invalid', 'too_large']

export function createPlaceholderStore(services, scope, recordCache, sendToServer) {
  const { storage, localPhotoStorage, showToast } = services
  const keyPrefix = getPlaceholderPrefix(scope)
  const store = createStore(() => ({ resolvedValues: new Map(), uploadProgress: {} }))

  const setUploadProgress = (fileName, progress) =>
    store.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [fileName]: progress },
    }))

  async function saveResolvedValue(placeholder, value) {
    const writeValue = () => storage.setValue(keyPrefix + placeholder, { value })
    await writeWithEviction(writeValue, recordCache.clearCache)
    store.setState(({ resolvedValues }) => ({
      resolvedValues: new Map(resolvedValues).set(placeholder, value),
    }))
  }

  async function loadResolvedValues() {
    const storedEntries = await readEntries(storage, keyPrefix)
    const resolvedValues = new Map(store.getState().resolvedValues)
    for (const [key, { value }] of storedEntries) {
      resolvedValues.set(key.slice(keyPrefix.length), value)
    }
    store.setState({ resolvedValues })
  }

  /** Returns the photo URL, or null for a missing or invalid file, which must not block the outbox. */
  async function uploadPhoto(fileName) {
    const file = await localPhotoStorage.getUploadFile(fileName)
    if (!file) return null
    try {
      const { url } = await sendToServer({
        method: 'post',
        path: '/photos',
        file,
        idempotencyKey: fileName,
        onProgress: (progress) => setUploadProgress(fileName, progress),
      })
      return url
    } catch (error) {
      if (INVALID_PHOTO_CODES.includes(error.code)) return null
      throw error
    } finally {
      setUploadProgress(fileName, undefined)
    }
  }

  async function resolvePhoto(fileName) {
    const uploadedUrl = await uploadPhoto(fileName)
    // Another browser tab may already have uploaded the photo and deleted the file.
    const stored = await storage.getValue(keyPrefix + fileName)
    const url = uploadedUrl ?? stored?.value ?? null
    await saveResolvedValue(fileName, url)
    await localPhotoStorage.deletePhoto(fileName)
    if (!url) showToast('A photo could not be uploaded, so it was left out.')
  }

  async function resolveRequest(request) {
    for (const fileName of findLocalPhotos(request.body)) {
      if (!store.getState().resolvedValues.has(fileName)) await resolvePhoto(fileName)
    }
    return { ...request, body: replacePlaceholders(request.body, store.getState().resolvedValues) }
  }

  return { ...store, loadResolvedValues, saveResolvedValue, resolveRequest }
}
