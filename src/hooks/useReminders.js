// Selectors for the notification permission and the signed-in member's reminder state.
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { isLive } from '../../rules/holds.js'
import { findMemberByUserId, getReminderStore } from '../store/reminderStore.js'
import { useDevice } from './useDevice.js'
import { useRecords, useReplica, useTable } from './useReplica.js'

/** `permission` is a Notifier permission, or null until it has been read. */
export function useNotificationPermission() {
  const reminderStore = getReminderStore(useDevice())
  const permission = useStore(reminderStore, (state) => state.permission)
  return { permission, requestPermission: reminderStore.requestPermission }
}

export function useCurrentMember() {
  const { userId } = useReplica()
  return useRecords((state) => findMemberByUserId(state.members, userId))
}

export function useHasLiveEvents() {
  const events = useTable('events')
  return useMemo(() => [...events.values()].some(isLive), [events])
}
