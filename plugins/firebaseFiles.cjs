// The path of each platform's Firebase configuration file, or undefined when it does not exist.
const { existsSync } = require('node:fs')
const { resolve } = require('node:path')

function findFile(variableName, defaultPath) {
  const configuredPath = process.env[variableName]
  const filePath = resolve(__dirname, '..', configuredPath || defaultPath)
  if (existsSync(filePath)) return filePath
  if (configuredPath) throw new Error(`${variableName}=${configuredPath} does not exist`)
  return undefined
}

module.exports = {
  android: findFile('GOOGLE_SERVICES_JSON', 'google-services.json'),
  ios: findFile('GOOGLE_SERVICES_PLIST', 'GoogleService-Info.plist'),
}
