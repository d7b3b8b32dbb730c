// An editable list of charges. `noun` is "service" or "charge"; `onEdit` is ChargeSheet's.
import Plus from 'lucide-react-native/icons/plus'
import { lineTotal } from '../../../rules/money.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { openSheet } from '../../store/sheetStore.js'
import AdaptiveListRow from '../common/AdaptiveListRow.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import ChargeSheet from './ChargeSheet.js'

export default function ChargeList({ charges, noun, getSuggestions, onEdit, ...groupProps }) {
  const formatAmount = useMoneyFormatter()
  const addCharge = () =>
    openSheet(ChargeSheet, { title: `Add a ${noun}`, suggestions: getSuggestions?.(), onEdit })
  return (
    <RowGroup {...groupProps}>
      {charges.map((charge, index) => (
        <AdaptiveListRow
          key={index}
          title={charge.name}
          subtitle={`${charge.qty} × ${formatAmount(charge.unitPrice)}`}
          trailing={<AppText variant="strong">{formatAmount(lineTotal(charge))}</AppText>}
          onPress={() => openSheet(ChargeSheet, { title: `Edit ${noun}`, charge, onEdit })}
        />
      ))}
      <ListRow
        icon={Plus}
        color="accent"
        title={`Add a ${noun}`}
        hasChevron={false}
        onPress={addCharge}
      />
    </RowGroup>
  )
}
