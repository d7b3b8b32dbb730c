// Formats the daily digest as a plain-text e-mail.

const SECTIONS = [
  { key: 'overdue', title: 'Overdue', timeField: 'returnDueAt', timeLabel: 'Was due back' },
  { key: 'today', title: 'Today', timeField: 'startAt', timeLabel: 'Starts' },
  { key: 'upcoming', title: 'Coming up', timeField: 'startAt', timeLabel: 'Starts' },
  { key: 'dueBack', title: 'Due back', timeField: 'returnDueAt', timeLabel: 'Due back' },
]

/** `digest` is the result of planDigest. Returns `{ subject, text }`, or null when it has no events. */
export function formatDigestMessage(digest, { workspaceName, timeZone, publicUrl }) {
  const sections = SECTIONS.filter(({ key }) => digest[key].length > 0)
  if (sections.length === 0) return null

  function formatEvent(event, { timeField, timeLabel }) {
    const lines = [
      event.status === 'draft' ? `${event.name} (tentative)` : event.name,
      `${timeLabel} ${timeZone.formatDateTime(event[timeField])}`,
      [event.clientName, event.venue].filter(Boolean).join(', '),
      publicUrl && `${publicUrl}/events/${event.id}`,
    ]
    return lines.filter(Boolean).join('\n  ')
  }

  const counts = sections.map(({ key, title }) => `${digest[key].length} ${title.toLowerCase()}`)
  const paragraphs = sections.flatMap((section) => [
    section.title.toUpperCase(),
    ...digest[section.key].map((event) => formatEvent(event, section)),
  ])
  const footer = [
    `Times are in ${timeZone.name}.`,
    'To stop this e-mail, open Settings in Festoon and switch off Morning e-mail.',
  ]
  return {
    subject: `${workspaceName}: ${counts.join(', ')}`,
    text: [...paragraphs, footer.join('\n')].join('\n\n'),
  }
}
