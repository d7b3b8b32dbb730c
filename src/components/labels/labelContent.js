// Builds the `{ code, title, subtitle }` of each label, in walking order.
import { encodeLabelCode } from '../../../rules/warehouse/labelCodes.js'
import {
  listLocationsInWalkingOrder,
  sortInWalkingOrder,
} from '../../../rules/warehouse/walkingOrder.js'
import { LOCATION_KIND_TITLES } from '../locations/locationKinds.js'

/** `tables` is `{ items, locations }`, and must contain every id. */
export function buildLabels({ itemIds, locationIds }, tables) {
  const selectedLocationIds = new Set(locationIds)
  const locationLabels = listLocationsInWalkingOrder(tables.locations)
    .filter(({ id }) => selectedLocationIds.has(id))
    .map(({ id, kind, path }) => ({
      code: encodeLabelCode('locations', id),
      title: path,
      subtitle: LOCATION_KIND_TITLES[kind],
    }))
  const itemRows = itemIds.map((itemId) => ({ itemId }))
  const itemLabels = sortInWalkingOrder(itemRows, tables).map((row) => ({
    code: encodeLabelCode('items', row.itemId),
    title: row.itemName,
    subtitle: row.locationPath,
  }))
  return [...locationLabels, ...itemLabels]
}
