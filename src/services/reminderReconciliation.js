// Makes the notifier's pending notifications equal to the reminder plan.
import { isOverdue } from '../../rules/holds.js'
import { getExpiryTime, getFirstOverdueTime, planReminders } from '../../rules/reminders/plan.js'
import { HOUR } from '../../rules/time.js'
import { formatReminderText } from '../utils/reminderText.js'
import { getDeviceUtcOffset } from '../utils/timeZone.js'

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_COUNT = 60
// iOS rejects a trigger date that has passed, and Android drops it.
const MIN_SCHEDULE_DELAY_MS = 5000
// An inexact Android alarm can still be pending this long after its trigger date.
const MAX_DELIVERY_DELAY_MS = HOUR
const ALERTED_RETURNS_KEY = 'reminders/alertedReturns'

const getIdPrefix = (event, kind) => `${event.workspaceId}/${event.id}/${kind}/`

const getReturnKey = (event) => `${event.id}/${event.returnDueAt}`

const isSchedulable = (fireAt) => fireAt >= Date.now() + MIN_SCHEDULE_DELAY_MS

const getNotificationId = ({ kind, fireAt, event }) => getIdPrefix(event, kind) + (fireAt ?? 'now')

const buildPayload = (reminder) => ({
  id: getNotificationId(reminder),
  eventId: reminder.event.id,
  expiresAt: reminder.fireAt && getExpiryTime(reminder, getDeviceUtcOffset),
  ...formatReminderText(reminder.kind, reminder.event),
})

/** Returns false on failure, so that one rejected notification does not block the others. */
async function scheduleReminder({ notifier, crashReporter }, reminder) {
  try {
    await notifier.schedule(reminder.kind, reminder.fireAt, buildPayload(reminder))
    return true
  } catch (error) {
    crashReporter.reportError(error)
    return false
  }
}

/** Alerts immediately, once, for each overdue event that had no overdue notification scheduled. */
async function alertOverdueEvents(services, events, pendingIds) {
  const now = Date.now()
  const storedKeys = (await services.storage.getValue(ALERTED_RETURNS_KEY)) ?? []

  async function ensureAlerted(event) {
    if (storedKeys.includes(getReturnKey(event))) return true
    const wasScheduled = pendingIds.some((id) => id.startsWith(getIdPrefix(event, 'overdue')))
    if (wasScheduled) return now >= getFirstOverdueTime(event)
    return scheduleReminder(services, { kind: 'overdue', fireAt: null, event })
  }

  const alertedKeys = []
  for (const event of events) {
    if (isOverdue(event, now) && (await ensureAlerted(event))) alertedKeys.push(getReturnKey(event))
  }
  if (alertedKeys.some((key) => !storedKeys.includes(key))) {
    await services.storage.setValue(ALERTED_RETURNS_KEY, alertedKeys)
  }
}

async function applyPlan(services, { events, leadHours, shouldResubmit }, pendingById) {
  const from = Date.now() - MAX_DELIVERY_DELAY_MS
  const reminders = planReminders(events, { from, leadHours, getUtcOffset: getDeviceUtcOffset })
    .filter(
      (reminder) => isSchedulable(reminder.fireAt) || pendingById.has(getNotificationId(reminder)),
    )
    .slice(0, MAX_PENDING_COUNT)

  // Cancelling first keeps the pending count within the limit at every step.
  const plannedIds = new Set(reminders.map(getNotificationId))
  for (const id of pendingById.keys()) {
    if (!plannedIds.has(id)) await services.notifier.cancel(id)
  }

  for (const reminder of reminders) {
    const { id, title, body } = buildPayload(reminder)
    const pending = pendingById.get(id)
    const isUpToDate = !shouldResubmit && pending?.title === title && pending.body === body
    if (isUpToDate || !isSchedulable(reminder.fireAt)) continue
    if (pending) await services.notifier.cancel(id)
    await scheduleReminder(services, reminder)
  }
}

/** `options` is `{ events, leadHours, shouldResubmit }`. `shouldResubmit` replaces unchanged ones too. */
export async function reconcileNotifications(services, options) {
  const pendingNotifications = await services.notifier.listPending()
  const pendingById = new Map(pendingNotifications.map((pending) => [pending.id, pending]))
  await applyPlan(services, options, pendingById)
  await alertOverdueEvents(services, options.events, [...pendingById.keys()])
}

export async function clearNotifications({ notifier, storage }) {
  await notifier.cancelAll()
  await storage.removeKeys([ALERTED_RETURNS_KEY])
}
