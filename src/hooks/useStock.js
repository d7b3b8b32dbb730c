// The `stock` argument for rules/availability.js, memoized across all screens.
import { createStock } from '../../rules/availability.js'
import { useNow } from './useNow.js'
import { useTable, useWorkspace } from './useReplica.js'

const stockCache = new WeakMap()

function getCachedStock(events, items, reuseStock, now) {
  const cached = stockCache.get(events)
  if (cached?.items === items && cached.reuseStock === reuseStock && cached.now === now) {
    return cached
  }
  const stock = createStock({ items, events: events.values(), reuseStock, now })
  stockCache.set(events, stock)
  return stock
}

export const useStock = () =>
  getCachedStock(useTable('events'), useTable('items'), useWorkspace().reuseStock, useNow())
