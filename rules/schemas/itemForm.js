// The Item editor's form values, and the schema that parses them into the API's item fields.
import { z } from 'zod'
import { isRetired } from '../items.js'
import { LIMITS } from '../limits.js'
import { nameKey } from '../names.js'
import { ITEM_DEFAULTS, itemFields } from './catalog.js'
import { listOf, wholeNumber } from './fields.js'
import { typedAmount, typedWholeNumber } from './typed.js'

/** Trims `tags`, and removes blank tags and case-insensitive duplicates. */
export function normalizeTags(tags) {
  const trimmedTags = tags.map((tag) => tag.trim()).filter(Boolean)
  const tagKeys = trimmedTags.map(nameKey)
  return trimmedTags.filter((_, index) => tagKeys.indexOf(tagKeys[index]) === index)
}

const itemFormSchema = z.object({
  ...itemFields,
  qtyOwned: typedWholeNumber(itemFields.qtyOwned),
  rentalPrice: typedAmount(ITEM_DEFAULTS.rentalPrice),
  replacementCost: typedAmount(ITEM_DEFAULTS.replacementCost),
  turnaroundHours: typedWholeNumber(itemFields.turnaroundHours, ITEM_DEFAULTS.turnaroundHours),
  // An element may be a local photo name, which is replaced with a URL when the request is sent.
  photoUrls: listOf(z.string(), LIMITS.photosPerItem),
  // The issue is reported on the list, because the form has no field for a single tag.
  tags: z.array(z.string()).transform((tags, context) => {
    const { data, error } = itemFields.tags.safeParse(normalizeTags(tags))
    if (error) context.addIssue({ code: 'custom', message: error.issues[0].message })
    return data
  }),
})

// A retired item may keep its quantity of 0, which is unchanged and therefore not sent.
const retiredItemFormSchema = itemFormSchema.extend({ qtyOwned: typedWholeNumber(wholeNumber(0)) })

export const getItemFormSchema = (item) =>
  isRetired(item) ? retiredItemFormSchema : itemFormSchema

export const NEW_ITEM_FIELDS = { ...ITEM_DEFAULTS, name: '', qtyOwned: 1 }

/** The last element of `tags` is the text of the tag that is being typed. */
export const toItemFormValues = (item) => ({
  name: item.name,
  description: item.description,
  categoryId: item.categoryId,
  locationId: item.locationId,
  qtyOwned: String(item.qtyOwned),
  rentalPrice: item.rentalPrice === ITEM_DEFAULTS.rentalPrice ? '' : item.rentalPrice,
  replacementCost: item.replacementCost ?? '',
  turnaroundHours: item.turnaroundHours === 0 ? '' : String(item.turnaroundHours),
  photoUrls: item.photoUrls,
  tags: [...item.tags, ''],
})
