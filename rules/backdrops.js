// A backdrop's lines, its rental value and the number of free sets.
import { subtotalOf } from './money.js'

/** Returns `[{ item, qty }]`. `items` is a Map by id; a line whose item was deleted is skipped. */
export const joinLineItems = (lines, items) =>
  lines
    .filter(({ itemId }) => items.has(itemId))
    .map(({ itemId, qty }) => ({ item: items.get(itemId), qty }))

/** `backdrops` is a Map by id. */
export const listBackdropsWithItem = (backdrops, itemId) =>
  [...backdrops.values()].filter(({ lines }) => lines.some((line) => line.itemId === itemId))

/** `itemLines` is the result of `joinLineItems`. */
export const calculateRentalValue = (itemLines) =>
  subtotalOf(itemLines.map(({ item, qty }) => ({ qty, unitPrice: item.rentalPrice })))

/** Sums the quantities of lines with the same `itemId`, keeping the order of first appearance. */
export function mergeLines(lines) {
  const quantities = new Map()
  for (const { itemId, qty } of lines) quantities.set(itemId, (quantities.get(itemId) ?? 0) + qty)
  return Array.from(quantities, ([itemId, qty]) => ({ itemId, qty }))
}

/** Returns how many whole sets are free. `lines` is a non-empty array of `{ qty, availableQty }`. */
export const countFreeSets = (lines) =>
  Math.min(...lines.map(({ qty, availableQty }) => Math.floor(availableQty / qty)))
