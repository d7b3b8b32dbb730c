// Date formatting and day boundaries in the device time zone. `time` is an ISO string, epoch ms,
// or a moment, which keeps its own UTC offset.
import moment from 'moment'

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
const TIME_FORMAT = hour12 ? 'h:mm\u00a0a' : 'HH:mm'
const RELATIVE_DAY_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** Use it in lists: Date parses an ISO string many times faster than moment does. */
export const createMoment = (time) => moment(typeof time === 'string' ? Date.parse(time) : time)

const isSameDay = (start, end) => createMoment(start).isSame(createMoment(end), 'day')

export const formatTimeOfDay = (time) => createMoment(time).format(TIME_FORMAT)

/** Returns "Sat 12 Jun". The year is appended when it differs from the current year. */
export const formatDay = (time) =>
  createMoment(time).format(
    moment().isSame(createMoment(time), 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY',
  )

export const formatDateTime = (time) => `${formatDay(time)}, ${formatTimeOfDay(time)}`

export function formatRelativeDay(time, now) {
  const dayOffset = createMoment(time).startOf('day').diff(moment(now).startOf('day'), 'days')
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDay(time)
}

export const formatDayRange = (start, end) =>
  isSameDay(start, end) ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`

export function formatDateTimeRange(start, end) {
  const endText = isSameDay(start, end) ? formatTimeOfDay(end) : formatDateTime(end)
  return `${formatDateTime(start)} – ${endText}`
}

/** Returns local midnight, `dayOffset` days after `time`, in epoch ms. */
export const getStartOfDay = (time, dayOffset = 0) =>
  createMoment(time).startOf('day').add(dayOffset, 'days').valueOf()

/** Returns the window from `now` to the next local midnight. */
export const getTodayWindow = (now) => ({ from: now, until: getStartOfDay(now, 1) })
