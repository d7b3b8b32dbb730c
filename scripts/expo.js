// Spawns the Expo CLI offline and without telemetry.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

export const getExpoEnv = (extraEnv) => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
  ...extraEnv,
})

export const spawnExpo = (args, extraEnv) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], { stdio: 'inherit', env: getExpoEnv(extraEnv) })

/** Resolves when the command exits with code 0, and throws otherwise. */
export async function runExpo(args) {
  const [exitCode] = await once(spawnExpo(args), 'exit')
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`)
}
