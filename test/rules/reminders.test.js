import assert from 'node:assert/strict'
import { test } from 'node:test'
import { planDigest } from '../../rules/reminders/digest.js'
import { planReminders } from '../../rules/reminders/plan.js'
import { toIso } from '../../rules/time.js'
import { createTimeZone } from '../../server/reminders/timeZones.js'
import { june } from '../support/dates.js'

const createEvent = (fields) => ({
  status: 'booked',
  startAt: june(10),
  returnDueAt: june(12),
  ...fields,
})

function getFireTimes(
  kind,
  eventFields,
  { from = '2027-01-01', zone = 'UTC', leadHours = 24 } = {},
) {
  const options = {
    from: Date.parse(from),
    leadHours,
    getUtcOffset: createTimeZone(zone).getUtcOffset,
  }
  return planReminders([createEvent(eventFields)], options)
    .filter((reminder) => reminder.kind === kind)
    .map(({ fireAt }) => toIso(fireAt))
}

function getDigestSections(eventFields, now, leadHours = 24) {
  const options = { now: Date.parse(now), leadHours, getUtcOffset: () => 0 }
  const digest = planDigest([createEvent(eventFields)], options)
  return Object.entries(digest).flatMap(([section, events]) => events.map(() => section))
}

test('the upcoming reminder fires at the lead time', () => {
  assert.deepEqual(getFireTimes('upcoming', {}, { leadHours: 48 }), [june(8)])
})

test('the lead time is elapsed hours across a DST transition', () => {
  const times = getFireTimes(
    'upcoming',
    { startAt: '2027-03-14T16:00:00.000Z' },
    { zone: 'America/New_York' },
  )
  assert.deepEqual(times, ['2027-03-13T16:00:00.000Z'])
})

const DAY_OF_CASES = [
  ['Australia/Sydney', '2027-10-03T04:00:00.000Z', '2027-10-02T20:00:00.000Z'],
  ['Australia/Sydney', '2027-10-02T15:00:00.000Z', '2027-10-02T20:00:00.000Z'],
  ['America/New_York', '2027-11-07T20:00:00.000Z', '2027-11-07T12:00:00.000Z'],
  ['America/Los_Angeles', '2027-06-11T02:00:00.000Z', '2027-06-10T14:00:00.000Z'],
  ['Asia/Kathmandu', '2027-06-10T10:00:00.000Z', '2027-06-10T01:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-06-10T10:00:00.000Z', '2027-06-10T17:00:00.000Z'],
]

for (const [zone, startAt, expected] of DAY_OF_CASES) {
  test(`the day-of alert for ${startAt} fires at 07:00 in ${zone}`, () => {
    assert.deepEqual(getFireTimes('dayOf', { startAt }, { zone }), [expected])
  })
}

test('the overdue alert fires an hour after the return is due, then daily', () => {
  const times = getFireTimes('overdue', { status: 'out' })
  assert.deepEqual(times.slice(0, 3), [june(12, 11), june(13, 11), june(14, 11)])
})

test('a long-overdue event still has an alert each day', () => {
  const [nextTime] = getFireTimes('overdue', { status: 'out' }, { from: '2028-02-01T12:00:00Z' })
  assert.equal(nextTime, '2028-02-02T11:00:00.000Z')
})

test('a daily 02:30 alert moves to 03:30 only on the day that skips 02:30', () => {
  const event = { status: 'out', returnDueAt: '2027-03-13T06:30:00.000Z' }
  assert.deepEqual(getFireTimes('overdue', event, { zone: 'America/New_York' }).slice(0, 3), [
    '2027-03-13T07:30:00.000Z',
    '2027-03-14T07:30:00.000Z',
    '2027-03-15T06:30:00.000Z',
  ])
})

test('an event that is not out has no overdue alert', () => {
  assert.deepEqual(getFireTimes('overdue', { status: 'booked' }), [])
})

test('a reminder before `from` is omitted', () => {
  assert.deepEqual(getFireTimes('upcoming', {}, { from: june(9, 11) }), [])
})

for (const status of ['cancelled', 'returned', 'closed']) {
  test(`a ${status} event has no reminders`, () => {
    const options = { from: 0, leadHours: 24, getUtcOffset: () => 0 }
    assert.deepEqual(planReminders([createEvent({ status })], options), [])
  })
}

test('the digest lists an event only under today on its start date', () => {
  assert.deepEqual(getDigestSections({}, june(10, 7)), ['today'])
})

test('the digest lists an event whose reminder fires before the next digest', () => {
  assert.deepEqual(getDigestSections({}, june(9, 7)), ['upcoming'])
})

test('the digest lists an upcoming event whose reminder time has passed', () => {
  assert.deepEqual(getDigestSections({}, june(8, 7), 168), ['upcoming'])
})

test('the digest omits an event beyond the lead time', () => {
  assert.deepEqual(getDigestSections({}, june(8, 7)), [])
})

test('the digest omits an event that started yesterday', () => {
  assert.deepEqual(getDigestSections({}, june(11, 7), 168), [])
})

test('the digest lists a return that is due before the next digest', () => {
  assert.deepEqual(getDigestSections({ status: 'out' }, june(12, 7)), ['dueBack'])
})

test('the digest lists an overdue event once', () => {
  assert.deepEqual(getDigestSections({ status: 'out' }, june(15, 7), 168), ['overdue'])
})

test('the digest lists a long-overdue event with the maximum lead time', () => {
  assert.deepEqual(getDigestSections({ status: 'out' }, june(40, 7), 720), ['overdue'])
})
