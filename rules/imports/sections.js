// Finds the categories that a sheet states once for a run of rows, and not on each row.
//
// A section is `{ rowNumber, title }` and lasts until the next one. Its source is:
//   heading     a row with a single cell, in a sheet without a category column
//   firstRow    a category cell followed by blank ones, which is also how merged cells are read
//   sheetName   the sheet's name, in a workbook with several sheets
import { cleanLine } from './cellText.js'

const DEFAULT_SHEET_NAME = /^sheet ?\d*$/i

const isUppercase = (text) => text === text.toUpperCase() && text !== text.toLowerCase()

// Trailing blank cells are already removed, so a single filled cell is the last one.
const hasSingleCell = ({ cells }) => cells.findIndex((cell) => cell !== '') === cells.length - 1

function findHeadingSections({ titleRows, dataRows }, nameIndex) {
  const hasLowercaseNames = dataRows.some(({ cells }) => /\p{Ll}/u.test(cells[nameIndex] ?? ''))
  function toSection({ rowNumber, cells }) {
    const text = cleanLine(cells.at(-1))
    const isEmphasized = text.endsWith(':') || (hasLowercaseNames && isUppercase(text))
    return { rowNumber, title: text.replace(/ ?:$/, ''), isEmphasized }
  }

  // The first heading may be above the column names.
  const rows = [...titleRows.slice(-1), ...dataRows]
  const candidates = rows
    .filter(
      (row, index) => hasSingleCell(row) && rows[index + 1] && !hasSingleCell(rows[index + 1]),
    )
    .map(toSection)
    .filter(({ title }) => /\p{L}/u.test(title))
  const isBelowHeader = ({ rowNumber }) => rowNumber >= dataRows[0].rowNumber
  const emphasizedCandidates = candidates.filter((section) => section.isEmphasized)
  if (emphasizedCandidates.some(isBelowHeader)) return emphasizedCandidates
  return candidates.some(isBelowHeader) ? candidates : []
}

function findFirstRowSections(dataRows, categoryIndex) {
  const sectionsByTitle = new Map()
  for (const { rowNumber, cells } of dataRows) {
    const title = cleanLine(cells[categoryIndex])
    // A sheet that repeats a category states it per row, so its blank cells mean "none".
    if (sectionsByTitle.has(title)) return []
    if (title) sectionsByTitle.set(title, { rowNumber, title })
  }
  const sections = [...sectionsByTitle.values()]
  const startsAtFirstRow = sections[0]?.rowNumber === dataRows[0].rowNumber
  return startsAtFirstRow && sections.length < dataRows.length ? sections : []
}

function findSections(layout, sheetName) {
  const { columns, dataRows } = layout
  const fields = columns.map((column) => column.field)
  if (dataRows.length === 0 || fields.includes('itemId')) return { sections: [] }
  if (fields.includes('category')) {
    const sections = findFirstRowSections(dataRows, fields.indexOf('category'))
    return { source: 'firstRow', sections }
  }
  const headings = findHeadingSections(layout, fields.indexOf('name'))
  if (headings.length < 2 && sheetName && !DEFAULT_SHEET_NAME.test(sheetName)) {
    return { source: 'sheetName', sections: [{ rowNumber: 0, title: sheetName }] }
  }
  return { source: 'heading', sections: headings }
}

/**
 * Returns `{ source, sections, isApplied }`, or null for a sheet without sections. A row with only
 * a name may be an item, so `shouldApply` defaults to true only for several emphasized headings.
 */
export function resolveGrouping(layout, { sheetName, shouldApply }) {
  const { source, sections } = findSections(layout, cleanLine(sheetName))
  if (sections.length === 0) return null
  const areHeadingsCertain =
    sections.length > 1 && sections.every((section) => section.isEmphasized)
  return { source, sections, isApplied: shouldApply ?? areHeadingsCertain }
}

/** Returns a Map from row number to `{ title, isHeading }`. It is empty unless `grouping` is applied. */
export function indexSectionsByRow({ grouping, dataRows }) {
  const sectionsByRowNumber = new Map()
  if (!grouping?.isApplied) return sectionsByRowNumber
  const { source, sections } = grouping
  let sectionIndex = -1
  for (const { rowNumber } of dataRows) {
    if (sections[sectionIndex + 1]?.rowNumber <= rowNumber) sectionIndex += 1
    const section = sections[sectionIndex]
    if (!section) continue
    const isHeading = source === 'heading' && section.rowNumber === rowNumber
    sectionsByRowNumber.set(rowNumber, { title: section.title, isHeading })
  }
  return sectionsByRowNumber
}
