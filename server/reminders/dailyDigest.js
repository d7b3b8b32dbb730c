// Sends each subscribed member one digest per local date, at or after 07:00 in their time zone.
import { planDigest } from '../../rules/reminders/digest.js'
import { getLocalDate, getLocalMorning } from '../../rules/reminders/localTime.js'
import { DAY, MINUTE, toIso } from '../../rules/time.js'
import { formatDigestMessage } from './digestMessage.js'
import {
  findDigestRecipient,
  listDigestEvents,
  listDigestTimeZones,
  saveDigestClaim,
  setDigestRetryTime,
} from './queries.js'
import { createTimeZone } from './timeZones.js'

const RETRY_DELAY_MS = 15 * MINUTE

const isRecipientRejected = (error) => error.command === 'RCPT TO' && error.responseCode >= 500

// The claim commits before the send, so neither a restart nor a second process repeats a digest.
function claimNextRecipient({ db, clock }, timeZone) {
  const now = clock()
  if (now < getLocalMorning(now, timeZone.getUtcOffset)) return undefined
  const localDate = getLocalDate(now, timeZone.getUtcOffset)
  return db.write(() => {
    const recipient = findDigestRecipient(db, {
      timeZone: timeZone.name,
      localDate,
      at: toIso(now),
    })
    if (recipient) saveDigestClaim(db, recipient.memberId, localDate)
    return recipient
  })
}

async function sendDigest({ db, mailer, clock, settings }, recipient, timeZone) {
  const { memberId, workspaceId, workspaceName, email, reminderLeadHours: leadHours } = recipient
  const now = clock()
  const events = listDigestEvents(db, workspaceId, toIso(now - 2 * DAY))
  const digest = planDigest(events, { now, leadHours, getUtcOffset: timeZone.getUtcOffset })
  const { publicUrl } = settings
  const message = formatDigestMessage(digest, { workspaceName, timeZone, publicUrl })
  if (!message) return
  try {
    await mailer.sendMail({ to: email, ...message })
  } catch (error) {
    if (!isRecipientRejected(error)) setDigestRetryTime(db, memberId, toIso(now + RETRY_DELAY_MS))
    throw error
  }
}

/** Throws at the first failed send, so an SMTP outage costs one timeout per run. */
export async function sendDailyDigests(services) {
  if (!services.mailer) return
  for (const timeZone of listDigestTimeZones(services.db).map(createTimeZone)) {
    let recipient = claimNextRecipient(services, timeZone)
    while (recipient) {
      await sendDigest(services, recipient, timeZone)
      recipient = claimNextRecipient(services, timeZone)
    }
  }
}
