// `npm run dev`: starts the server with a sample business, then Expo with the dev entry.
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { spawnExpo } from '../scripts/expo.js'
import { SAMPLE_LOGINS } from './sample/index.js'
import { startDevServer } from './server.js'

const appPort = process.env.APP_PORT ?? '8081'
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address

const server = await startDevServer()

console.log(`
Festoon
  In a browser  http://localhost:${appPort}
  On a phone    ${lanAddress ? `exp://${lanAddress}:${appPort} in Expo Go, on the same network` : 'join a network first'}
  API           http://localhost:${server.port}/api/v1

Sample business (delete dev/data to start again)
${SAMPLE_LOGINS.map(({ role, email, password }) => `  ${role.padEnd(12)}  ${email}  ${password}`).join('\n')}
`)

const expo = spawnExpo(['start', 'dev', '--port', appPort], {
  EXPO_PUBLIC_DEV_API_PORT: String(server.port),
  EXPO_PUBLIC_FOLDER: '../public',
  EXPO_NO_METRO_LAZY: '1',
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
})
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => expo.kill(signal))

const [exitCode] = await once(expo, 'exit')
await server.stop()
process.exitCode = exitCode
