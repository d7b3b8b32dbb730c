import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { apiClient, newMember, TEST_PASSWORD } from '../support/apiUser.js'
import {
  createOfflineDevice,
  editItem,
  getEntries,
  getItem,
  restartDevice,
} from '../support/offlineDevice.js'
import { createSignedInDevice } from '../support/testDevice.js'

const rejectRead = () => Promise.reject(new Error('Read failed'))

async function createDeviceWithUnsentEdit(testContext) {
  const fixture = await createOfflineDevice(testContext)
  await editItem(fixture.replica, fixture.item, { description: 'Unsent' })
  return fixture
}

async function expireSession({ owner, restoreConnection }) {
  await owner.post('/auth/sign-out')
  await restoreConnection()
}

/** Signs `user` in on the fixture's device and returns the synced replica. */
async function signIn({ server, device, restoreConnection }, { email }) {
  const credentials = { email, password: TEST_PASSWORD }
  await device.startSession(await apiClient(server).post('/auth/sign-in', credentials))
  const { replica } = device.sessionStore.getState()
  await restoreConnection(replica)
  return replica
}

test('status 401 ends the session and remembers the e-mail address', async (t) => {
  const fixture = await createOfflineDevice(t)
  await expireSession(fixture)
  const { replica, expiredEmail } = fixture.device.sessionStore.getState()
  assert.deepEqual({ replica, expiredEmail }, { replica: null, expiredEmail: fixture.owner.email })
})

test('an edit survives an expired session and is sent after sign-in', async (t) => {
  const fixture = await createDeviceWithUnsentEdit(t)
  await expireSession(fixture)
  const replica = await signIn(fixture, fixture.owner)
  assert.equal(getItem(replica, fixture.item.id).description, 'Unsent')
  assert.deepEqual(getEntries(replica), [])
})

test('the next user neither sees nor sends the previous user’s edit', async (t) => {
  const fixture = await createDeviceWithUnsentEdit(t)
  const member = await newMember(fixture.server, fixture.owner)
  await fixture.device.signOut()
  const replica = await signIn(fixture, member)
  assert.equal(getItem(replica, fixture.item.id).description, '')
  assert.deepEqual(fixture.network.sentWrites, [])
})

test('sign-out leaves only the outbox in storage', async (t) => {
  const { device, services } = await createDeviceWithUnsentEdit(t)
  await device.signOut()
  assert.deepEqual(await services.storage.listKeys(''), await services.storage.listKeys('outbox/'))
})

test('sign-out clears the image cache', async (t) => {
  const { services } = await createOfflineDevice(t)
  const clearImageCache = mock.fn()
  const device = await restartDevice({ ...services, clearImageCache })
  await device.signOut()
  assert.equal(clearImageCache.mock.callCount(), 1)
})

test('sign-out with shouldDiscardOutbox removes the outbox', async (t) => {
  const { device, services } = await createDeviceWithUnsentEdit(t)
  await device.signOut({ shouldDiscardOutbox: true })
  assert.deepEqual(await services.storage.listKeys('outbox/'), [])
})

test('another user’s sign-in removes the records of an expired session', async (t) => {
  const fixture = await createOfflineDevice(t)
  const member = await newMember(fixture.server, fixture.owner)
  await expireSession(fixture)
  await signIn(fixture, member)
  assert.deepEqual(await fixture.services.storage.listKeys(`cache/${fixture.replica.scope}`), [])
})

test('removal from the workspace removes its records from the device', async (t) => {
  const { server, owner } = await createOfflineDevice(t)
  const member = await newMember(server, owner)
  const { replica, services } = await createSignedInDevice(server, member)
  await member.post('/workspace/leave')
  await replica.syncChanges()
  assert.deepEqual(await services.storage.listKeys('cache/'), [])
})

test('an expired browser tab does not delete the token of a newer session', async (t) => {
  const fixture = await createOfflineDevice(t)
  await fixture.services.tokenStorage.writeToken('newer-token')
  await expireSession(fixture)
  assert.equal(await fixture.services.tokenStorage.readToken(), 'newer-token')
})

test('a token left by a previous installation is ignored', async (t) => {
  const { services } = await createOfflineDevice(t)
  await services.storage.removeKeys(await services.storage.listKeys(''))
  const device = await restartDevice(services)
  assert.equal(device.sessionStore.getState().token, null)
})

for (const keyPrefix of ['account', 'cache/', 'outbox/']) {
  test(`a failed read of ${keyPrefix} fails the start and deletes nothing`, async (t) => {
    const { services } = await createDeviceWithUnsentEdit(t)
    const expectedValues = new Map(services.storage.jsonByKey)
    const getValue = (key) =>
      key.startsWith(keyPrefix) ? rejectRead() : services.storage.getValue(key)
    const getValues = (keys) => Promise.all(keys.map(getValue))
    const storage = { ...services.storage, getValue, getValues }
    await assert.rejects(restartDevice({ ...services, storage }), /Read failed/)
    assert.deepEqual(services.storage.jsonByKey, expectedValues)
  })
}
