// Persists the Item editor's unsaved changes while a photo picker is open, because Android may
// destroy the app's activity in the meantime. Other platforms store no draft.
import { getPendingResultAsync } from 'expo-image-picker'
import { Platform } from 'react-native'

const isDraftNeeded = Platform.OS === 'android'

const getDraftKey = (scope) => `itemDraft/${scope}`

/** `draft` is `{ itemId?, values }`, where `values` are form values to restore. */
export async function saveItemDraft(storage, scope, draft) {
  if (isDraftNeeded) await storage.setValue(getDraftKey(scope), draft)
}

export const loadItemDraft = async (storage, scope) =>
  isDraftNeeded ? storage.getValue(getDraftKey(scope)) : null

export async function deleteItemDraft(storage, scope) {
  if (isDraftNeeded) await storage.removeKeys([getDraftKey(scope)])
}

/** Returns the assets that the picker delivered after the activity was destroyed. */
export async function getPendingAssets() {
  const result = await getPendingResultAsync()
  return result?.assets ?? []
}
