// Reconciles reminders on launch, on resume, when a sync changes their inputs, and once a minute.
import { useEffect } from 'react'
import { subscribeToResume } from '../services/deviceEvents.js'
import { useClockStore } from '../store/clockStore.js'
import { getReminderStore } from '../store/reminderStore.js'
import { useDevice } from './useDevice.js'
import { useTable } from './useReplica.js'

export function useReminderReconciliation() {
  const { reconcileReminders } = getReminderStore(useDevice())
  const events = useTable('events')
  const members = useTable('members')

  useEffect(() => {
    reconcileReminders()
  }, [reconcileReminders, events, members])

  useEffect(() => useClockStore.subscribe(reconcileReminders), [reconcileReminders])

  useEffect(() => subscribeToResume(reconcileReminders), [reconcileReminders])
}
