// Records how many units of an item have been pulled for an event.
import { notFound } from '../../rules/refusal.js'
import { setPulledQty } from '../../rules/warehouse/pullList.js'
import { findStockItems } from '../catalog/itemQueries.js'
import { eventAction } from '../events/actions.js'

export const recordPull = eventAction((event, pull, call) => {
  // findStockItems includes deleted items, whose pulled units must still be put back.
  if (!findStockItems(call, [pull.itemId]).has(pull.itemId)) throw notFound('item')
  return setPulledQty(event, pull)
})
