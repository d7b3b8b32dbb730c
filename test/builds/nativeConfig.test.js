import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { LIMITS } from '../../rules/limits.js'
import { EXPO_CLI_PATH, getExpoEnv } from '../../scripts/expo.js'

/** Returns the native project files as the config plugins would write them. It needs no SDK. */
async function introspectConfig(extraEnv) {
  const args = [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json']
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    env: getExpoEnv(extraEnv),
  })
  return JSON.parse(stdout)._internal.modResults
}

const { android, ios } = await introspectConfig({ EXPO_PUBLIC_ALLOW_HTTP: '0' })

test('Android’s storage limit is the one that the test double enforces', () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')
  assert.equal(Number(value), LIMITS.deviceStorageMb)
})

test('Android refuses plain HTTP by default', () => {
  const [application] = android.manifest.manifest.application
  assert.equal(application.$['android:usesCleartextTraffic'], 'false')
})

test('iOS declares only the permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
})

test('an invalid EXPO_PUBLIC_API_URL fails the build', async () => {
  await assert.rejects(
    introspectConfig({ EXPO_PUBLIC_API_URL: 'festoon.example.com' }),
    /EXPO_PUBLIC_API_URL must be an origin/,
  )
})
