// A stacked bar chart of the amount billed and the tax for each month.
import { Pressable, StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import { createMoment } from '../../utils/dates.js'
import AppText from '../common/AppText.js'
import { formatTick, getAxisTicks } from './chartScale.js'

const CHART_HEIGHT = 200
const PLOT_HEIGHT = 164
const MONTH_AXIS_HEIGHT = 26
const VALUE_AXIS_WIDTH = 40
const LABEL_HEIGHT = 16

export const SERIES_COLORS = { billed: 'accentFill', tax: 'tentative' }

// The axes have a fixed size, so their labels do not scale. The card repeats the figures as text.
function AxisLabel({ color = 'subtle', style, ...props }) {
  return (
    <AppText
      variant="smallStrong"
      color={color}
      allowFontScaling={false}
      style={[styles.label, style]}
      {...props}
    />
  )
}

function GridLine({ tick, height }) {
  const palette = usePalette()
  const bottom = MONTH_AXIS_HEIGHT + height
  return (
    <>
      <AxisLabel align="right" style={[styles.tickLabel, { bottom: bottom - LABEL_HEIGHT / 2 }]}>
        {formatTick(tick)}
      </AxisLabel>
      <View style={[styles.gridLine, { bottom, backgroundColor: palette.separator }]} />
    </>
  )
}

function MonthColumn({ month, isSelected, getHeight, onPress }) {
  const palette = usePalette()
  const { isTablet } = useLayout()
  const monthName = createMoment(month.startAt).format('MMM')
  const getBarStyle = (series) => [
    styles.bar,
    { height: getHeight(Number(month[series])), backgroundColor: palette[SERIES_COLORS[series]] },
  ]
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: palette.raised }]}
    >
      <View testID="tax-bar" style={[getBarStyle('tax'), styles.upperBar]} />
      <View testID="billed-bar" style={getBarStyle('billed')} />
      <AxisLabel color={isSelected ? 'foreground' : 'subtle'} style={styles.monthLabel}>
        {isTablet ? monthName : monthName[0]}
      </AxisLabel>
    </Pressable>
  )
}

/** Tapping a column is a shortcut. The parent's month buttons are the accessible control. */
export default function MonthlyChart({ months, label, selectedIndex, onSelect }) {
  const ticks = getAxisTicks(
    Math.max(...months.map(({ billed, tax }) => Number(billed) + Number(tax))),
  )
  const getHeight = (value) => (value / ticks.at(-1)) * PLOT_HEIGHT
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {ticks.map((tick) => (
        <GridLine key={tick} tick={tick} height={getHeight(tick)} />
      ))}
      {months.map((month, index) => (
        <MonthColumn
          key={month.startAt}
          month={month}
          isSelected={index === selectedIndex}
          getHeight={getHeight}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', paddingLeft: VALUE_AXIS_WIDTH },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  tickLabel: { position: 'absolute', left: 0, width: VALUE_AXIS_WIDTH - 6 },
  monthLabel: { marginVertical: (MONTH_AXIS_HEIGHT - LABEL_HEIGHT) / 2 },
  gridLine: { position: 'absolute', left: VALUE_AXIS_WIDTH, right: 0, height: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: 8 },
  bar: { width: '62%', maxWidth: 36, borderRadius: 2.5 },
  upperBar: { marginBottom: 1.5 },
})
