// The verified fixes for one shortage.
import { useMemo } from 'react'
import {
  findEarlyReturnFixes,
  findQuantityFixes,
  findSubstituteFixes,
  getShortQuantity,
} from '../../rules/events/fixOptions.js'
import { canLowerLines, lineForItem } from '../../rules/events/lines.js'
import { getHeadNoun, rankSimilarItems } from '../../rules/events/similarItems.js'
import { uncountedQty } from '../../rules/holds.js'
import { useItemSearch } from './useItemSearch.js'
import { useStock } from './useStock.js'

const MAX_SUBSTITUTES = 2

/**
 * `event` is the proposed event. It equals `savedEvent` when the short line is already saved.
 * `selectedFixes` are the unsaved fixes for other shortages, whose substitutes are not offered again.
 */
export function useFixOptions({ event, savedEvent, shortage, selectedFixes }) {
  const stock = useStock()
  const searchResults = useItemSearch(getHeadNoun(shortage.itemName))

  return useMemo(() => {
    const item = stock.items.get(shortage.itemId)
    const savedLine = savedEvent && lineForItem(savedEvent, shortage.itemId)
    const options = {
      ...findQuantityFixes(event, savedEvent, shortage),
      canSubHire: !savedLine || uncountedQty(savedLine) === savedLine.qty,
      substituteFixes: [],
      earlyReturnFixes: [],
    }
    if (!item) return options

    // A saved line is short only at its peak, whichever counting the workspace uses.
    const reuseStock = stock.reuseStock || event === savedEvent
    options.earlyReturnFixes = findEarlyReturnFixes({ ...stock, reuseStock }, event, shortage)

    if (canLowerLines(event) || shortage.available >= (savedLine?.qty ?? 0)) {
      const candidates = rankSimilarItems({
        item,
        minQty: getShortQuantity(shortage),
        nounMatches: searchResults.map((result) => result.item),
        items: stock.items,
      }).filter((candidate) => !selectedFixes?.some((fix) => fix.substituteId === candidate.id))
      options.substituteFixes = findSubstituteFixes(
        stock,
        event,
        shortage,
        candidates,
        MAX_SUBSTITUTES,
      )
    }
    return options
  }, [stock, searchResults, event, savedEvent, shortage, selectedFixes])
}
