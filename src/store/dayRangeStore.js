// The days for which Catalog and Backdrops show availability. A null `dayRange` means today.
import { create } from 'zustand'

export const useDayRangeStore = create(() => ({ dayRange: null }))

/** `dayRange` is `{ firstDay, lastDay }`, both local midnights in epoch ms, or null. */
export const setDayRange = (dayRange) => useDayRangeStore.setState({ dayRange })
