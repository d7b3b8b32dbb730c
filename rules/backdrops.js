// A backdrop's lines joined to their items, and its rental value.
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
