// The current time in epoch ms, updated once a minute.
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useClockStore } from '../store/clockStore.js'

/** ScreenLayout provides a copy that is paused while the screen is covered. */
export const ClockStoreContext = createContext(useClockStore)

export const useNow = () => useStore(use(ClockStoreContext), (state) => state.now)
