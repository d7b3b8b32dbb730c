// Whether the Catalog shows the photo grid, persisted on the device.
import { useStoredState } from './useStoredState.js'

/** Returns `[isGrid, toggleLayout]`. */
export function useIsGridLayout() {
  const [isGrid, setIsGrid] = useStoredState('isCatalogGrid')
  return [Boolean(isGrid), () => setIsGrid(!isGrid)]
}
