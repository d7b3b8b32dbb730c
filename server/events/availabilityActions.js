// Counts the available units of some items, or of the whole catalog, during a window.
import { available } from '../../rules/availability.js'
import { findStockItems, iterateItemBatches, requireStockItems } from '../catalog/itemQueries.js'
import { mapInSlices } from '../timeSlicing.js'
import { loadStock } from './stock.js'

function countAvailableUnits(call, items, window) {
  const stock = loadStock(call, items, window)
  return [...items.keys()].map((itemId) => ({
    itemId,
    available: available(stock, itemId, window),
  }))
}

/** Each batch is counted in its own transaction, so that a large catalog does not block writes. */
async function countWholeCatalog(call, window) {
  const batches = iterateItemBatches(call, { columns: 'id' })
  const rowsByBatch = await mapInSlices(batches, (batch) => {
    const itemIds = batch.map((item) => item.id)
    return call.db.read(() => countAvailableUnits(call, findStockItems(call, itemIds), window))
  })
  return rowsByBatch.flat()
}

export async function listAvailability(call) {
  const { from, to, itemIds } = call.query
  const window = { from: Date.parse(from), until: Date.parse(to) }
  const rows = itemIds
    ? call.db.read(() => countAvailableUnits(call, requireStockItems(call, itemIds), window))
    : await countWholeCatalog(call, window)
  return { rows, next: null }
}
