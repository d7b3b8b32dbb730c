// Whether the Catalog shows the photo grid, persisted on the device.
import { useEffect, useState } from 'react'
import { useDevice } from './useDevice.js'

const STORAGE_KEY = 'isCatalogGrid'

/** Returns `[isGrid, toggleLayout]`. */
export function useIsGridLayout() {
  const { storage, crashReporter } = useDevice().services
  const [isGrid, setIsGrid] = useState(false)

  useEffect(() => {
    storage
      .getValue(STORAGE_KEY)
      .then((value) => setIsGrid(Boolean(value)), crashReporter.reportError)
  }, [storage, crashReporter])

  function toggleLayout() {
    setIsGrid(!isGrid)
    storage.setValue(STORAGE_KEY, !isGrid).catch(crashReporter.reportError)
  }

  return [isGrid, toggleLayout]
}
