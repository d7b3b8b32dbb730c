// Renders the current toast for a duration proportional to its length. It ignores touches.
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { dismissToast, useToastStore } from '../../store/toastStore.js'
import AppText from './AppText.js'

// Clears the tab bar or a screen's footer, with the connection status bar below it.
const BOTTOM_OFFSET = 132
const BASE_DURATION_MS = 2500
const DURATION_PER_CHARACTER_MS = 50

/** `isAtTop` keeps the toast clear of a bottom sheet's content. */
export default function ToastHost({ isAtTop }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const toast = useToastStore((state) => state.toast)
  const positionStyle = isAtTop
    ? { top: insets.top + GUTTER }
    : { bottom: insets.bottom + BOTTOM_OFFSET }

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS
    const timerId = setTimeout(dismissToast, durationMs)
    return () => clearTimeout(timerId)
  }, [toast])

  return (
    <View role="status" style={[styles.container, positionStyle]}>
      {toast && (
        <View
          style={[
            styles.toast,
            { backgroundColor: palette.foreground, borderColor: palette.outline },
          ]}
        >
          <AppText variant="smallStrong" color="page" align="center">
            {toast.message}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
})
