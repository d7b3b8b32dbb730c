// User-facing text that more than one layer shows.

export const OFFLINE_BOOKING_MESSAGE = 'Connect to book so availability stays accurate'
