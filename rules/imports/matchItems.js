// Matches rows to existing items: on the Festoon id, then the source id, then name and location.
// Each item matches at most one row.
import { appendToKey } from '../collections.js'
import { tokenizeText } from '../search/tokens.js'
import { getTextKey } from './cellText.js'

const isUnmatched = (candidate) => !candidate.match

/** A candidate with an empty key is omitted. */
function groupUnmatchedCandidates(candidates, getKey) {
  const groups = new Map()
  for (const candidate of candidates.filter(isUnmatched)) {
    const key = getKey(candidate)
    if (key) appendToKey(groups, key, candidate)
  }
  return groups
}

/** Returns `[rowGroup, itemGroup]` for each key that unmatched rows and unmatched items share. */
function joinByKey(rows, items, getKey) {
  const rowGroups = groupUnmatchedCandidates(rows, getKey)
  if (rowGroups.size === 0) return []
  const itemGroups = groupUnmatchedCandidates(items, getKey)
  return [...rowGroups]
    .filter(([key]) => itemGroups.has(key))
    .map(([key, rowGroup]) => [rowGroup, itemGroups.get(key)])
}

/** Returns `[row, item]` pairs. Rows and items with the same key are paired in order. */
const pairByKey = (rows, items, getKey) =>
  joinByKey(rows, items, getKey).flatMap(([rowGroup, itemGroup]) =>
    rowGroup.slice(0, itemGroup.length).map((row, index) => [row, itemGroup[index]]),
  )

function linkPairs(pairs) {
  for (const [row, item] of pairs) {
    row.match = item
    item.match = row
  }
}

function hasUnrelatedNames([row, item]) {
  if (row.name === item.name) return false
  const itemWords = tokenizeText(item.name)
  return !tokenizeText(row.name).some((word) => itemWords.includes(word))
}

/** True when most pairs have unrelated names, as when two lists are both numbered from 1. */
const areIdsUnrelated = (pairs) =>
  pairs.filter(hasUnrelatedNames).length > Math.max(1, pairs.length / 2)

/** True when names have moved between ids, as when a list is renumbered after an inserted row. */
function areIdsShifted(renamedPairs, rows, items) {
  const collectNames = (candidates) =>
    new Set(candidates.filter(({ match, sourceId }) => !match && sourceId).map(({ name }) => name))
  const rowNames = collectNames(rows)
  const itemNames = collectNames(items)
  const shiftedPairs = renamedPairs.filter(
    ([row, item]) => itemNames.has(row.name) || rowNames.has(item.name),
  )
  return shiftedPairs.length > 1 || shiftedPairs.some(hasUnrelatedNames)
}

/** Returns false when the file's source ids are not those that the catalog stores. */
function matchBySourceId(rows, items) {
  const sameNamePairs = pairByKey(
    rows,
    items,
    ({ sourceId, name }) => sourceId && `${sourceId}\n${name}`,
  )
  linkPairs(sameNamePairs)
  const renamedPairs = pairByKey(rows, items, ({ sourceId }) => sourceId)
  if (areIdsUnrelated([...sameNamePairs, ...renamedPairs])) return false
  if (areIdsShifted(renamedPairs, rows, items)) return false
  linkPairs(renamedPairs)
  return true
}

function matchByName(rows, items, areIdsComparable) {
  const hasSameSource = ([row, item]) => !(areIdsComparable && row.sourceId && item.sourceId)
  const getLocatedName = ({ name, path }) => `${name}\n${path}`
  // Items that share a name and a location are told apart by their details before their order.
  const getDetailedName = ({ name, path, fields }) =>
    [name, path, fields.rentalPrice ?? '0.00', fields.description].join('\n')
  linkPairs(pairByKey(rows, items, getDetailedName).filter(hasSameSource))
  linkPairs(pairByKey(rows, items, getLocatedName).filter(hasSameSource))

  // Where either side has no location, the name alone matches if it identifies one item.
  for (const [rowGroup, itemGroup] of joinByKey(rows, items, ({ name }) => name)) {
    const [item] = itemGroup
    const compatibleRows = rowGroup.filter((row) => hasSameSource([row, item]))
    if (itemGroup.length > 1) {
      for (const row of compatibleRows) row.isAmbiguous = !row.path
    } else {
      const row = compatibleRows.find(({ path }) => !path || !item.path)
      if (row) linkPairs([[row, item]])
    }
  }
}

/**
 * `rowFields` and `items` have item fields, and a row's `id` is its Festoon id. Returns
 * `{ matches, areIdsComparable }` with `{ item?, isAmbiguous?, sameNameItem? }` for each row, where
 * `sameNameItem` is an item with the row's name.
 */
export function matchItems(rowFields, items, getLocationKey) {
  const toCandidate = (fields) => ({
    fields,
    name: getTextKey(fields.name),
    path: getLocationKey(fields.locationId),
    sourceId: getTextKey(fields.sourceId),
    match: null,
    isAmbiguous: false,
  })
  const rowCandidates = rowFields.map(toCandidate)
  const itemCandidates = items.map(toCandidate)

  linkPairs(
    pairByKey(rowCandidates, itemCandidates, ({ fields, sourceId }) => fields.id ?? sourceId),
  )
  const areIdsComparable = matchBySourceId(rowCandidates, itemCandidates)
  const itemsByName = new Map(itemCandidates.map(({ name, fields }) => [name, fields]))
  const namedRows = rowCandidates.filter(({ name }) => itemsByName.has(name))
  const rowNames = new Set(namedRows.map(({ name }) => name))
  const namedItems = itemCandidates.filter(({ name }) => rowNames.has(name))
  matchByName(namedRows, namedItems, areIdsComparable)

  const matches = rowCandidates.map(({ name, match, isAmbiguous }) => ({
    item: match?.fields,
    isAmbiguous,
    sameNameItem: itemsByName.get(name),
  }))
  return { matches, areIdsComparable }
}
