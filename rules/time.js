// Rules count in epoch milliseconds; records carry ISO strings in UTC.

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const FOREVER = Number.MAX_SAFE_INTEGER

export const toIso = (time) => new Date(time).toISOString()
