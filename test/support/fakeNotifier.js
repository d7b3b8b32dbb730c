// An in-memory Notifier that enforces the limits of iOS. A test reads and sets its `state`.
import { defineNotifier } from '../../src/services/notifier.js'

const MAX_PENDING_COUNT = 64

export function createFakeNotifier(initialState) {
  const pressListeners = new Set()
  const state = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    scheduleCount: 0,
    deviceToken: null,
    launchEventId: null,
    pending: [],
    delivered: [],
    ...initialState,
  }

  function assertSchedulable({ id, fireAt }) {
    if (fireAt <= Date.now()) throw new RangeError(`fireAt=${fireAt} is not in the future`)
    if (state.pending.some((pending) => pending.id === id)) throw new Error(`Duplicate id=${id}`)
    if (state.pending.length >= MAX_PENDING_COUNT) {
      throw new RangeError(`id=${id} exceeds ${MAX_PENDING_COUNT} pending notifications`)
    }
  }

  return defineNotifier({
    state,
    async schedule(kind, fireAt, payload) {
      const notification = { kind, fireAt, ...payload }
      state.scheduleCount += 1
      if (fireAt === null) {
        state.delivered.push(notification)
      } else {
        assertSchedulable(notification)
        state.pending.push(notification)
      }
    },
    async cancel(id) {
      state.pending = state.pending.filter((pending) => pending.id !== id)
    },
    async cancelAll() {
      state.pending = []
      state.delivered = []
    },
    listPending: async () => [...state.pending],
    permission: async () => state.permission,
    async requestPermission() {
      state.promptCount += 1
      state.permission = state.promptResult
    },
    getDeviceToken: async () => state.deviceToken,
    subscribeToPresses(listener) {
      if (state.launchEventId) listener(state.launchEventId)
      state.launchEventId = null
      pressListeners.add(listener)
      return () => pressListeners.delete(listener)
    },
    pressNotification({ eventId }) {
      for (const listener of pressListeners) listener(eventId)
    },
  })
}
