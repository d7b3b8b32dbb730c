// Asks for confirmation before a screen with unsaved changes is removed.
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'
import { confirmDiscard } from './dialogs.js'

const preventUnload = (event) => event.preventDefault()

/** Returns `disableGuard`, to call after saving and before navigating away. */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation()
  const isDisabledRef = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return undefined
    window.addEventListener('beforeunload', preventUnload)
    return () => window.removeEventListener('beforeunload', preventUnload)
  }, [isDirty])

  return function disableGuard() {
    isDisabledRef.current = true
  }
}
