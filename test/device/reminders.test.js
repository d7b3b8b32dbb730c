import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR, MINUTE, toIso } from '../../rules/time.js'
import { getReminderStore } from '../../src/store/reminderStore.js'
import { openBusiness } from '../support/business.js'
import { june, TEST_NOW } from '../support/dates.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'

/** Returns a signed-in device in UTC, with one booked event that starts on 10 June at 10:00. */
async function setUpDevice(testContext) {
  process.env.TZ = 'UTC'
  let now = TEST_NOW
  testContext.mock.method(Date, 'now', () => Date.parse(now))
  const { server, owner } = await openBusiness(testContext)
  const event = await owner.book(await owner.addItem(), 1)
  const services = createTestServices(server)
  const { state } = services.notifier
  let device = await createSignedInDevice(server, owner, services)

  return {
    owner,
    event,
    services,
    state,
    getPendingTimes: () => state.pending.map(({ fireAt }) => toIso(fireAt)).sort(),
    signOut: () => device.signOut(),
    async restartApp() {
      device = await createSignedInDevice(server, owner, services)
    },
    async syncReminders(time = now) {
      now = time
      await device.replica.syncChanges()
      await getReminderStore(device).reconcileReminders()
    },
  }
}

test('a booked event schedules its upcoming and day-of notifications', async (t) => {
  const { syncReminders, getPendingTimes } = await setUpDevice(t)
  await syncReminders()
  assert.deepEqual(getPendingTimes(), [june(9, 10), june(10, 7)])
})

test('an unchanged plan schedules nothing again', async (t) => {
  const { syncReminders, state } = await setUpDevice(t)
  await syncReminders()
  await syncReminders()
  assert.equal(state.scheduleCount, 2)
})

test('a cold start resubmits the plan', async (t) => {
  const { syncReminders, restartApp, state } = await setUpDevice(t)
  await syncReminders()
  await restartApp()
  await syncReminders()
  assert.equal(state.scheduleCount, 4)
})

test('moving an event replaces its notifications', async (t) => {
  const { owner, event, syncReminders, getPendingTimes } = await setUpDevice(t)
  await syncReminders()
  await owner.patch(`/events/${event.id}`, { startAt: june(20) })
  await syncReminders()
  assert.deepEqual(getPendingTimes(), [june(19, 10), june(20, 7)])
})

test('renaming an event updates its notifications', async (t) => {
  const { owner, event, syncReminders, state } = await setUpDevice(t)
  await syncReminders()
  await owner.patch(`/events/${event.id}`, { name: 'Gala' })
  await syncReminders()
  assert.deepEqual(
    state.pending.map(({ title }) => title),
    ['Coming up: Gala', 'Today: Gala'],
  )
})

test('cancelling an event cancels its notifications', async (t) => {
  const { owner, event, syncReminders, state } = await setUpDevice(t)
  await syncReminders()
  await owner.setStatus(event, 'cancelled')
  await syncReminders()
  assert.deepEqual(state.pending, [])
})

test('a complete check-in cancels the overdue notifications', async (t) => {
  const { owner, event, syncReminders, state } = await setUpDevice(t)
  await owner.setStatus(event, 'out')
  await syncReminders()
  await owner.checkIn(event, { returnedQty: 1 })
  await syncReminders()
  assert.deepEqual(state.pending, [])
})

test('the day-of notification follows the device into a time zone with DST', async (t) => {
  const { owner, event, syncReminders, getPendingTimes } = await setUpDevice(t)
  await owner.patch(`/events/${event.id}`, { startAt: '2027-10-03T04:00:00.000Z' })
  await syncReminders()
  process.env.TZ = 'Australia/Sydney'
  await syncReminders()
  assert.deepEqual(getPendingTimes(), ['2027-10-02T04:00:00.000Z', '2027-10-02T20:00:00.000Z'])
})

test('only the soonest 60 notifications are pending', async (t) => {
  const { owner, syncReminders, getPendingTimes } = await setUpDevice(t)
  for (let day = 50; day > 10; day--) {
    await owner.addEvent({ startAt: june(day), endAt: june(day, 12) })
    await syncReminders()
  }
  assert.deepEqual(getPendingTimes().slice(59), [june(39, 7)])
})

test('a reminder that is due within seconds is not scheduled', async (t) => {
  const { syncReminders, state } = await setUpDevice(t)
  await syncReminders('2027-06-10T06:59:58.000Z')
  assert.deepEqual(state.pending, [])
})

test('a notification whose delivery is delayed is not cancelled', async (t) => {
  const { syncReminders, getPendingTimes } = await setUpDevice(t)
  await syncReminders()
  await syncReminders('2027-06-10T07:20:00.000Z')
  assert.deepEqual(getPendingTimes(), [june(10, 7)])
})

test('an event found overdue alerts once, even across a restart', async (t) => {
  const { owner, event, syncReminders, restartApp, state } = await setUpDevice(t)
  await owner.setStatus(event, 'out')
  await syncReminders(june(14))
  state.pending = []
  await restartApp()
  await syncReminders()
  assert.deepEqual(
    state.delivered.map(({ title }) => title),
    ['Overdue return: Wedding'],
  )
})

test('an event whose overdue alert is scheduled gets no immediate alert', async (t) => {
  const { owner, event, syncReminders, state } = await setUpDevice(t)
  await owner.setStatus(event, 'out')
  await syncReminders()
  await syncReminders(toIso(Date.parse(event.returnDueAt) + HOUR / 2))
  assert.deepEqual(state.delivered, [])
})

test('an event found 5 minutes overdue alerts at once and an hour after it was due', async (t) => {
  const { owner, event, syncReminders, state } = await setUpDevice(t)
  const dueTime = Date.parse(event.returnDueAt)
  await owner.setStatus(event, 'out')
  await syncReminders(toIso(dueTime + 5 * MINUTE))
  assert.equal(state.delivered.length, 1)
  assert.equal(state.pending[0].fireAt, dueTime + HOUR)
})

test('the upcoming reminder expires at the start, and the day-of one at midnight', async (t) => {
  const { syncReminders, state } = await setUpDevice(t)
  await syncReminders()
  assert.deepEqual(
    state.pending.map(({ expiresAt }) => toIso(expiresAt)),
    [june(10, 10), june(11, 0)],
  )
})

test('one rejected notification does not block the next', async (t) => {
  const { services, syncReminders, getPendingTimes } = await setUpDevice(t)
  t.mock.method(services.crashReporter, 'reportError', () => {})
  t.mock.method(services.notifier, 'schedule', () => Promise.reject(new Error('Rejected')), {
    times: 1,
  })
  await syncReminders()
  assert.deepEqual(getPendingTimes(), [june(10, 7)])
})

test('nothing is scheduled without permission', async (t) => {
  const { syncReminders, state } = await setUpDevice(t)
  state.permission = 'denied'
  await syncReminders()
  assert.equal(state.scheduleCount, 0)
})

test('signing out cancels every notification', async (t) => {
  const { syncReminders, signOut, state } = await setUpDevice(t)
  await syncReminders()
  await signOut()
  await syncReminders()
  assert.deepEqual(state.pending, [])
})
