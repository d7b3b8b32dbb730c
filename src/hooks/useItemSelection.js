// The multi-select state of an item list.
import { useCallback, useState } from 'react'
import { toggleSetElement } from '../utils/sets.js'

/** `selectedIds` is a Set while selecting, and null otherwise. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState(null)
  const isSelecting = selectedIds !== null
  const toggleItem = useCallback(
    (itemId) => setSelectedIds((currentIds) => toggleSetElement(currentIds, itemId)),
    [],
  )
  const endSelection = () => setSelectedIds(null)

  return {
    selectedIds,
    isSelecting,
    toggleItem,
    selectItems: (itemIds) => setSelectedIds(new Set(itemIds)),
    endSelection,
  }
}
