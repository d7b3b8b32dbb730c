import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics'
import Constants from 'expo-constants'
import { createCrashReporter } from '../../src/services/crashReporter.js'

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}))

const CRASHLYTICS_INSTANCE = { name: 'crashlytics' }
const PRIVATE_ERROR = new TypeError('Gold arch for Ada Obi')
const SCRUBBED_ERROR = new Error('TypeError')

/** Like the library, the mocked `getCrashlytics` installs a global error handler. */
function createReporter({ hasFirebase = true } = {}) {
  const libraryHandler = jest.fn()
  Constants.expoConfig.extra.hasFirebase = { ios: hasFirebase, android: hasFirebase }
  getCrashlytics.mockImplementation(() => {
    globalThis.ErrorUtils.setGlobalHandler(libraryHandler)
    return CRASHLYTICS_INSTANCE
  })
  return { ...createCrashReporter(), libraryHandler }
}

beforeEach(() => {
  jest.clearAllMocks()
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() }
})

test('an uncaught error is scrubbed before the library’s handler receives it', () => {
  const { libraryHandler } = createReporter()
  globalThis.ErrorUtils.getGlobalHandler()(PRIVATE_ERROR, true)
  expect(libraryHandler).toHaveBeenCalledWith(SCRUBBED_ERROR, true)
})

test('a non-fatal error does not reach the handler that terminates the app', () => {
  const { libraryHandler } = createReporter()
  globalThis.ErrorUtils.getGlobalHandler()(PRIVATE_ERROR, false)
  expect(libraryHandler).not.toHaveBeenCalled()
})

test('a reported error is scrubbed', () => {
  createReporter().reportError(PRIVATE_ERROR)
  expect(recordError).toHaveBeenCalledWith(CRASHLYTICS_INSTANCE, SCRUBBED_ERROR)
})

test('an unhandled rejection on Hermes is recorded', () => {
  createReporter()
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall
  onUnhandled(1, PRIVATE_ERROR)
  expect(recordError).toHaveBeenCalledWith(CRASHLYTICS_INSTANCE, SCRUBBED_ERROR)
})

test('an undefined user id clears the id in Crashlytics', () => {
  createReporter().setUserId(undefined)
  expect(setUserId).toHaveBeenCalledWith(CRASHLYTICS_INSTANCE, '')
})

test('a build without Firebase does not initialize Crashlytics', () => {
  createReporter({ hasFirebase: false })
  expect(getCrashlytics).not.toHaveBeenCalled()
})
