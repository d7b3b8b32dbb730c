// The discount, tax and deposit of a draft. A damage receipt has no deposit.
import { StyleSheet, View } from 'react-native'
import FieldRow from '../common/FieldRow.js'
import TextField from '../common/TextField.js'
import { useInputStyle } from '../common/useInputStyle.js'
import { ADJUSTMENT_FIELDS } from './adjustmentFields.js'

function CompactTextField(props) {
  const inputStyle = useInputStyle(props.error)
  return <TextField style={{ ...inputStyle, paddingHorizontal: 10 }} {...props} />
}

export default function AdjustmentInputs({ draft }) {
  const hasDeposit = draft.content.kind !== 'damage'
  const fields = ADJUSTMENT_FIELDS.filter(({ name }) => hasDeposit || name !== 'deposit')
  return (
    <FieldRow>
      {fields.map(({ name, ...inputProps }) => (
        <View key={name} style={name === 'taxPct' ? styles.percentField : styles.amountField}>
          <CompactTextField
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

// At 360 points wide, these fit a four-decimal percentage between two six-digit amounts.
const styles = StyleSheet.create({
  amountField: { flex: 5 },
  percentField: { flex: 4 },
})
