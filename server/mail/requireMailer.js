// Rejects a request that needs mail when SMTP_URL is not set.
import { Refusal } from '../../rules/refusal.js'

export function requireMailer({ mailer }) {
  if (!mailer) throw new Refusal('no_mailer', 'This Festoon server isn’t set up to send e-mail.')
  return mailer
}
