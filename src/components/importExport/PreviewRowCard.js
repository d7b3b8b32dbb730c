// What the import will do with one row, and why it is flagged or left out.
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet } from 'react-native'
import { IMPORT_FIELDS } from '../../../rules/imports/fields.js'
import { isRetired } from '../../../rules/items.js'
import { formatTruncatedList } from '../../../rules/text.js'
import { RADIUS } from '../../constants/sizes.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { usePalette } from '../../hooks/usePalette.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import CheckboxRow from './CheckboxRow.js'
import { ROW_STATUSES } from './importText.js'
import NoteLine from './NoteLine.js'

const AMOUNT_FIELDS = ['rentalPrice', 'replacementCost']
const MAX_LISTED_ROWS = 8

const PROBLEM_ICONS = {
  flagged: { icon: TriangleAlert, iconColor: 'caution' },
  leftOut: { icon: CircleMinus, iconColor: 'danger' },
}

function describeChange({ field, from, to }, formatMoney) {
  const formatValue = AMOUNT_FIELDS.includes(field) ? formatMoney : String
  return `${IMPORT_FIELDS[field].title}: ${from ? formatValue(from) : 'none'} → ${formatValue(to)}`
}

function describeMerge(rowNumbers) {
  const rowList = formatTruncatedList(rowNumbers, MAX_LISTED_ROWS)
  return `Same ID as ${rowNumbers.length > 1 ? 'rows' : 'row'} ${rowList}, so they are one item.`
}

const describeItem = (item, formatMoney) =>
  joinDetails(
    isRetired(item) ? 'Retired' : `${item.qtyOwned} owned`,
    formatMoney(item.rentalPrice),
    item.category,
    item.location,
  )

export default function PreviewRowCard({ row, status, isConfirmed, onToggleQuantity }) {
  const palette = usePalette()
  const formatMoney = useMoneyFormatter()
  const isLeftOut = status === 'leftOut'
  const problemIcon = PROBLEM_ICONS[isLeftOut ? 'leftOut' : 'flagged']
  const quantityTitle = `Change quantity from ${row.qtyOwned} to ${row.newQuantity}`
  return (
    <Card style={styles.card}>
      <Stack gap={3}>
        <Stack row style={styles.statusLine}>
          <Tag {...ROW_STATUSES[status]} />
          <AppText variant="label" color="subtle">
            Row {row.rowNumber}
          </AppText>
        </Stack>
        <AppText variant="strong" color={isLeftOut ? 'muted' : 'foreground'}>
          {row.name}
        </AppText>
        {!isLeftOut && (
          <AppText variant="small" color="muted">
            {describeItem(row, formatMoney)}
          </AppText>
        )}
      </Stack>
      {row.changes?.map((change) => (
        <NoteLine key={change.field} icon={Pencil} text={describeChange(change, formatMoney)} />
      ))}
      {row.mergedRowNumbers && <NoteLine icon={Merge} text={describeMerge(row.mergedRowNumbers)} />}
      {row.problems.map((problem) => (
        <NoteLine key={problem} color="foreground" text={problem} {...problemIcon} />
      ))}
      {row.newQuantity !== undefined && (
        <CheckboxRow
          title={quantityTitle}
          label={`${row.name}: ${quantityTitle}`}
          subtitle={row.newQuantity === 0 && 'This retires the item.'}
          isChecked={isConfirmed}
          onPress={onToggleQuantity}
          style={[styles.checkbox, { backgroundColor: palette.raised }]}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: 8 },
  statusLine: { justifyContent: 'space-between' },
  checkbox: { borderRadius: RADIUS.field },
})
