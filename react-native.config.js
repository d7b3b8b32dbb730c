// Excludes Firebase's native code from autolinking on a platform that has no Firebase file.
import firebaseFiles from './plugins/firebaseFiles.cjs'

// A platform that is set to null is not linked.
const platforms = {}
if (!firebaseFiles.android) platforms.android = null
if (!firebaseFiles.ios) platforms.ios = null

export default {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
}
