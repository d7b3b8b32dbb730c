// The menus that correct a preview. Each resolves after `onSelect` has run.
import { IMPORT_FIELDS } from '../../../rules/imports/fields.js'
import { NO_HEADER } from '../../../rules/imports/layout.js'
import { formatCount } from '../../utils/text.js'
import { showMenu } from '../common/dialogs.js'

export const IGNORED_FIELD_TITLE = 'Don’t import'

export const getColumnTitle = ({ header, letter }) => header || `Column ${letter}`

export const formatHeaderRow = (rowNumber) =>
  rowNumber === NO_HEADER ? 'None' : `Row ${rowNumber}`

/** `options` are `{ value, title, subtitle? }`. */
const showOptions = (menuTitle, options, selectedValue, onSelect) =>
  showMenu(
    menuTitle,
    options.map(({ value, title, subtitle }) => ({
      title,
      subtitle,
      isSelected: value === selectedValue,
      onPress: () => value !== selectedValue && onSelect(value),
    })),
  )

export function showFieldMenu(column, selectedField, onSelect) {
  const options = Object.entries(IMPORT_FIELDS).map(([value, { title, hint }]) => ({
    value,
    title,
    subtitle: hint,
  }))
  const allOptions = [{ value: null, title: IGNORED_FIELD_TITLE }, ...options]
  return showOptions(`What is “${getColumnTitle(column)}”?`, allOptions, selectedField, onSelect)
}

export function showSheetMenu({ sheets, sheetIndex }, onSelect) {
  const options = sheets.map(({ name, rowCount }, index) => ({
    value: index,
    title: name,
    subtitle: formatCount(rowCount, 'row'),
  }))
  return showOptions('Which sheet has your items?', options, sheetIndex, onSelect)
}

export function showHeaderRowMenu({ topRows, headerRowNumber }, onSelect) {
  const rows = [{ rowNumber: NO_HEADER, text: 'The first row is already an item' }, ...topRows]
  const options = rows.map(({ rowNumber, text }) => ({
    value: rowNumber,
    title: formatHeaderRow(rowNumber),
    subtitle: text,
  }))
  return showOptions('Which row has the column names?', options, headerRowNumber, onSelect)
}

export function showDecimalMarkMenu({ decimalMark }, onSelect) {
  const options = [
    { value: '.', title: '1,200.50', subtitle: 'A point comes before the decimals' },
    { value: ',', title: '1.200,50', subtitle: 'A comma comes before the decimals' },
  ]
  return showOptions('How does this file write numbers?', options, decimalMark, onSelect)
}
