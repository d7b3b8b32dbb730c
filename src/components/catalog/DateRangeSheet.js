// Selects one day or a range of days. The press that completes the selection also applies it.
import moment from 'moment'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { useNow } from '../../hooks/useNow.js'
import { setDayRange } from '../../store/dayRangeStore.js'
import { formatDay } from '../../utils/dates.js'
import ActionButton from '../common/ActionButton.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import MonthGrid from '../common/MonthGrid.js'
import RowGroup from '../common/RowGroup.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import SwitchRow from '../common/SwitchRow.js'

const MONTH_CHIP_COUNT = 24

function MonthChips({ selectedMonth, onSelectMonth }) {
  const now = useNow()
  const months = Array.from({ length: MONTH_CHIP_COUNT }, (_, monthOffset) =>
    moment(now).startOf('month').add(monthOffset, 'months'),
  )
  return (
    <ChipRow gutter={FORM_PADDING}>
      {months.map((month) => (
        <Chip
          key={month.valueOf()}
          role="button"
          title={month.format(month.isSame(now, 'year') ? 'MMM' : 'MMM YYYY')}
          label={month.format('[Show] MMM YYYY')}
          isSelected={month.isSame(selectedMonth, 'month')}
          onPress={() => onSelectMonth(month.valueOf())}
        />
      ))}
    </ChipRow>
  )
}

function getInstruction(isRangeMode, anchorDay) {
  if (!isRangeMode) return 'Tap a day to see what is free.'
  return anchorDay ? `From ${formatDay(anchorDay)}. Now tap the last day.` : 'Tap the first day.'
}

export default function DateRangeSheet({ onClose }) {
  const { dayRange, isCustom } = useAvailabilityWindow()
  const [month, setMonth] = useState(dayRange.firstDay)
  const [isRangeMode, setIsRangeMode] = useState(dayRange.firstDay !== dayRange.lastDay)
  const [anchorDay, setAnchorDay] = useState(null)
  const anchorRange = anchorDay && { firstDay: anchorDay, lastDay: anchorDay }

  function applyRange(nextRange) {
    setDayRange(nextRange)
    onClose()
  }

  function handleSelectDay(day) {
    if (!isRangeMode) applyRange({ firstDay: day, lastDay: day })
    else if (!anchorDay) setAnchorDay(day)
    else applyRange({ firstDay: Math.min(anchorDay, day), lastDay: Math.max(anchorDay, day) })
  }

  function handleRangeModeChange(isEnabled) {
    setIsRangeMode(isEnabled)
    setAnchorDay(null)
  }

  const footer = isCustom && (
    <ActionButton variant="outlined" title="Back to today" onPress={() => applyRange(null)} />
  )
  return (
    <Sheet title="Check a date" subtitle={getInstruction(isRangeMode, anchorDay)} footer={footer}>
      <Stack gap={8}>
        <MonthChips selectedMonth={month} onSelectMonth={setMonth} />
        <View style={styles.calendar}>
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            selectedRange={anchorRange ?? (isCustom ? dayRange : undefined)}
            onSelectDay={handleSelectDay}
          />
        </View>
        <RowGroup>
          <SwitchRow title="Several days" value={isRangeMode} onChange={handleRangeModeChange} />
        </RowGroup>
      </Stack>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the month buttons do not move between presses.
  calendar: { minHeight: 354 },
})
