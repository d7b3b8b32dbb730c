import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useListPosition } from '../../src/components/catalog/pickers/useListPosition.js'
import { GAP } from '../../src/constants/sizes.js'

// The top inset of the SafeAreaProvider mock.
const STATUS_BAR_HEIGHT = 47

function getListPosition({ windowHeight, fieldTop }) {
  Dimensions.set({ window: { width: 390, height: windowHeight, scale: 2, fontScale: 1 } })
  const fieldRef = { current: { getBoundingClientRect: () => ({ left: 20, top: fieldTop }) } }
  const { result } = renderHook(() => useListPosition(fieldRef, true), {
    wrapper: SafeAreaProvider,
  })
  return result.current
}

test('the list opens over its field when it fits above the keyboard', () => {
  expect(getListPosition({ windowHeight: 1180, fieldTop: 200 }).top).toBe(200 - GAP)
})

test('the list of a low field ends above the keyboard', () => {
  const keyboardHeight = 336
  const { top, maxHeight } = getListPosition({ windowHeight: 844, fieldTop: 600 })
  expect(top + maxHeight).toBeLessThan(844 - keyboardHeight)
})

test('the list stays below the status bar in a short window', () => {
  const { top } = getListPosition({ windowHeight: 640, fieldTop: 500 })
  expect(top).toBeGreaterThan(STATUS_BAR_HEIGHT)
})
