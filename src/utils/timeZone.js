// The device's time zone. On a phone the offset follows a change of zone only after a restart.
import { getLocalUtcOffset } from '../../rules/receipts/utcOffsets.js'
import { MINUTE } from '../../rules/time.js'

export const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone

/** Returns the offset from UTC at `time`, in milliseconds. */
export const getDeviceUtcOffset = (time) => getLocalUtcOffset(time) * MINUTE
