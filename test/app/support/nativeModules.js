// Mocks for the native modules that every screen uses. A test file mocks any others itself.
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'
import { TEST_NOW } from '../../support/dates.js'

configure({ asyncUtilTimeout: 30_000 })

// Responses from the real server update state outside act(), so tests wait with findBy queries.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

// In each test file Date.now() starts at TEST_NOW. It advances, because debounce compares timestamps.
const startUptime = process.uptime()
jest
  .spyOn(Date, 'now')
  .mockImplementation(
    () => Date.parse(TEST_NOW) + Math.round((process.uptime() - startUptime) * 1000),
  )

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
)

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}))

jest.mock('expo-font', () => ({ useFonts: () => [true] }))

// Non-zero insets, as on a phone with a notch and a home indicator.
jest.mock('react-native-safe-area-context', () => {
  const actual = jest.requireActual('react-native-safe-area-context')
  const metrics = {
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  }
  return {
    ...actual,
    SafeAreaProvider: (props) => <actual.SafeAreaProvider initialMetrics={metrics} {...props} />,
  }
})

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => createLayout(844),
    measureFirstChildLayout: () => createLayout(844),
    measureItemLayout: () => createLayout(80),
  }
})

// Calls `onDismiss` after closing, as the iOS Modal does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect } = require('react')
  function Modal({ visible, onDismiss, children }) {
    useEffect(() => (visible ? onDismiss : undefined), [visible, onDismiss])
    return visible ? children : null
  }
  return { __esModule: true, default: Modal }
})
