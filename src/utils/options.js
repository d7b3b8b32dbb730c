// Search over picker options. An option is `{ id, title, subtitle? }`, or has `createRecord` in
// place of `id`: an async function that creates the record and returns its id.
import { normalizeSeparators } from '../../rules/locationPaths.js'
import { normalizeText } from '../../rules/search/tokens.js'

// Separators are interchangeable, so "a1 s2" finds "A1-S2".
const getSearchKey = (text) => normalizeSeparators(normalizeText(text)).trim()

/** Returns the `options` whose title contains `query`, with an exact match first. */
export function filterOptions(options, query) {
  const queryKey = getSearchKey(query)
  if (queryKey === '') return options
  const matches = options.filter((option) => getSearchKey(option.title).includes(queryKey))
  const isExactMatch = (option) => getSearchKey(option.title) === queryKey
  return [...matches.filter(isExactMatch), ...matches.filter((option) => !isExactMatch(option))]
}

export const resolveOptionId = async (option) =>
  option.createRecord ? option.createRecord() : option.id
