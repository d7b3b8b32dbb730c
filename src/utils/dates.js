// Date formatting and day boundaries in the device time zone. `time` is an ISO string or epoch ms.
import moment from 'moment'

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
const TIME_FORMAT = hour12 ? 'h:mm\u00a0a' : 'HH:mm'
const RELATIVE_DAY_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

export const formatTimeOfDay = (time) => moment(time).format(TIME_FORMAT)

/** Returns "Sat 12 Jun". The year is appended when it differs from the current year. */
export const formatDay = (time) =>
  moment(time).format(moment().isSame(time, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY')

export const formatDateTime = (time) => `${formatDay(time)}, ${formatTimeOfDay(time)}`

export function formatRelativeDay(time, now) {
  const dayOffset = moment(time).startOf('day').diff(moment(now).startOf('day'), 'days')
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDay(time)
}

export const formatDayRange = (start, end) =>
  moment(start).isSame(end, 'day') ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`

export function formatDateTimeRange(start, end) {
  const endText = moment(start).isSame(end, 'day') ? formatTimeOfDay(end) : formatDateTime(end)
  return `${formatDateTime(start)} – ${endText}`
}

/** Returns local midnight, `dayOffset` days after `time`, in epoch ms. */
export const getStartOfDay = (time, dayOffset = 0) =>
  moment(time).startOf('day').add(dayOffset, 'days').valueOf()

/** Returns the window from `now` to the next local midnight. */
export const getTodayWindow = (now) => ({ from: now, until: getStartOfDay(now, 1) })
