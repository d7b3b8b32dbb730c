// UTC offsets and date formatting for an IANA time zone, through Intl.

/** Returns `{ name, getUtcOffset, formatDateTime }`. `getUtcOffset(time)` is in milliseconds. */
export function createTimeZone(name) {
  const offsetFormat = new Intl.DateTimeFormat('en', { timeZone: name, timeZoneName: 'longOffset' })
  const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: name,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  })

  function getUtcOffset(time) {
    // The formatted text ends with "GMT+05:30", or with "GMT" when the offset is zero.
    const offsetText = offsetFormat.format(time).split('GMT')[1] || 'Z'
    return -Date.parse(`1970-01-01T00:00${offsetText}`)
  }

  const formatDateTime = (isoTime) => dateTimeFormat.format(Date.parse(isoTime))

  return { name, getUtcOffset, formatDateTime }
}
