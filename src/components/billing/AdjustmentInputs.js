// The discount, tax and deposit of a draft. A damage receipt has no deposit.
import { StyleSheet, View } from 'react-native'
import FieldRow from '../common/FieldRow.js'
import TextField from '../common/TextField.js'
import { ADJUSTMENT_FIELDS } from './adjustmentFields.js'

export default function AdjustmentInputs({ draft }) {
  const hasDeposit = draft.content.kind !== 'damage'
  const fields = ADJUSTMENT_FIELDS.filter(({ name }) => hasDeposit || name !== 'deposit')
  return (
    <FieldRow>
      {fields.map(({ name, ...inputProps }) => (
        <View key={name} style={name === 'taxPct' ? styles.percentField : styles.amountField}>
          <TextField
            value={draft.texts[name]}
            error={draft.errors[name]}
            onChange={(text) => draft.setText(name, text)}
            {...inputProps}
          />
        </View>
      ))}
    </FieldRow>
  )
}

const styles = StyleSheet.create({
  amountField: { flex: 3 },
  percentField: { flex: 2 },
})
