// The Expo app config: identity and native settings.
const BACKGROUND_COLOR = '#121110'

module.exports = {
  name: 'Festoon',
  slug: 'festoon',
  scheme: 'festoon',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.festoon', supportsTablet: true },
  android: {
    package: 'app.festoon',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-secure-store',
  ],
}
