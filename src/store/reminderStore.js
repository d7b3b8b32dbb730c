// A device's notification permission, and the queue that runs its reminder tasks one at a time.
import { createStore } from 'zustand/vanilla'
import { memoizeByObject } from '../../rules/memoize.js'
import { clearNotifications, reconcileNotifications } from '../services/reminderReconciliation.js'

export const findMemberByUserId = (members, userId) =>
  [...members.values()].find((member) => member.userId === userId)

function createReminderStore({ services, sessionStore }) {
  const { notifier, crashReporter } = services
  const store = createStore(() => ({ permission: null }))
  let lastTask = Promise.resolve()
  // A force-stop on Android can delete the alarms of notifications that are still listed as pending.
  let shouldResubmit = true

  function enqueueTask(task) {
    lastTask = lastTask.then(task).catch(crashReporter.reportError)
    return lastTask
  }

  async function readPermission() {
    const permission = await notifier.permission()
    store.setState({ permission })
    return permission
  }

  async function runReconciliation() {
    const permission = await readPermission()
    const { replica } = sessionStore.getState()
    if (permission !== 'granted' || !replica) return
    const { events, members } = replica.recordsStore.getState()
    const member = findMemberByUserId(members, replica.userId)
    if (!member) return
    await reconcileNotifications(services, {
      events: [...events.values()],
      leadHours: member.reminderLeadHours,
      shouldResubmit,
    })
    shouldResubmit = false
  }

  /** Reads the permission and applies the plan of the current replica. Errors are reported, not thrown. */
  const reconcileReminders = () => enqueueTask(runReconciliation)

  const loadPermission = () => enqueueTask(readPermission)

  async function requestPermission() {
    await notifier.requestPermission().catch(crashReporter.reportError)
    await reconcileReminders()
  }

  sessionStore.subscribe(({ replica }, { replica: previousReplica }) => {
    const hasLeftWorkspace = previousReplica && previousReplica.scope !== replica?.scope
    if (hasLeftWorkspace) enqueueTask(() => clearNotifications(services))
  })

  return { ...store, loadPermission, reconcileReminders, requestPermission }
}

export const getReminderStore = memoizeByObject(createReminderStore)
