import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newOwner } from '../support/apiUser.js'
import { scratchEnvironment } from '../support/diskServer.js'
import { spawnServer } from '../support/serverProcess.js'
import { beginPost } from '../support/slowRequest.js'

async function waitUntilPortCloses(server) {
  let isListening = true
  while (isListening) {
    const [{ status }] = await Promise.allSettled([fetch(`${server.url}/api/v1/health`)])
    isListening = status === 'fulfilled'
  }
}

test('SIGTERM lets an open request finish before the process exits', async (t) => {
  const server = await spawnServer(scratchEnvironment())
  t.after(() => server.stopProcess('SIGKILL'))
  const finishRequest = await beginPost(server, await newOwner(server), '/items')

  const exitCode = server.stopProcess('SIGTERM')
  await waitUntilPortCloses(server)

  assert.equal((await finishRequest({ name: 'Urn', qtyOwned: 1 })).status, 201)
  assert.equal(await exitCode, 0)
})

// `npm start` forwards a signal that the process group has already received.
test('a second SIGTERM does not abort an open request', async (t) => {
  const server = await spawnServer(scratchEnvironment())
  t.after(() => server.stopProcess('SIGKILL'))
  const finishRequest = await beginPost(server, await newOwner(server), '/items')

  server.stopProcess('SIGTERM')
  await waitUntilPortCloses(server)
  server.stopProcess('SIGTERM')

  assert.equal((await finishRequest({ name: 'Urn', qtyOwned: 1 })).status, 201)
})

test('a port that is in use fails the start with exit code 1', async (t) => {
  const server = await spawnServer(scratchEnvironment())
  t.after(() => server.stopProcess('SIGKILL'))
  const environment = scratchEnvironment({ PORT: new URL(server.url).port })
  await assert.rejects(spawnServer(environment), /code 1.*EADDRINUSE/s)
})
