import assert from 'node:assert/strict'
import { cpSync, readdirSync, readFileSync } from 'node:fs'
import { describe, test } from 'node:test'
import { createDevice } from '../../src/store/device.js'
import { apiClient, TEST_PASSWORD } from '../support/apiUser.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'
import { createTestServices } from '../support/testDevice.js'

const RELEASES_DIRECTORY = new URL('../fixtures/releases/', import.meta.url)

const getFixtureUrl = (version, path) => new URL(`${version}/${path}`, RELEASES_DIRECTORY)
const readFixtureJson = (version, path) => JSON.parse(readFileSync(getFixtureUrl(version, path)))

/** Returns `actual` without the object keys that `expected` lacks, since releases may add fields. */
function pickExpectedKeys(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') return actual
  if (Array.isArray(actual)) {
    return actual.map((value, index) => pickExpectedKeys(value, expected[index]))
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, pickExpectedKeys(actual[key], expected[key])]),
  )
}

async function startFixtureServer(testContext, version) {
  const environment = scratchEnvironment()
  cpSync(getFixtureUrl(version, 'data'), environment.DATA_DIR, { recursive: true })
  const server = await startDiskServer(testContext, { environment })
  return { server, client: apiClient(server, readFixtureJson(version, 'device.json').token) }
}

async function openFixtureReplica(server, version) {
  const { token, valuesByKey, base64ByPhotoName } = readFixtureJson(version, 'device.json')
  const services = createTestServices(server)
  await services.tokenStorage.writeToken(token)
  for (const [key, value] of Object.entries(valuesByKey)) {
    await services.storage.setValue(key, value)
  }
  for (const [name, base64] of Object.entries(base64ByPhotoName)) {
    await services.localPhotoStorage.savePhoto(
      name,
      new File([Buffer.from(base64, 'base64')], name),
    )
  }
  const device = createDevice(services)
  await device.restoreSession()
  return device.sessionStore.getState().replica
}

async function flushFixtureOutbox(testContext, version) {
  const { server, client } = await startFixtureServer(testContext, version)
  const replica = await openFixtureReplica(server, version)
  await replica.syncChanges()
  return { server, client }
}

for (const version of readdirSync(RELEASES_DIRECTORY)) {
  describe(`data from release ${version}`, () => {
    const responsesByPath = readFixtureJson(version, 'responses.json')

    test('every record reads back unchanged', async (t) => {
      const { client } = await startFixtureServer(t, version)
      for (const [path, expected] of Object.entries(responsesByPath)) {
        assert.deepEqual(pickExpectedKeys(await client.get(path), expected), expected)
      }
    })

    test('the password still signs in', async (t) => {
      const { server } = await startFixtureServer(t, version)
      const credentials = { email: 'owner@example.com', password: TEST_PASSWORD }
      assert.equal((await apiClient(server).post('/auth/sign-in', credentials)).user.role, 'owner')
    })

    test('the photo is served at its original address', async (t) => {
      const { server } = await startFixtureServer(t, version)
      const { logoUrl } = responsesByPath['/workspace']
      const bytes = Buffer.from(await (await fetch(server.url + logoUrl)).arrayBuffer())
      assert.deepEqual(bytes, readFileSync(getFixtureUrl(version, `data${logoUrl}`)))
    })

    test('the device shows its cached and queued items before any sync', async (t) => {
      const { server } = await startFixtureServer(t, version)
      const { items } = (await openFixtureReplica(server, version)).recordsStore.getState()
      assert.deepEqual(
        [...items.values()].map(({ name }) => name),
        ['Gold arch', 'Added offline'],
      )
    })

    test('the queued edit is sent', async (t) => {
      const { client } = await flushFixtureOutbox(t, version)
      assert.equal((await client.get('/items')).rows[0].description, 'Edited offline')
    })

    test('the queued item is sent with its photo', async (t) => {
      const { server, client } = await flushFixtureOutbox(t, version)
      const [, queuedItem] = (await client.get('/items')).rows
      assert.equal((await fetch(server.url + queuedItem.photoUrls[0])).status, 200)
    })

    test('the queued pull is sent', async (t) => {
      const { client } = await flushFixtureOutbox(t, version)
      assert.deepEqual(Object.values((await client.get('/events')).rows[0].pulled), [2])
    })
  })
}
