// dev/ is a separate Expo project that reuses the release app's identity.
const { name, slug, scheme, backgroundColor, userInterfaceStyle } = require('../app.config.cjs')

module.exports = {
  name,
  slug,
  scheme,
  backgroundColor,
  userInterfaceStyle,
  ios: { supportsTablet: true },
  platforms: ['ios', 'android', 'web'],
}
