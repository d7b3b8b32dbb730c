// Stores photos on the device, by file name, until they are uploaded.
import { Directory, File, Paths } from 'expo-file-system'
import * as indexedDb from 'idb-keyval'
import { Platform } from 'react-native'

function createNativePhotoStorage() {
  // The OS may purge Paths.cache. Only names are persisted: Paths.document changes on an iOS update.
  const getDirectory = () => new Directory(Paths.document, 'pending-photos')
  const getFile = (fileName) => new File(getDirectory(), fileName)

  return {
    async savePhoto(fileName, sourceUri) {
      getDirectory().create({ idempotent: true })
      await new File(sourceUri).copy(getFile(fileName))
    },
    async getUploadFile(fileName) {
      const file = getFile(fileName)
      return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : undefined
    },
    getPhotoUri: async (fileName) => getFile(fileName).uri,
    async listFileNames() {
      const directory = getDirectory()
      return directory.exists ? directory.list().map((file) => file.name) : []
    },
    async deletePhoto(fileName) {
      const file = getFile(fileName)
      if (file.exists) file.delete()
    },
  }
}

function createWebPhotoStorage() {
  const blobStore = indexedDb.createStore('festoon-photos', 'photos')
  const objectUrls = new Map()

  return {
    async savePhoto(fileName, sourceUri) {
      const response = await fetch(sourceUri)
      await indexedDb.set(fileName, await response.blob(), blobStore)
    },
    getUploadFile: (fileName) => indexedDb.get(fileName, blobStore),
    async getPhotoUri(fileName) {
      const blob = await indexedDb.get(fileName, blobStore)
      if (blob && !objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob))
      return objectUrls.get(fileName)
    },
    listFileNames: () => indexedDb.keys(blobStore),
    async deletePhoto(fileName) {
      await indexedDb.del(fileName, blobStore)
      URL.revokeObjectURL(objectUrls.get(fileName))
      objectUrls.delete(fileName)
    },
  }
}

/** `getUploadFile` returns a FormData value, or undefined when the photo no longer exists. */
export const localPhotoStorage =
  Platform.OS === 'web' ? createWebPhotoStorage() : createNativePhotoStorage()
