// The discount, tax and deposit of a draft. A damage receipt has no deposit.
import { StyleSheet } from 'react-native'
import Stack from '../common/Stack.js'
import TextField from '../common/TextField.js'
import { ADJUSTMENT_FIELDS } from './adjustmentFields.js'

export default function AdjustmentInputs({ draft }) {
  const hasDeposit = draft.content.kind !== 'damage'
  const fields = ADJUSTMENT_FIELDS.filter(({ name }) => hasDeposit || name !== 'deposit')
  return (
    <Stack row gap={8} style={styles.row}>
      {fields.map(({ name, ...inputProps }) => (
        <TextField
          key={name}
          fill
          value={draft.texts[name]}
          error={draft.errors[name]}
          onChange={(text) => draft.setText(name, text)}
          {...inputProps}
        />
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } })
