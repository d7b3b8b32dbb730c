// Adding, changing, moving and deleting items.
import { findDeletionBlockers } from '../../rules/items.js'
import { Refusal } from '../../rules/refusal.js'
import { ITEM_DEFAULTS } from '../../rules/schemas/catalog.js'
import { FOREVER } from '../../rules/time.js'
import { removeItemFromBackdrops } from '../backdrops/queries.js'
import { newId } from '../db/newId.js'
import { listHoldingEvents } from '../events/holdQueries.js'
import { requirePhotos } from '../photos/queries.js'
import { leaveTombstone } from '../sync/queries.js'
import { categories } from './categoryQueries.js'
import { items, markItemDeleted, saveItem } from './itemQueries.js'
import { locations } from './locationQueries.js'

export function changeItem(call, item, changes) {
  const changed = { ...item, ...changes }
  if (changes.locationId) locations.find(call, changes.locationId)
  requirePhotos(call, changes.photoUrls)
  const category = changed.categoryId ? categories.find(call, changed.categoryId) : undefined
  return saveItem(call, changed, category?.name)
}

export const createItem = (call, { id, ...fields }) =>
  changeItem(call, { ...ITEM_DEFAULTS, id: newId(call, 'items', id) }, fields)

export function moveItems(call) {
  const { itemIds, locationId } = call.body
  const rows = itemIds.map((id) => changeItem(call, items.find(call, id), { locationId }))
  return { rows, next: null }
}

export function deleteItem(call, item) {
  const holdingEvents = listHoldingEvents(call, [item.id], {
    from: 0,
    until: FOREVER,
    checkedInAfter: call.now,
  })
  const events = findDeletionBlockers(holdingEvents, item.id).map(({ id, name, status }) => ({
    id,
    name,
    status,
  }))
  if (events.length > 0) {
    const message = `${item.name} can’t be deleted while ${events[0].name} has units of it.`
    throw new Refusal('in_use', message, { events })
  }
  removeItemFromBackdrops(call, item.id)
  markItemDeleted(call, item.id)
  return leaveTombstone(call, 'items', item.id)
}
