// A config plugin that raises AsyncStorage's total size limit on Android, which defaults to 6 MB.
const { withGradleProperties } = require('expo/config-plugins')

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB'

module.exports = (expoConfig, { sizeInMb }) =>
  withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMb) },
    ]
    return config
  })
