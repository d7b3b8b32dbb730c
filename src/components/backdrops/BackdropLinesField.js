// Edits a backdrop's ordered lines. `value` is an array of `{ itemId, qty }`.
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useLayoutEffect, useRef } from 'react'
import { calculateRentalValue, joinLineItems, mergeLines } from '../../../rules/backdrops.js'
import { useIsInitialRender } from '../../hooks/useIsInitialRender.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useTable } from '../../hooks/useReplica.js'
import { openSheet } from '../../store/sheetStore.js'
import ItemPickerSheet from '../booking/ItemPickerSheet.js'
import ActionButton from '../common/ActionButton.js'
import FieldContainer from '../common/FieldContainer.js'
import RowGroup from '../common/RowGroup.js'
import BackdropLineEditor from './BackdropLineEditor.js'

// The remaining lines are outside the viewport, so they mount in a background render.
const INITIAL_LINE_COUNT = 4

export default function BackdropLinesField({ value, onChange, error }) {
  const items = useTable('items')
  const formatAmount = useMoneyFormatter()
  const renderedCount = useIsInitialRender() ? INITIAL_LINE_COUNT : Infinity
  const lines = value.filter(({ itemId }) => items.has(itemId))
  const rentalValue = formatAmount(calculateRentalValue(joinLineItems(lines, items)))

  // The ref keeps `updateLines` stable, so that an edit re-renders only the lines that it changes.
  const linesRef = useRef(lines)
  useLayoutEffect(() => {
    linesRef.current = lines
  })
  const updateLines = useCallback((getLines) => onChange(getLines(linesRef.current)), [onChange])

  async function addItems() {
    const addedLines = await openSheet(ItemPickerSheet, {
      submitVerb: 'Add',
      onSubmit: (selectedLines) => selectedLines,
    })
    if (addedLines) onChange(mergeLines([...lines, ...addedLines]))
  }

  const renderLine = ({ itemId, qty }, index) => (
    <BackdropLineEditor
      key={itemId}
      item={items.get(itemId)}
      qty={qty}
      index={index}
      isLast={index === lines.length - 1}
      onUpdateLines={updateLines}
    />
  )

  return (
    <FieldContainer
      label="Items"
      error={error}
      hint={lines.length > 0 && `Rental value ${rentalValue}`}
    >
      {lines.length > 0 && <RowGroup>{lines.slice(0, renderedCount).map(renderLine)}</RowGroup>}
      <ActionButton variant="outlined" icon={Plus} title="Add items" onPress={addItems} />
    </FieldContainer>
  )
}
