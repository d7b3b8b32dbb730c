// The production implementation of the mailer interface: `sendMail({ to, subject, text })`.
import nodemailer from 'nodemailer'

const SMTP_TIMEOUT_MS = 10_000
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']

// By default nodemailer falls back to cleartext when the server does not offer STARTTLS.
const isTlsRequired = ({ hostname, searchParams }) =>
  !LOOPBACK_HOSTS.includes(hostname) && searchParams.get('requireTLS') !== 'false'

// A mail client decodes "=?…?=" in a header (RFC 2047). An invisible word joiner keeps it literal.
const escapeSubject = (subject) => subject.replaceAll('=?', '=\u2060?')

/** Returns null when `smtpUrl` is not set. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: isTlsRequired(new URL(smtpUrl)),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to, subject: escapeSubject(subject), text }),
  }
}
