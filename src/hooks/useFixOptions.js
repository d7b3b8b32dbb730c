// The verified fixes for one shortage.
import { useMemo } from 'react'
import { findFixOptions, getShortQuantity } from '../../rules/events/fixOptions.js'
import { getHeadNoun, rankSimilarItems } from '../../rules/events/similarItems.js'
import { useItemSearch } from './useItemSearch.js'

// Used until the search index is ready.
const NO_CANDIDATES = { similarItems: [], categoryItems: [] }

/** `conflict` comes from rules/events/conflicts.js, and `shortage` is one of its `shortages`. */
export function useFixOptions(conflict, shortage) {
  const searchResults = useItemSearch(getHeadNoun(shortage.itemName))
  return useMemo(() => {
    if (!searchResults) return findFixOptions({ ...conflict, shortage }, NO_CANDIDATES)
    const { items } = conflict.stock
    const candidates = rankSimilarItems({
      itemId: shortage.itemId,
      minQty: getShortQuantity(shortage),
      nounMatchIds: searchResults.map((result) => result.item.id),
      items,
    })
    return findFixOptions({ ...conflict, shortage }, candidates)
  }, [conflict, shortage, searchResults])
}
