// Request builders for the signed-in member's reminder settings and device token.
import { getDeviceTimeZone } from '../../utils/timeZone.js'

export const reminderRequests = {
  /** Every update also stores the device's current time zone. */
  patchSettings: (changes) => ({
    method: 'patch',
    path: '/reminder-settings',
    body: { ...changes, timeZone: getDeviceTimeZone() },
    kind: 'members',
  }),
  registerDeviceToken: (body) => ({ method: 'post', path: '/device-tokens', body }),
}
