// The device's time zone, read on every call because it changes when the user travels.
import { MINUTE } from '../../rules/time.js'

export const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone

/** Returns the offset from UTC at `time`, in milliseconds. */
export const getDeviceUtcOffset = (time) => -new Date(time).getTimezoneOffset() * MINUTE
