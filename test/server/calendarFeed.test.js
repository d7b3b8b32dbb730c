import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember, newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

/** Turns on a member's feed. `readLines(prefix)` returns its unfolded lines that start with `prefix`. */
async function setUpFeed(t) {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  const { path } = await member.post('/calendar-feed')
  const getStatus = async () => (await fetch(server.url + path, { method: 'HEAD' })).status
  async function readLines(prefix) {
    const text = await (await fetch(server.url + path)).text()
    const lines = text.replaceAll('\r\n ', '').split(/\r\n|\r|\n/)
    return lines.filter((line) => line.startsWith(prefix))
  }
  return { server, owner, member, path, getStatus, readLines }
}

test('the feed is off until a member turns it on', async (t) => {
  const { owner } = await setUpFeed(t)
  assert.deepEqual(await owner.get('/calendar-feed'), { path: null })
})

test('the feed lists an event and its return', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  const times = { startAt: '2027-06-10T15:00:00.000Z', endAt: '2027-06-10T22:00:00.000Z' }
  await owner.book(await owner.addItem(), 1, times)
  assert.deepEqual(await readLines('SUMMARY'), ['SUMMARY:Wedding', 'SUMMARY:Return due: Wedding'])
  assert.deepEqual(await readLines('DTSTART'), [
    'DTSTART:20270610T150000Z',
    'DTSTART:20270611T220000Z',
  ])
})

test('several pages of events form one calendar', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  for (let index = 0; index < 30; index++) await owner.addEvent()
  assert.deepEqual(await readLines('END'), [...Array(60).fill('END:VEVENT'), 'END:VCALENDAR'])
})

test('a draft is tentative', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  await owner.addEvent()
  assert.equal((await readLines('STATUS'))[0], 'STATUS:TENTATIVE')
})

test('a cancelled event is not listed', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  await owner.setStatus(await owner.addEvent(), 'cancelled')
  assert.deepEqual(await readLines('BEGIN'), ['BEGIN:VCALENDAR'])
})

test('another workspace’s event is not listed', async (t) => {
  const { server, readLines } = await setUpFeed(t)
  await (await newOwner(server)).addEvent()
  assert.deepEqual(await readLines('BEGIN'), ['BEGIN:VCALENDAR'])
})

test('an edited event keeps its UID', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  const event = await owner.addEvent()
  const expected = await readLines('UID')
  await owner.patch(`/events/${event.id}`, { name: 'Reception' })
  assert.deepEqual(await readLines('UID'), expected)
})

test('an edited event’s sequence is its new revision', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  const event = await owner.addEvent()
  const { revision } = await owner.patch(`/events/${event.id}`, { name: 'Reception' })
  assert.equal((await readLines('SEQUENCE'))[0], `SEQUENCE:${revision}`)
})

test('line breaks in users’ text cannot add a property', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  const text = 'Gala\r\nX-ADDED:1\nX-ADDED:2\rX-ADDED:3'
  await owner.patch('/workspace', { name: text })
  await owner.addEvent({ name: text, venue: text, clientName: text, clientContact: text })
  assert.deepEqual(await readLines('X-ADDED'), [])
})

test('a description contains no HTML tags', async (t) => {
  const { owner, readLines } = await setUpFeed(t)
  await owner.addEvent({ clientName: '<b>Ada</b>' })
  assert.equal((await readLines('DESCRIPTION'))[0], 'DESCRIPTION:Client: ‹b›Ada‹/b›')
})

test('renewing replaces the address', async (t) => {
  const { server, member, getStatus } = await setUpFeed(t)
  const { path } = await member.post('/calendar-feed')
  assert.deepEqual([await getStatus(), (await fetch(server.url + path)).status], [404, 200])
})

test('the feed ends when it is turned off', async (t) => {
  const { member, getStatus } = await setUpFeed(t)
  await member.delete('/calendar-feed')
  assert.equal(await getStatus(), 404)
})

test('the feed ends when the member is removed', async (t) => {
  const { owner, getStatus } = await setUpFeed(t)
  const { rows } = await owner.get('/members')
  await owner.delete(`/members/${rows.find((row) => row.role === 'member').id}`)
  assert.equal(await getStatus(), 404)
})

test('the feed stays ended when the member leaves and joins again', async (t) => {
  const { owner, member, getStatus } = await setUpFeed(t)
  await member.post('/workspace/leave')
  await member.post('/workspaces/join', { inviteCode: (await owner.get('/workspace')).inviteCode })
  assert.equal(await getStatus(), 404)
})
