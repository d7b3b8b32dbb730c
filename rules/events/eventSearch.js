// Finds events by name, client or venue.
import { memoizeByObject } from '../memoize.js'
import { tokenizeText } from '../search/tokens.js'

// Every word is preceded by a space, so that a substring match on " word" is a prefix match.
const getSearchText = memoizeByObject((event) => {
  const words = tokenizeText(`${event.name} ${event.clientName} ${event.venue}`)
  return ` ${words.join(' ')}`
})

/** Returns the `events` in which every word of `query` is the prefix of a word. */
export function filterEventsByQuery(events, query) {
  const prefixes = tokenizeText(query).map((word) => ` ${word}`)
  return events.filter((event) => prefixes.every((prefix) => getSearchText(event).includes(prefix)))
}

/**
 * Returns up to `maxCount` events with distinct values of `fieldName` that have a word starting with `text`.
 * Returns none when `text` is empty or already equals one of those values.
 */
export function findSuggestedEvents(events, fieldName, text, maxCount) {
  const lowerText = text.trim().toLowerCase()
  if (lowerText === '') return []
  const eventsByValue = new Map()
  for (const event of events) {
    if (event[fieldName] === text) return []
    const lowerValue = event[fieldName].toLowerCase()
    if (` ${lowerValue}`.includes(` ${lowerText}`) && !eventsByValue.has(lowerValue)) {
      eventsByValue.set(lowerValue, event)
    }
    if (eventsByValue.size === maxCount) break
  }
  return [...eventsByValue.values()]
}
