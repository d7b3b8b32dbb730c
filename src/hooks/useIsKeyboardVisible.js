// Whether the on-screen keyboard is visible.
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

// iOS also emits keyboardDidShow for the empty input view of `showSoftInputOnFocus={false}`, and
// for the shortcut bar of a hardware keyboard.
const MIN_KEYBOARD_HEIGHT = 120

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return isVisible
}
