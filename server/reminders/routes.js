// Routes for the caller's reminder settings and device token.
import { deviceTokenSchema, reminderSettingsSchema } from '../../rules/schemas/reminders.js'
import { registerDeviceToken, updateReminderSettings } from './actions.js'

export const reminderRoutes = [
  {
    method: 'patch',
    path: '/reminder-settings',
    access: 'member',
    body: reminderSettingsSchema,
    handle: updateReminderSettings,
  },
  {
    method: 'post',
    path: '/device-tokens',
    access: 'user',
    status: 201,
    body: deviceTokenSchema,
    handle: registerDeviceToken,
  },
]
