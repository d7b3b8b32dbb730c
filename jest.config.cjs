// Screen tests under the iOS and Android presets, against the real server.
const TRANSFORMED_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The build that React Native resolves needs XMLHttpRequest, which Jest lacks.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
})

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/app/support/startServer.cjs',
  testTimeout: 120_000,
}
