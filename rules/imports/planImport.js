// Plans an import: what each parsed row does, and which categories and locations it needs.
import { createCategoryResolver } from './categoryResolver.js'
import { getTextKey } from './cellText.js'
import { createLocationResolver } from './locationResolver.js'
import { matchItems } from './matchItems.js'
import { mergeRows } from './mergeRows.js'
import { createNormalizers, planItemUpdate, planNewItem } from './planRow.js'

const AMBIGUOUS_MATCH_PROBLEM =
  'Several items in the catalog have this name. Add its location to say which one it is.'

/** Returns the row's values as item fields, with its `problems` so far. */
function resolveFields({ name, values, problems }, { resolveCategory, resolveLocation }) {
  const category = values.category ? resolveCategory(values.category) : {}
  const location = resolveLocation(values.locationPath, values.locationLevels)
  return {
    problems: [...problems, category.problem, location.problem].filter(Boolean),
    id: values.itemId,
    name,
    description: values.description,
    categoryId: category.id,
    locationId: location.id,
    qtyOwned: values.qtyOwned,
    rentalPrice: values.rentalPrice,
    replacementCost: values.replacementCost,
    turnaroundHours: values.turnaroundHours,
    tags: values.tags,
    sourceId: values.sourceId,
  }
}

function planRow(row, fields, { item, isAmbiguous }, context) {
  if (item) return planItemUpdate(row, fields, item, context)
  if (isAmbiguous) return { status: 'leftOut', problems: [AMBIGUOUS_MATCH_PROBLEM] }
  return planNewItem(row, fields, context)
}

function describeRepeatedName(earlierRowNumber, sameNameItem, { getLocationPath }) {
  if (earlierRowNumber) return [`Row ${earlierRowNumber} has the same name. Both are kept.`]
  if (!sameNameItem) return []
  const path = getLocationPath(sameNameItem.locationId)
  return [`An item with this name is already in ${path || 'the catalog'}. Both are kept.`]
}

/**
 * `catalog` is `{ items, categories, locations }` as arrays. Returns the `rows` in file order, each
 * `{ rowNumber, name, status, problems }` plus the result of planNewItem or planItemUpdate.
 */
export function planImport(parsedRows, catalog, generateId) {
  const mergedRows = mergeRows(parsedRows)
  const itemRows = mergedRows.filter((row) => row.values)
  const resolvers = {
    ...createCategoryResolver(catalog.categories, generateId),
    ...createLocationResolver(catalog.locations, generateId),
  }
  const { getCategoryName, getLocationPath, getLocationKey } = resolvers
  const context = {
    generateId,
    getLocationPath,
    matchesLevels: resolvers.matchesLevels,
    normalizers: createNormalizers(resolvers),
    hasPrices: itemRows.some(({ values }) => values.rentalPrice !== undefined),
  }
  const rowFields = itemRows.map((row) => resolveFields(row, resolvers))
  const { matches, areIdsComparable } = matchItems(rowFields, catalog.items, getLocationKey)

  const firstRowNumbersByName = new Map()
  const plannedRows = itemRows.map((row, index) => {
    const { rowNumber, name, mergedRowNumbers } = row
    const outcome = planRow(row, rowFields[index], matches[index], context)
    const problems = [...rowFields[index].problems, ...outcome.problems]
    const nameKey = getTextKey(name)
    const earlierRowNumber = firstRowNumbersByName.get(nameKey)
    if (!earlierRowNumber) firstRowNumbersByName.set(nameKey, rowNumber)
    if (outcome.status === 'new') {
      problems.push(...describeRepeatedName(earlierRowNumber, matches[index].sameNameItem, context))
    }
    return Object.assign(outcome, { rowNumber, name, mergedRowNumbers, problems })
  })
  const excludedRows = mergedRows
    .filter((row) => !row.values)
    .map((row) => ({ ...row, status: 'leftOut' }))

  const collectIds = (field) => new Set(plannedRows.map(({ item }) => item?.[field]))
  return {
    rows: [...plannedRows, ...excludedRows].sort((a, b) => a.rowNumber - b.rowNumber),
    newCategories: resolvers.listNewCategories(collectIds('categoryId')),
    newLocations: resolvers.listNewLocations(collectIds('locationId')),
    areIdsComparable,
    getCategoryName,
    getLocationPath,
  }
}
