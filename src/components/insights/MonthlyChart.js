// A stacked bar chart of the amount billed and the tax for each month.
import moment from 'moment'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Svg, { G, Line, Rect, Text } from 'react-native-svg'
import { FONT_FAMILIES } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { formatTick, getAxisTicks } from './chartScale.js'

const CHART_HEIGHT = 200
const PLOT_TOP = 10
const PLOT_BOTTOM = 174
const AXIS_WIDTH = 34
const SEGMENT_GAP = 1.5
const MAX_BAR_WIDTH = 36
const MIN_COLUMN_WIDTH_FOR_NAMES = 32

export const SERIES_COLORS = { billed: 'accentFill', tax: 'tentative' }

function MonthColumn({ month, x, width, isSelected, getHeight }) {
  const palette = usePalette()
  const barWidth = Math.min(MAX_BAR_WIDTH, width * 0.62)
  const barProps = { x: x + (width - barWidth) / 2, width: barWidth, rx: 2.5 }
  const billedHeight = getHeight(Number(month.billed))
  const taxHeight = getHeight(Number(month.tax))
  const billedTop = PLOT_BOTTOM - billedHeight
  const monthName = moment(month.startAt).format('MMM')
  return (
    <G>
      {isSelected && (
        <Rect x={x} width={width} height={CHART_HEIGHT} rx={8} fill={palette.raised} />
      )}
      <Rect
        {...barProps}
        y={billedTop}
        height={billedHeight}
        fill={palette[SERIES_COLORS.billed]}
      />
      <Rect
        {...barProps}
        y={billedTop - SEGMENT_GAP - taxHeight}
        height={taxHeight}
        fill={palette[SERIES_COLORS.tax]}
      />
      <Text
        x={x + width / 2}
        y={CHART_HEIGHT - 9}
        textAnchor="middle"
        fill={isSelected ? palette.foreground : palette.subtle}
      >
        {width < MIN_COLUMN_WIDTH_FOR_NAMES ? monthName[0] : monthName}
      </Text>
    </G>
  )
}

/** Tapping a column is a shortcut. The parent's month buttons are the accessible control. */
export default function MonthlyChart({ months, label, selectedIndex, onSelect }) {
  const palette = usePalette()
  const [chartWidth, setChartWidth] = useState(0)
  const ticks = getAxisTicks(
    Math.max(...months.map(({ billed, tax }) => Number(billed) + Number(tax))),
  )
  const getHeight = (value) => (value / ticks.at(-1)) * (PLOT_BOTTOM - PLOT_TOP)
  const columnWidth = Math.max(0, chartWidth - AXIS_WIDTH) / months.length

  function renderGridLine(tick) {
    const y = PLOT_BOTTOM - getHeight(tick)
    return (
      <G key={tick}>
        <Line x1={AXIS_WIDTH} x2={chartWidth} y1={y} y2={y} stroke={palette.separator} />
        <Text x={AXIS_WIDTH - 6} y={y + 4} textAnchor="end" fill={palette.subtle}>
          {formatTick(tick)}
        </Text>
      </G>
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
    >
      <Svg width={chartWidth} height={CHART_HEIGHT}>
        <G fontFamily={FONT_FAMILIES.semiBold} fontSize={11}>
          {ticks.map(renderGridLine)}
          {months.map((month, index) => (
            <MonthColumn
              key={month.startAt}
              month={month}
              x={AXIS_WIDTH + index * columnWidth}
              width={columnWidth}
              isSelected={index === selectedIndex}
              getHeight={getHeight}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.touchArea}>
        {months.map((month, index) => (
          <Pressable
            key={month.startAt}
            accessible={false}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    flexDirection: 'row',
  },
  column: { flex: 1 },
})
