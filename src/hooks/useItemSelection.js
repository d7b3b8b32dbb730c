// The multi-select state of an item list. Android's back button ends the selection.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { toggleSetElement } from '../utils/sets.js'

/** `selectedIds` is a Set while selecting, and null otherwise. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState(null)
  const isSelecting = selectedIds !== null
  const toggleItem = useCallback(
    (itemId) => setSelectedIds((currentIds) => toggleSetElement(currentIds, itemId)),
    [],
  )

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isSelecting) return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null)
        return true
      })
      return () => subscription.remove()
    }, [isSelecting]),
  )

  return {
    selectedIds,
    isSelecting,
    toggleItem,
    selectItems: (itemIds) => setSelectedIds(new Set(itemIds)),
    endSelection: () => setSelectedIds(null),
  }
}
