// Persistent JSON key-value storage. Web uses IndexedDB, because AsyncStorage is capped at 5 MB there.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as indexedDb from 'idb-keyval'
import { Platform } from 'react-native'

const indexedDbAdapter = {
  getItem: indexedDb.get,
  setItem: indexedDb.set,
  multiSet: indexedDb.setMany,
  multiRemove: indexedDb.delMany,
  getAllKeys: indexedDb.keys,
}

const stringStorage = Platform.OS === 'web' ? indexedDbAdapter : AsyncStorage

const parseValue = (json) => (json ? JSON.parse(json) : null)

const getValue = async (key) => parseValue(await stringStorage.getItem(key))

export const deviceStorage = {
  /** Returns null for a missing `key`. */
  getValue,

  async getValues(keys) {
    if (Platform.OS === 'web') return (await indexedDb.getMany(keys)).map(parseValue)
    // AsyncStorage.multiGet would hold every value in native memory at once.
    return Promise.all(keys.map(getValue))
  },

  setValue: (key, value) => stringStorage.setItem(key, JSON.stringify(value)),

  /** `pairs` is `[[key, value]]`. The write is one transaction, except on iOS. */
  async setValues(pairs) {
    if (pairs.length === 0) return
    await stringStorage.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]))
  },

  async removeKeys(keys) {
    if (keys.length > 0) await stringStorage.multiRemove(keys)
  },

  async listKeys(prefix) {
    const keys = await stringStorage.getAllKeys()
    return keys.filter((key) => key.startsWith(prefix))
  },
}
