// A form field that shows the selected currency as one row and opens CurrencySheet.
import { CURRENCY_NAMES } from '../../../rules/currencies.js'
import { openSheet } from '../../store/sheetStore.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import CurrencySheet from './CurrencySheet.js'

export default function CurrencyField({ value, onChange }) {
  const openPicker = () =>
    openSheet(CurrencySheet, { selectedCode: value, onSelect: (code) => onChange(code) })
  return (
    <RowGroup>
      <ListRow title="Currency" value={CURRENCY_NAMES[value]} onPress={openPicker} />
    </RowGroup>
  )
}
