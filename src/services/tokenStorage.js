// Stores the session token in the keychain or keystore. expo-secure-store has no web implementation.
import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import { deviceStorage } from './deviceStorage.js'

const TOKEN_KEY = 'session-token'

const nativeTokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
}

const webTokenStorage = {
  readToken: () => deviceStorage.getValue(TOKEN_KEY),
  writeToken: (token) => deviceStorage.setValue(TOKEN_KEY, token),
  deleteToken: () => deviceStorage.removeKeys([TOKEN_KEY]),
}

export const tokenStorage = Platform.OS === 'web' ? webTokenStorage : nativeTokenStorage
