// The Expo app config: identity, permissions and native build settings.
const firebaseFiles = require('./plugins/firebaseFiles.cjs')
const { LIMITS } = require('./rules/limits.js')
const { parseApiUrl } = require('./src/services/apiUrl.js')

const BACKGROUND_COLOR = '#121110'
const ACCENT_COLOR = '#FF9A3C'

const CAMERA_PERMISSIONS = {
  cameraPermission: 'Festoon uses the camera to photograph your decor and to scan its labels.',
  microphonePermission: false,
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL
const allowsHttp = process.env.EXPO_PUBLIC_ALLOW_HTTP === '1'
// The web build needs no address, so an unset variable is reported by the native app at launch.
const { errorMessage } = parseApiUrl(apiUrl, { allowsHttp })
if (apiUrl && errorMessage) throw new Error(errorMessage)

const hasFirebase = { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) }

// These plugins throw during prebuild when the platform's Firebase file is missing.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
]
const FIREBASE_IOS_LINKAGE = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
}

module.exports = {
  name: 'Festoon',
  slug: 'festoon',
  scheme: 'festoon',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.festoon',
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Festoon connects to your business’s server on this network.',
    },
  },
  android: {
    package: 'app.festoon',
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    softwareKeyboardLayoutMode: 'resize',
    // A backup would copy the workspace's records, and restore a stale outbox on another phone.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  extra: { hasFirebase },
  plugins: [
    [
      'expo-splash-screen',
      // Android 12 and later clip the image to a circle 192 points wide.
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        ...CAMERA_PERMISSIONS,
        photosPermission: 'Festoon adds the photos that you choose to your catalog.',
      },
    ],
    ['expo-camera', { ...CAMERA_PERMISSIONS, recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    'expo-document-picker',
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: allowsHttp },
        ios: hasFirebase.ios ? FIREBASE_IOS_LINKAGE : {},
      },
    ],
    ['./plugins/withAsyncStorageSize.cjs', { sizeInMb: LIMITS.deviceStorageMb }],
    ...(hasFirebase.android || hasFirebase.ios ? FIREBASE_PLUGINS : []),
  ],
}
