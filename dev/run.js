// `npm run dev`: starts the server with a sample business, then Expo with the dev entry.
import { once } from 'node:events'
import { cpSync } from 'node:fs'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import { spawnExpo } from '../scripts/expo.js'
import { SAMPLE_LOGINS } from './sample/index.js'
import { startDevServer } from './server.js'

/** Returns the port in the environment variable `variableName`. Throws unless it can be bound. */
async function getAvailablePort(variableName, defaultPort) {
  const portText = process.env[variableName] || String(defaultPort)
  const probeServer = createServer()
  try {
    await once(probeServer.listen(Number(portText)), 'listening')
    return probeServer.address().port
  } catch ({ code }) {
    const reason = code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`
    throw new Error(
      `Port ${portText} ${reason}. Choose another: ${variableName}=${defaultPort + 100} npm run dev`,
    )
  } finally {
    probeServer.close()
  }
}

function printAddresses(appPort, apiPort) {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address
  const phoneHint = lanAddress
    ? `exp://${lanAddress}:${appPort} in Expo Go, on the same network`
    : 'join a network first'
  const loginLines = SAMPLE_LOGINS.map(
    ({ role, email, password }) => `  ${role.padEnd(12)}  ${email}  ${password}`,
  )
  console.log(`
Festoon
  In a browser  http://localhost:${appPort}
  On a phone    ${phoneHint}
  API           http://localhost:${apiPort}/api/v1

Sample business (delete dev/data to start again)
${loginLines.join('\n')}
`)
}

function startExpo(appPort, apiPort) {
  // Expo requires the public directory to be inside the project root, which here is dev/.
  cpSync(new URL('../public', import.meta.url), new URL('./public', import.meta.url), {
    recursive: true,
  })
  return spawnExpo(['start', 'dev', '--port', String(appPort)], {
    EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    EXPO_NO_METRO_LAZY: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  })
}

try {
  const apiPort = await getAvailablePort('PORT', 3000)
  const appPort = await getAvailablePort('APP_PORT', 8081)
  if (apiPort === appPort) {
    throw new Error(`PORT and APP_PORT must differ, but both are ${apiPort}.`)
  }

  const server = await startDevServer(apiPort)
  printAddresses(appPort, apiPort)
  const expoProcess = startExpo(appPort, apiPort)
  // `on`, not `once`: npm forwards a signal that this process has already received.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => expoProcess.kill(signal))
  }

  const [exitCode] = await once(expoProcess, 'exit')
  await server.stop()
  process.exitCode = exitCode
} catch (error) {
  console.error(`Festoon could not start. ${error.message}`)
  process.exit(1)
}
