// Decides what one row does to the catalog.
import { LIMITS } from '../limits.js'
import { ITEM_DEFAULTS } from '../schemas/catalog.js'
import {
  cleanLine,
  cleanText,
  formatTags,
  getCodeKey,
  getTextKey,
  parseTags,
  quoteCell,
  truncateText,
} from './cellText.js'

const SHORTENED_NAME_PROBLEM = `The name is shortened to ${LIMITS.name} characters, and kept whole in the description.`

/** Returns `description`, preceded by the full name when the row's name was shortened. */
function buildDescription(row, description, problems) {
  const { fullName } = row.values
  const isShortened = fullName !== row.name
  if (isShortened) problems.push(SHORTENED_NAME_PROBLEM)
  const needsFullName = isShortened && !description.includes(fullName)
  const text = needsFullName ? `${fullName}\n${description}`.trim() : description
  if (text.length > LIMITS.longText) {
    problems.push(`The description is shortened to ${LIMITS.longText} characters.`)
  }
  return truncateText(text, LIMITS.longText)
}

/** `fields` are the row's values as item fields. Returns `{ status, item, problems }`. */
export function planNewItem(row, fields, { generateId, hasPrices }) {
  const problems = []
  if (fields.qtyOwned === undefined) problems.push('It has no quantity, so it starts at 1.')
  if (fields.rentalPrice === undefined && hasPrices) {
    problems.push('It has no price, so it starts at 0.')
  }
  const item = {
    id: generateId(),
    name: fields.name,
    description: buildDescription(row, fields.description ?? '', problems),
    categoryId: fields.categoryId ?? ITEM_DEFAULTS.categoryId,
    locationId: fields.locationId ?? ITEM_DEFAULTS.locationId,
    qtyOwned: fields.qtyOwned ?? 1,
    rentalPrice: fields.rentalPrice ?? ITEM_DEFAULTS.rentalPrice,
    replacementCost: fields.replacementCost ?? ITEM_DEFAULTS.replacementCost,
    turnaroundHours: fields.turnaroundHours ?? ITEM_DEFAULTS.turnaroundHours,
    tags: fields.tags ?? ITEM_DEFAULTS.tags,
    sourceId: fields.sourceId ?? null,
  }
  return { status: 'new', item, problems }
}

/** Returns, by field, a function that removes the differences that a spreadsheet cannot carry. */
export const createNormalizers = ({ getCategoryName, getLocationKey }) => ({
  name: cleanLine,
  description: cleanText,
  categoryId: (id) => getTextKey(getCategoryName(id)),
  locationId: getLocationKey,
  rentalPrice: String,
  replacementCost: String,
  turnaroundHours: String,
  tags: (tags) => formatTags(parseTags(cleanLine(formatTags(tags)))),
  sourceId: getCodeKey,
})

/**
 * Returns `{ status, item, previousItem, changedFields, newQuantity?, problems }`. `item` keeps its
 * quantity, because `newQuantity` applies only when the user confirms it.
 */
export function planItemUpdate(row, fields, previousItem, { normalizers, matchesLevels }) {
  const problems = []
  const isRenamed = getTextKey(fields.name) !== getTextKey(previousItem.name)
  if (isRenamed) {
    problems.push(`Its ID belongs to ${quoteCell(previousItem.name)}, which it renames.`)
  }
  const description = fields.description ?? (isRenamed ? previousItem.description : undefined)
  // A blank or missing aisle, shelf or bin cell must not move the item.
  const { locationPath, locationLevels } = row.values
  const isSameLocation = !locationPath && matchesLevels(previousItem.locationId, locationLevels)
  const nextFields = {
    ...fields,
    locationId: isSameLocation ? undefined : fields.locationId,
    // Only a row with a Festoon id changes the letter case of a name.
    name: isRenamed || fields.id ? fields.name : undefined,
    description:
      description === undefined ? undefined : buildDescription(row, description, problems),
  }

  const item = { ...previousItem }
  const changedFields = []
  for (const [field, normalizeValue] of Object.entries(normalizers)) {
    const value = nextFields[field]
    if (value === undefined || value === item[field]) continue
    if (normalizeValue(value) === normalizeValue(item[field])) continue
    item[field] = value
    changedFields.push(field)
  }
  const status = changedFields.length > 0 ? 'updated' : 'unchanged'
  const newQuantity = fields.qtyOwned === item.qtyOwned ? undefined : fields.qtyOwned
  return { status, item, previousItem, changedFields, newQuantity, problems }
}
