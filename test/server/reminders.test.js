import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

const registerToken = (user, token) => user.post('/device-tokens', { token, platform: 'ios' })

const listTokens = (server) => server.services.db.all('SELECT token, userId FROM deviceTokens')

test('a lead time applies only to the member who sets it', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  await member.patch('/reminder-settings', { reminderLeadHours: 48 })
  const { rows } = await owner.get('/members')
  assert.deepEqual(
    rows.map((row) => row.reminderLeadHours),
    [24, 48],
  )
})

test('a time zone reaches the member’s other devices', async (t) => {
  const { owner } = await openBusiness(t)
  const { cursor } = await owner.get('/changes')
  await owner.patch('/reminder-settings', { timeZone: 'Australia/Sydney' })
  const { rows } = await owner.get(`/changes?after=${cursor}`)
  assert.equal(rows[0].record.timeZone, 'Australia/Sydney')
})

const INVALID_SETTINGS = [
  [{ reminderLeadHours: 0 }, 'reminderLeadHours'],
  [{ reminderLeadHours: 721 }, 'reminderLeadHours'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ dailyEmail: true }, 'timeZone'],
]

for (const [settings, fieldName] of INVALID_SETTINGS) {
  test(`${JSON.stringify(settings)} is rejected with an error on ${fieldName}`, async (t) => {
    const { owner } = await openBusiness(t)
    const { body } = await owner.send('patch', '/reminder-settings', settings)
    assert.deepEqual(Object.keys(body.error.fields), [fieldName])
  })
}

test('a device token moves to the user who registered it last', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  await registerToken(owner, 'shared')
  await registerToken(member, 'shared')
  assert.deepEqual(listTokens(server), [{ token: 'shared', userId: member.user.id }])
})

test('a new device token replaces the session’s previous one', async (t) => {
  const { server, owner } = await openBusiness(t)
  await registerToken(owner, 'old')
  await registerToken(owner, 'new')
  assert.deepEqual(listTokens(server), [{ token: 'new', userId: owner.user.id }])
})

test('signing out deletes the session’s device token', async (t) => {
  const { server, owner } = await openBusiness(t)
  await registerToken(owner, 'token')
  await owner.post('/auth/sign-out')
  assert.deepEqual(listTokens(server), [])
})
