// Updates the caller's reminder settings and registers device tokens.
import { invalid } from '../../rules/refusal.js'
import { members } from '../workspaces/memberQueries.js'
import { saveDeviceToken, saveReminderSettings } from './queries.js'

export function updateReminderSettings(call) {
  const member = {
    ...members.find(call, call.memberId),
    ...call.body,
    revision: call.nextRevision(),
  }
  if (member.dailyEmail && !member.timeZone) {
    throw invalid('timeZone', 'Give a time zone for the morning e-mail.')
  }
  saveReminderSettings(call.db, member)
  return member
}

export function registerDeviceToken({ db, body, userId, tokenHash }) {
  saveDeviceToken(db, { ...body, userId, sessionTokenHash: tokenHash })
  return { ...body, userId }
}
