// Groups an event's lines by the backdrop that contributed them.
import { looseQty } from './lines.js'

/**
 * Returns `[{ backdropId, name, entries: [{ line, qty }] }]`. A line shared by several backdrops
 * appears in each. Units added without a backdrop form the last group, whose `backdropId` is null.
 */
export function groupLinesByBackdrop(lines) {
  const groupsById = new Map()
  const looseEntries = []
  for (const line of lines) {
    for (const { backdropId, name, qty } of line.shares) {
      if (!groupsById.has(backdropId)) groupsById.set(backdropId, { backdropId, name, entries: [] })
      groupsById.get(backdropId).entries.push({ line, qty })
    }
    if (looseQty(line) > 0) looseEntries.push({ line, qty: looseQty(line) })
  }
  const groups = [...groupsById.values()]
  if (looseEntries.length > 0) groups.push({ backdropId: null, name: null, entries: looseEntries })
  return groups
}
