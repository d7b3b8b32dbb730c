// A member's reminder settings, and device token registration.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { flag, oneOf, requiredText, wholeNumber } from './fields.js'

const TIME_ZONE_MESSAGE = 'Give a time zone by its name, such as Europe/London.'

function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}

export const reminderLeadHours = wholeNumber(1, LIMITS.reminderLeadHours)

export const reminderSettingsSchema = z
  .object({
    reminderLeadHours,
    timeZone: requiredText(TIME_ZONE_MESSAGE).refine(isValidTimeZone, TIME_ZONE_MESSAGE),
    dailyEmail: flag,
  })
  .partial()

export const deviceTokenSchema = z.object({
  token: requiredText('Give the device token.', LIMITS.deviceToken),
  platform: oneOf(['ios', 'android']),
})
