// Receives the keystrokes of a handheld scanner on a phone, which only a focused TextInput can do.
import { useEffect, useRef } from 'react'
import { StyleSheet, TextInput } from 'react-native'

const FOCUS_CHECK_INTERVAL_MS = 400

export default function NativeKeyboardScanner({ onCode }) {
  const inputRef = useRef(null)

  // React Native has no event for another input losing focus while a hardware keyboard is attached.
  useEffect(() => {
    const timerId = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus()
    }, FOCUS_CHECK_INTERVAL_MS)
    return () => clearInterval(timerId)
  }, [])

  function handleSubmit({ nativeEvent: { text } }) {
    inputRef.current.clear()
    if (text.trim() !== '') onCode(text)
  }

  // The input is uncontrolled, because a controlled one drops characters at a scanner's speed.
  return (
    <TextInput
      ref={inputRef}
      aria-label="Handheld scanner input"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      onSubmitEditing={handleSubmit}
      style={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
})
