// The UTC offsets that a receipt stores, so that its times read the same in every time zone.

/** Returns the runtime's offset from UTC at `time`, in minutes. */
export const getLocalUtcOffset = (time) => -new Date(time).getTimezoneOffset()

/** Returns one offset in minutes per time, because a daylight saving change can fall between them. */
export const getUtcOffsets = (event, issuedAt) => ({
  issuedAt: getLocalUtcOffset(issuedAt),
  startAt: getLocalUtcOffset(event.startAt),
  endAt: getLocalUtcOffset(event.endAt),
  returnDueAt: getLocalUtcOffset(event.returnDueAt),
})
