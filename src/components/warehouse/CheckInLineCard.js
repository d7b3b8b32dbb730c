// One line of a check-in: its counters, what is already saved, and the damage options.
import { memo } from 'react'
import { uncountedQty } from '../../../rules/holds.js'
import {
  addCountToLine,
  COUNT_FIELDS,
  EMPTY_COUNT,
  getCountRange,
  getRemainingQty,
  setCountField,
} from '../../../rules/warehouse/tally.js'
import { useLayout } from '../../hooks/useLayout.js'
import Banner from '../common/Banner.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import CheckInLineHeader from './CheckInLineHeader.js'
import CounterRow from './CounterRow.js'
import { COUNT_FIELD_STYLES } from './countFields.js'
import DamageOptions from './DamageOptions.js'
import SavedCountRow from './SavedCountRow.js'

function CheckInLineCard({ line, count, onChangeCount }) {
  const { isTablet } = useLayout()
  const excessQty = -getRemainingQty(line, count)
  const isFullySaved = uncountedQty(line) === 0 && COUNT_FIELDS.every((field) => count[field] === 0)
  const onChange = (changes) => onChangeCount(line, changes)
  const lineProps = { line, count, onChange }

  const renderCounter = (field) => (
    <CounterRow
      key={field}
      title={COUNT_FIELD_STYLES[field].title}
      color={count[field] === 0 ? 'muted' : COUNT_FIELD_STYLES[field].color}
      itemName={line.itemName}
      isColumn={isTablet}
      value={count[field]}
      onChange={(value) => onChange(setCountField(line, count, field, value))}
      {...getCountRange(line, count, field)}
    />
  )

  return (
    <Card>
      <CheckInLineHeader {...lineProps} />
      {COUNT_FIELDS.some((field) => line[field] > 0) && <SavedCountRow {...lineProps} />}
      {excessQty > 0 && (
        <Banner
          color="danger"
          title={`${excessQty} too many`}
          message="Some of these have been checked in since you counted them."
          buttonProps={{
            title: 'Recount',
            label: `Recount ${line.itemName}`,
            onPress: () => onChange(EMPTY_COUNT),
          }}
        />
      )}
      {/* The key stops a recycled list cell from keeping another line's focused input. */}
      {!isFullySaved && (
        <Stack key={line.id} row={isTablet} gap={6}>
          {COUNT_FIELDS.map(renderCounter)}
        </Stack>
      )}
      {addCountToLine(line, count).damagedQty > 0 && <DamageOptions {...lineProps} />}
    </Card>
  )
}

export default memo(CheckInLineCard)
