// Receives codes from the camera and from a handheld scanner, and shows the result of the last one.
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, Vibration } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import { useSheetStore } from '../../store/sheetStore.js'
import Banner from '../common/Banner.js'
import Stack from '../common/Stack.js'
import BrowserKeyboardScanner from './BrowserKeyboardScanner.js'
import NativeKeyboardScanner from './NativeKeyboardScanner.js'
import { createRepeatFilter } from './repeatFilter.js'
import Viewfinder from './Viewfinder.js'

const KeyboardScanner = Platform.OS === 'web' ? BrowserKeyboardScanner : NativeKeyboardScanner
const VIBRATION_MS = 40

/** `onScan(code)` returns `{ successMessage?, errorMessage? }`. */
export default function ScanPanel({ isCameraOpen, fill, onScan }) {
  const isFocused = useIsFocused()
  const isSheetOpen = useSheetStore((state) => state.sheets.length > 0)
  const [repeatFilter] = useState(createRepeatFilter)
  const [feedback, setFeedback] = useState(null)
  const lastCameraCodeRef = useRef(null)
  const isCameraActive = isFocused && isCameraOpen

  // When the camera restarts, the last code may still be in view and must not fire again.
  useEffect(() => {
    if (isCameraActive) repeatFilter.markSeen(lastCameraCodeRef.current, Date.now())
  }, [isCameraActive, repeatFilter])

  function handleCode(code) {
    const { successMessage, errorMessage } = onScan(code)
    const title = errorMessage ?? successMessage
    setFeedback(title ? { title, color: errorMessage ? 'danger' : 'positive' } : null)
    if (title) AccessibilityInfo.announceForAccessibility(title)
  }

  function handleCameraCode(code) {
    lastCameraCodeRef.current = code
    if (!repeatFilter.acceptCode(code, Date.now()) || isSheetOpen) return
    if (Platform.OS !== 'web') Vibration.vibrate(VIBRATION_MS)
    handleCode(code)
  }

  return (
    <Stack fill={fill} gap={8} style={(isCameraOpen || feedback) && styles.panel}>
      {isFocused && !isSheetOpen && <KeyboardScanner onCode={handleCode} />}
      {isCameraActive && <Viewfinder fill={fill} onCode={handleCameraCode} />}
      {feedback && (
        <Banner {...feedback} buttonProps={{ title: 'OK', onPress: () => setFeedback(null) }} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ panel: { paddingHorizontal: GUTTER, paddingBottom: 10 } })
