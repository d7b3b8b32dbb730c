// dev/ is a separate Expo project that reuses the release app's identity.
const { name, slug, scheme, ios, userInterfaceStyle } = require('../app.config.cjs')

module.exports = {
  name,
  slug,
  scheme,
  ios,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
}
