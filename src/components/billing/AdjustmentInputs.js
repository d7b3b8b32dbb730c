// The discount, tax and deposit of a draft. A damage receipt has no deposit.
import FieldRow from '../common/FieldRow.js'
import TextField from '../common/TextField.js'
import { ADJUSTMENT_FIELDS } from './adjustmentFields.js'

export default function AdjustmentInputs({ draft }) {
  const hasDeposit = draft.content.kind !== 'damage'
  const fields = ADJUSTMENT_FIELDS.filter(({ name }) => hasDeposit || name !== 'deposit')
  return (
    <FieldRow>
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
    </FieldRow>
  )
}
