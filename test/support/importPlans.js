// Plans imports from rows of text, without a server.
import { randomUUID } from 'node:crypto'
import { resolveLayout } from '../../rules/imports/layout.js'
import { createRowParser } from '../../rules/imports/parseRows.js'
import { planImport } from '../../rules/imports/planImport.js'

export const EMPTY_CATALOG = { items: [], categories: [], locations: [] }

/** Each of `lines` is a row, with its cells separated by "|". */
export function planLines(lines, catalog = EMPTY_CATALOG, options = {}) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }))
  const layout = resolveLayout(rows, options)
  return planImport(
    layout.dataRows.map(createRowParser(layout, options.decimalMark)),
    catalog,
    randomUUID,
  )
}

export function buildCatalog(lines) {
  const { rows, newCategories, newLocations } = planLines(lines)
  const items = rows.flatMap((row) => row.item ?? [])
  return { items, categories: newCategories, locations: newLocations }
}

export const listStatuses = (plan) => plan.rows.map((row) => row.status)
export const listValues = (plan, field) => plan.rows.map((row) => row.item?.[field])
