// The current time in epoch ms, updated once a minute.
import { useClockStore } from '../store/clockStore.js'

export const useNow = () => useClockStore((state) => state.now)
