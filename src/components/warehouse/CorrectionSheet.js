// Edits a line's totals, because a numeric keypad has no minus key. Closes with the totals.
import { useState } from 'react'
import {
  addCountToLine,
  COUNT_FIELDS,
  getCountRange,
  getRemainingQty,
  setCountField,
} from '../../../rules/warehouse/tally.js'
import AppText from '../common/AppText.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import CounterRow from './CounterRow.js'
import { COUNT_FIELD_STYLES } from './countFields.js'
import LargeButton from './LargeButton.js'

export default function CorrectionSheet({ line, initialCount, onClose }) {
  const [count, setCount] = useState(initialCount)
  const remainingQty = getRemainingQty(line, count)

  function renderCounter(field) {
    const savedQty = line[field]
    const { min, max } = getCountRange(line, count, field)
    return (
      <CounterRow
        key={field}
        title={`${COUNT_FIELD_STYLES[field].title} in all`}
        itemName={line.itemName}
        value={savedQty + count[field]}
        min={savedQty + min}
        max={savedQty + max}
        onChange={(total) => setCount(setCountField(line, count, field, total - savedQty))}
      />
    )
  }

  return (
    <Sheet
      title="Correct the count"
      subtitle={line.itemName}
      isDirty={count !== initialCount}
      footer={
        <LargeButton
          title="Use these totals"
          onPress={() => onClose(addCountToLine(line, count))}
        />
      }
    >
      <Stack gap={6}>{COUNT_FIELDS.map(renderCounter)}</Stack>
      <AppText color="muted">
        {remainingQty > 0
          ? `${remainingQty} of ${line.qty} will count as still out.`
          : 'That accounts for everything that went out.'}
      </AppText>
    </Sheet>
  )
}
