// The selected theme, persisted on the device.
import { create } from 'zustand'
import { PALETTES } from '../constants/palettes.js'

const STORAGE_KEY = 'appearance'

export const useAppearanceStore = create(() => ({ palette: PALETTES.dark }))

export async function loadColorScheme(storage) {
  const scheme = await storage.getValue(STORAGE_KEY)
  useAppearanceStore.setState({ palette: PALETTES[scheme ?? 'dark'] })
}

/** `scheme` is 'dark' or 'light'. */
export async function saveColorScheme(storage, scheme) {
  useAppearanceStore.setState({ palette: PALETTES[scheme] })
  await storage.setValue(STORAGE_KEY, scheme)
}
