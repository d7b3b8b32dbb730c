// The geometry of common label sheets, in points, and the placement of labels on them.
import { INCH, MM, PAPER_SIZES } from '../paperSizes.js'

const defineTemplate = (paper, unit, { width, height, columnGap, ...details }) => ({
  ...details,
  paper,
  labelWidth: width * unit,
  labelHeight: height * unit,
  columnGap: columnGap * unit,
  labelsPerSheet: details.columnCount * details.rowCount,
})

// prettier-ignore
const LETTER_TEMPLATES = [
  { name: 'Avery 5160', size: '2⅝ × 1 in', columnCount: 3, rowCount: 10, width: 2.625, height: 1, columnGap: 0.125 },
  { name: 'Avery 5163', size: '4 × 2 in', columnCount: 2, rowCount: 5, width: 4, height: 2, columnGap: 0.1875 },
  { name: 'Avery 5164', size: '4 × 3⅓ in', columnCount: 2, rowCount: 3, width: 4, height: 10 / 3, columnGap: 0.1875 },
]

// prettier-ignore
const A4_TEMPLATES = [
  { name: 'Avery L7160', size: '63.5 × 38.1 mm', columnCount: 3, rowCount: 7, width: 63.5, height: 38.1, columnGap: 2.54 },
  { name: 'Avery L7163', size: '99.1 × 38.1 mm', columnCount: 2, rowCount: 7, width: 99.1, height: 38.1, columnGap: 2.5 },
  { name: 'Avery L7165', size: '99.1 × 67.7 mm', columnCount: 2, rowCount: 4, width: 99.1, height: 67.7, columnGap: 2.5 },
]

export const LABEL_TEMPLATES = [
  ...LETTER_TEMPLATES.map((template) => defineTemplate(PAPER_SIZES.letter, INCH, template)),
  ...A4_TEMPLATES.map((template) => defineTemplate(PAPER_SIZES.a4, MM, template)),
]

/** Returns the `{ left, top }` of a zero-based slot. Every template is centered on its paper. */
export function getSlotOrigin(template, slotIndex) {
  const { paper, columnCount, rowCount, labelWidth, labelHeight, columnGap } = template
  const columnPitch = labelWidth + columnGap
  const leftMargin = (paper.width - columnCount * columnPitch + columnGap) / 2
  const topMargin = (paper.height - rowCount * labelHeight) / 2
  return {
    left: leftMargin + (slotIndex % columnCount) * columnPitch,
    top: topMargin + Math.floor(slotIndex / columnCount) * labelHeight,
  }
}

/** Returns one array of slots per sheet. The slots before the one-based `startPosition` are null. */
export function paginateLabels(labels, { template, startPosition, copyCount }) {
  const slots = [
    ...Array(startPosition - 1).fill(null),
    ...labels.flatMap((label) => Array(copyCount).fill(label)),
  ]
  const sheets = []
  for (let index = 0; index < slots.length; index += template.labelsPerSheet) {
    sheets.push(slots.slice(index, index + template.labelsPerSheet))
  }
  return sheets
}
