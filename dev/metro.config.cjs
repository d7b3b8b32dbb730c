// Adds the repository root to watchFolders, so that the dev entry point can import the app.
const { getDefaultConfig } = require('expo/metro-config')
const { dirname } = require('node:path')

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [dirname(__dirname)] }
