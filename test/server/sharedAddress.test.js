import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { apiClient, newMember, TEST_PASSWORD } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { createRange } from '../support/reliability/requests.js'
import { createSignedInDevice } from '../support/testDevice.js'

const STAFF_COUNT = 30
const QUEUED_EDIT_COUNT = 500
// The polls of one 15-minute rate limit window, at one poll every 10 seconds.
const POLL_COUNT = 90

async function countSuccessfulPolls({ replica }) {
  let successCount = 0
  for (let pollIndex = 0; pollIndex < POLL_COUNT; pollIndex += 1) {
    if (await replica.syncChanges()) successCount += 1
  }
  return successCount
}

test('the default rate limits admit 30 staff behind one IP address', async (t) => {
  const { server, owner } = await openBusiness(t)
  const staff = await Promise.all(createRange(STAFF_COUNT).map(() => newMember(server, owner)))
  const devices = await Promise.all(staff.map((member) => createSignedInDevice(server, member)))

  await t.test('they all sign up and join at once', async () => {
    assert.equal((await owner.get('/members')).rows.length, STAFF_COUNT + 1)
  })

  await t.test('they all sign in at once', async () => {
    const signIn = ({ email }) =>
      apiClient(server).send('post', '/auth/sign-in', { email, password: TEST_PASSWORD })
    const responses = await Promise.all(staff.map(signIn))
    assert.deepEqual(
      responses.map(({ status }) => status),
      Array(STAFF_COUNT).fill(200),
    )
  })

  await t.test('they all poll', async () => {
    const successCounts = await Promise.all(devices.map(countSuccessfulPolls))
    assert.deepEqual(successCounts, Array(STAFF_COUNT).fill(POLL_COUNT))
  })

  await t.test('a device flushes 500 queued edits in one sync', async () => {
    const [{ replica }] = devices
    for (const index of createRange(QUEUED_EDIT_COUNT)) {
      const edit = itemEdits.createItem(randomUUID(), { name: `Urn ${index}`, qtyOwned: 1 })
      await replica.outboxStore.addEdits([edit])
    }
    await replica.syncChanges()
    assert.equal(server.services.db.all('SELECT id FROM items').length, QUEUED_EDIT_COUNT)
  })
})
