// The multi-select state of an item list. Android's back button ends the selection.
import { useIsFocused } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { toggleSetElement } from '../utils/sets.js'
import { useAndroidBackButton } from './useAndroidBackButton.js'

/** `selectedIds` is a Set while selecting, and null otherwise. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState(null)
  const isSelecting = selectedIds !== null
  const toggleItem = useCallback(
    (itemId) => setSelectedIds((currentIds) => toggleSetElement(currentIds, itemId)),
    [],
  )
  const endSelection = () => setSelectedIds(null)

  const isFocused = useIsFocused()
  useAndroidBackButton(isFocused && isSelecting, endSelection)

  return {
    selectedIds,
    isSelecting,
    toggleItem,
    selectItems: (itemIds) => setSelectedIds(new Set(itemIds)),
    endSelection,
  }
}
