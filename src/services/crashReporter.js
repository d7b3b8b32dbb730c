// The release crash reporter, `{ reportError, setUserId }`. It uses Crashlytics where that is built in.
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { scrubError } from './errorScrubbing.js'

const consoleReporter = { reportError: console.error, setUserId() {} }

function createCrashlyticsReporter({ getCrashlytics, recordError, setUserId }) {
  // This call installs a global handler that uploads `error.message`, so it is wrapped afterwards.
  const crashlytics = getCrashlytics()
  const { ErrorUtils, HermesInternal } = globalThis
  const crashlyticsHandler = ErrorUtils.getGlobalHandler()
  const reportError = (error) => recordError(crashlytics, scrubError(error))

  // With handler chaining disabled in firebase.json, `crashlyticsHandler` always terminates the app.
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) crashlyticsHandler(scrubError(error), isFatal)
    else reportError(error)
  })
  // The library tracks only the `promise` polyfill, which Hermes does not use.
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => reportError(error),
  })
  return { reportError, setUserId: (userId) => setUserId(crashlytics, userId ?? '') }
}

export function createCrashReporter() {
  // The module throws on import unless its native code is linked, so it is required lazily.
  if (Platform.OS !== 'web' && Constants.expoConfig.extra.hasFirebase[Platform.OS]) {
    try {
      return createCrashlyticsReporter(require('@react-native-firebase/crashlytics'))
    } catch (error) {
      consoleReporter.reportError(error)
    }
  }
  return consoleReporter
}
