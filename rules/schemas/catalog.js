// Items, categories, locations, synonyms and backdrops.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { LOCATION_KINDS } from '../locations.js'
import {
  amount,
  clearableText,
  filledListOf,
  id,
  listOf,
  oneOf,
  photoUrl,
  quantity,
  requiredText,
  wholeNumber,
} from './fields.js'

const name = requiredText('Enter a name.')

// Records that can be made offline carry an id from the device.
const deviceMadeId = z.uuid('Give a UUID.').optional()

export const ITEM_DEFAULTS = {
  description: '',
  categoryId: null,
  locationId: null,
  rentalPrice: '0.00',
  replacementCost: null,
  turnaroundHours: 0,
  photoUrls: [],
  tags: [],
}

export const itemFields = {
  name,
  description: clearableText(LIMITS.longText),
  categoryId: id.nullable(),
  locationId: id.nullable(),
  qtyOwned: quantity,
  rentalPrice: amount,
  replacementCost: amount.nullable(),
  turnaroundHours: wholeNumber(0, LIMITS.turnaroundHours)
    .nullable()
    .transform((hours) => hours ?? 0),
  photoUrls: listOf(photoUrl, LIMITS.photosPerItem),
  tags: listOf(requiredText('A tag can’t be empty.', LIMITS.tag), LIMITS.tagsPerItem),
}

export const itemChangesSchema = z.object(itemFields).partial()

export const newItemSchema = itemChangesSchema.extend({
  id: deviceMadeId,
  name,
  qtyOwned: quantity,
})

export const moveItemsSchema = z.object({
  itemIds: filledListOf(id, LIMITS.lines, 'Choose at least one item.'),
  locationId: id.nullable(),
})

export const renameSchema = z.object({ name })

export const newCategorySchema = z.object({ id: deviceMadeId, name })

export const newLocationSchema = z.object({
  id: deviceMadeId,
  name,
  kind: oneOf(LOCATION_KINDS),
  parentId: id.nullable().default(null),
})

export const synonymSchema = z.object({
  terms: listOf(requiredText('A word can’t be empty.', LIMITS.tag), LIMITS.synonymTerms).refine(
    (terms) => terms.length >= 2,
    'Enter at least two words that mean the same.',
  ),
})

export const BACKDROP_TYPES = ['arch', 'stage', 'themed', 'other']

const type = oneOf(BACKDROP_TYPES)

export const backdropChangesSchema = z
  .object({
    name,
    type,
    coverUrl: photoUrl.nullable(),
    notes: clearableText(LIMITS.longText),
    lines: listOf(z.object({ itemId: id, qty: quantity }), LIMITS.lines).refine(
      (lines) => new Set(lines.map((line) => line.itemId)).size === lines.length,
      'List each item once.',
    ),
  })
  .partial()

export const newBackdropSchema = backdropChangesSchema.extend({ name, type })
