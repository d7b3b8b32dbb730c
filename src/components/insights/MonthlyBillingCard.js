// The monthly chart, with the exact figures of the selected month.
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { createMoment } from '../../utils/dates.js'
import { formatCount, formatMoney } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import IconButton from '../common/IconButton.js'
import Stack from '../common/Stack.js'
import MonthlyChart, { SERIES_COLORS } from './MonthlyChart.js'

function LegendEntry({ color, label, value }) {
  const palette = usePalette()
  return (
    <Stack row gap={6} accessible>
      <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
      <AppText variant="small" color="muted">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </Stack>
  )
}

export default function MonthlyBillingCard({ report: { months, currency } }) {
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1)
  const { startAt, billed, tax, receiptCount } = months[selectedIndex]
  return (
    <Card>
      <Stack row gap={8}>
        <Stack fill gap={0} aria-live="polite">
          <AppText variant="section">{createMoment(startAt).format('MMMM YYYY')}</AppText>
          <AppText variant="small" color="muted">
            {formatCount(receiptCount, 'receipt')}
          </AppText>
        </Stack>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={selectedIndex === months.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Stack>
      <Stack row wrap gap={GUTTER}>
        <LegendEntry
          color={SERIES_COLORS.billed}
          label="Billed"
          value={formatMoney(billed, currency)}
        />
        <LegendEntry color={SERIES_COLORS.tax} label="Tax" value={formatMoney(tax, currency)} />
      </Stack>
      <MonthlyChart
        months={months}
        label="Billed and tax by month"
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
})
