// An integer input with decrement and increment buttons.
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native'
import { LIMITS } from '../../../rules/limits.js'
import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import IconButton from './IconButton.js'
import Stack from './Stack.js'

const LARGE_BUTTON_SIZE = 52
const DIGIT_WIDTH = 12
const MIN_DIGIT_COUNT = 2

export default function Stepper({ label, value, onChange, min = 0, max = LIMITS.quantity, large }) {
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()
  // Empty text, or a number below `min`, may be the prefix of a valid number, so it stays visible.
  const [partialText, setPartialText] = useState(null)
  const buttonSize = large ? LARGE_BUTTON_SIZE : MIN_TOUCH_SIZE
  const text = value === min && partialText !== null ? partialText : String(value)
  const digitCount = Math.max(MIN_DIGIT_COUNT, text.length)
  const inputWidth = Math.max(buttonSize, (digitCount + 1) * DIGIT_WIDTH * fontScale)

  function handleChangeText(nextText) {
    if (!/^\d*$/.test(nextText)) return
    const nextValue = Number(nextText)
    setPartialText(nextText === '' || nextValue < min ? nextText : null)
    onChange(Math.min(max, Math.max(min, nextValue)))
  }

  function stepValue(delta) {
    setPartialText(null)
    onChange(value + delta)
  }

  return (
    <Stack row gap={2}>
      <IconButton
        icon={Minus}
        size={buttonSize}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        keyboardAppearance={palette.scheme}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setPartialText(null)}
        style={[styles.input, { color: palette.foreground, height: buttonSize, width: inputWidth }]}
      />
      <IconButton
        icon={Plus}
        size={buttonSize}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    borderRadius: 10,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 17,
    textAlign: 'center',
  },
})
