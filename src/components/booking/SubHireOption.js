// The sub-hire fix, with an optional supplier name.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { getShortQuantity } from '../../../rules/events/fixOptions.js'
import { lineForItem } from '../../../rules/events/lines.js'
import { LIMITS } from '../../../rules/limits.js'
import { useLayout } from '../../hooks/useLayout.js'
import ActionButton from '../common/ActionButton.js'
import Stack from '../common/Stack.js'
import TextField from '../common/TextField.js'

const getSupplier = (event, itemId) => (event && lineForItem(event, itemId)?.supplier) ?? ''

export default function SubHireOption({ conflict, shortage, disabled, onSelectFixes }) {
  const { hasLargeText } = useLayout()
  const { itemId } = shortage
  const [supplier, setSupplier] = useState(
    getSupplier(conflict.event, itemId) || getSupplier(conflict.savedEvent, itemId),
  )
  const qty = getShortQuantity(shortage)
  const selectSubHire = () => onSelectFixes([{ type: 'subHire', itemId, qty, supplier }])
  return (
    <Stack style={[styles.container, !hasLargeText && styles.row]}>
      <TextField
        fill={!hasLargeText}
        label="Or hire from a supplier"
        placeholder="Supplier’s name"
        autoCapitalize="words"
        maxLength={LIMITS.name}
        value={supplier}
        onChange={setSupplier}
      />
      <ActionButton
        variant="outlined"
        title={`Sub-hire ${qty}`}
        disabled={disabled}
        onPress={selectSubHire}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
})
