// Positions a dropdown's list over its field, or as near to the field as the keyboard allows.
import { useLayoutEffect, useState } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP } from '../../../constants/sizes.js'

const MAX_LIST_HEIGHT = 340
// The list opens with its search field focused. A browser shrinks the window for the keyboard. On a
// phone this share of the window is reserved in advance, so the list does not move when it appears.
const KEYBOARD_HEIGHT_RATIO = Platform.OS === 'web' ? 0 : 0.45

/** Returns the `top`, `left` and `maxHeight` of the list, in window coordinates. */
export function useListPosition(fieldRef, isOpen) {
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const [fieldRect, setFieldRect] = useState({ top: 0, left: 0 })

  useLayoutEffect(() => {
    if (isOpen) setFieldRect(fieldRef.current.getBoundingClientRect())
  }, [fieldRef, isOpen, width, height])

  const minTop = insets.top + GAP
  const maxBottom = height * (1 - KEYBOARD_HEIGHT_RATIO) - GAP
  const top = Math.max(minTop, Math.min(fieldRect.top - GAP, maxBottom - MAX_LIST_HEIGHT))
  return { top, left: fieldRect.left, maxHeight: Math.min(MAX_LIST_HEIGHT, maxBottom - top) }
}
