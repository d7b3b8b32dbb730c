// Search over picker options. An option is `{ id, title, subtitle? }`, or has `createRecord` in
// place of `id`: an async function that creates the record and returns its id.
import { normalizeText } from '../../rules/search/tokens.js'

/** Returns the `options` whose title contains `query`, with an exact match first. */
export function filterOptions(options, query) {
  const queryKey = normalizeText(query.trim())
  if (queryKey === '') return options
  const matches = options.filter((option) => normalizeText(option.title).includes(queryKey))
  const isExactMatch = (option) => normalizeText(option.title) === queryKey
  return [...matches.filter(isExactMatch), ...matches.filter((option) => !isExactMatch(option))]
}

export const resolveOptionId = async (option) =>
  option.createRecord ? option.createRecord() : option.id
