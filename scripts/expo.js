// Spawns the Expo CLI offline and without telemetry.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

export const spawnExpo = (args, extraEnv) =>
  spawn(process.execPath, [CLI_PATH, ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...extraEnv },
  })
