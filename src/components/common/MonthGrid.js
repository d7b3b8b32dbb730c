// A month calendar. Days are local midnights in epoch ms.
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import moment from 'moment'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { BORDER_WIDTH, MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { useNow } from '../../hooks/useNow.js'
import { usePalette } from '../../hooks/usePalette.js'
import { getStartOfDay } from '../../utils/dates.js'
import AppText from './AppText.js'
import Card from './Card.js'
import IconButton from './IconButton.js'
import Stack from './Stack.js'
import Touchable from './Touchable.js'

// Weeks start on Monday, so that Saturday and Sunday are adjacent.
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']

// The height of a day with a marker, at the largest text that it allows.
const MAX_WEEK_HEIGHT = 55

/** Returns rows of 7 days, with null for a cell outside `month`. */
function buildWeeks(month) {
  const firstDay = moment(month).startOf('month')
  const leadingCellCount = firstDay.isoWeekday() - 1
  const dayCount = firstDay.daysInMonth()
  const weekCount = Math.ceil((leadingCellCount + dayCount) / 7)
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((_, weekdayIndex) => {
      const dayOffset = weekIndex * 7 + weekdayIndex - leadingCellCount
      return dayOffset >= 0 && dayOffset < dayCount ? getStartOfDay(firstDay, dayOffset) : null
    }),
  )
}

/**
 * `month` is any time in the month and `selectedRange` is `{ firstDay, lastDay }`.
 * `getDayMarker(day)` may return `{ text, color, label }`, where `label` is for screen readers.
 */
export default function MonthGrid({
  month,
  onMonthChange,
  selectedRange,
  onSelectDay,
  getDayMarker,
}) {
  const palette = usePalette()
  const today = getStartOfDay(useNow())
  const { fontScale } = useWindowDimensions()
  const weekStyle = { minHeight: Math.min(MIN_TOUCH_SIZE * fontScale, MAX_WEEK_HEIGHT) }
  const changeMonth = (monthOffset) =>
    onMonthChange(moment(month).startOf('month').add(monthOffset, 'months').valueOf())

  function renderDay(day, weekdayIndex) {
    if (!day) return <View key={weekdayIndex} style={styles.day} />
    const marker = getDayMarker?.(day)
    const isSelected = day >= selectedRange?.firstDay && day <= selectedRange?.lastDay
    const labelParts = [moment(day).format('dddd D MMMM'), marker?.label, isSelected && 'chosen']
    const unselectedColor = day < today ? 'subtle' : 'foreground'
    return (
      <Touchable
        key={weekdayIndex}
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onSelectDay(day)}
        style={[
          styles.day,
          getDayMarker && styles.markableDay,
          day === today && { borderColor: palette.accentFill },
          isSelected && { backgroundColor: palette.accentFill },
        ]}
      >
        <AppText
          variant="strong"
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {moment(day).date()}
        </AppText>
        {marker && (
          <AppText
            variant="label"
            color={isSelected ? 'onAccent' : marker.color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.marker}
          >
            {marker.text}
          </AppText>
        )}
      </Touchable>
    )
  }

  return (
    <Card style={styles.card}>
      <Stack row gap={0}>
        <AppText variant="section" role="heading" aria-level={2} style={styles.monthTitle}>
          {moment(month).format('MMMM YYYY')}
        </AppText>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next month"
          onPress={() => changeMonth(1)}
        />
      </Stack>
      <Stack row gap={0} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="label"
            color="subtle"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {weekday}
          </AppText>
        ))}
      </Stack>
      {buildWeeks(month).map((week, weekIndex) => (
        <Stack key={weekIndex} row gap={1} style={weekStyle}>
          {week.map(renderDay)}
        </Stack>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 3, paddingTop: 4, paddingBottom: 8 },
  monthTitle: { flex: 1, paddingLeft: 10 },
  weekday: { flex: 1, paddingBottom: 4 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  // Aligned to the top, so that a day's number stays in line whether or not it has a marker.
  markableDay: { justifyContent: 'flex-start', paddingVertical: 3.5 },
  marker: { lineHeight: 13 },
})
