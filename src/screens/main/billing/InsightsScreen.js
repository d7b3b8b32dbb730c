// The last year's billing, top earners, unmet demand, idle stock and losses.
import moment from 'moment'
import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { REPORT_MONTH_COUNT } from '../../../../rules/schemas/insights.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import PlaceholderCards from '../../../components/common/PlaceholderCards.js'
import QueryPlaceholder from '../../../components/common/QueryPlaceholder.js'
import Screen from '../../../components/common/Screen.js'
import BillingSummary from '../../../components/insights/BillingSummary.js'
import {
  formatBuyNext,
  formatIdleStock,
  formatLosses,
  formatTopEarners,
} from '../../../components/insights/rankings.js'
import RankingSection from '../../../components/insights/RankingSection.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useIsFontEnlarged } from '../../../hooks/useIsFontEnlarged.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { useNow } from '../../../hooks/useNow.js'
import { useTable } from '../../../hooks/useReplica.js'
import { useServerQuery } from '../../../hooks/useServerQuery.js'

// The device computes the boundaries, so months follow its time zone and daylight saving rules.
function getLocalMonthStarts(now) {
  const firstMonth = moment(now).subtract(REPORT_MONTH_COUNT - 1, 'months')
  return Array.from({ length: REPORT_MONTH_COUNT }, (_, index) =>
    firstMonth.clone().add(index, 'months').startOf('month').toISOString(),
  )
}

const formatStockRankings = (stockReport, workspaceReport) => [
  formatBuyNext(stockReport),
  formatLosses(stockReport, workspaceReport),
  formatIdleStock(stockReport, workspaceReport.currency),
]

function Reports({ billingReports, stockQuery }) {
  const { isTablet } = useLayout()
  const isFontEnlarged = useIsFontEnlarged()
  const cellStyle = isTablet && !isFontEnlarged ? styles.halfWidth : styles.fullWidth
  const [selectedCurrency, setSelectedCurrency] = useState(null)
  const [workspaceReport] = billingReports
  const report =
    billingReports.find(({ currency }) => currency === selectedCurrency) ?? workspaceReport
  // On a phone the stock rankings start below the viewport, so they are rendered at low priority.
  const stockReport = useDeferredValue(stockQuery.data)
  const rankings = [
    formatTopEarners(report),
    ...(stockReport ? formatStockRankings(stockReport, workspaceReport) : [null]),
  ]
  return (
    <>
      <BillingSummary
        report={report}
        currencies={billingReports.map(({ currency }) => currency)}
        onSelectCurrency={setSelectedCurrency}
      />
      <View style={styles.grid}>
        {rankings.map((ranking, index) => (
          <View key={index} style={cellStyle}>
            {ranking ? <RankingSection {...ranking} /> : <QueryPlaceholder query={stockQuery} />}
          </View>
        ))}
      </View>
    </>
  )
}

export default function InsightsScreen() {
  const monthStarts = getLocalMonthStarts(useNow()).join(',')
  const billingQuery = useServerQuery(`/insights/billing?monthStarts=${monthStarts}`, {
    version: useTable('receipts'),
  })
  // Requested second, so the chart at the top does not share the server with the slower report.
  const stockQuery = useServerQuery(billingQuery.data ? '/insights/stock' : null)
  return (
    <Screen title="Insights" subtitle="The last 12 months">
      <ErrorBanner source={billingQuery} />
      {!billingQuery.data && !billingQuery.error && <PlaceholderCards height={160} />}
      {billingQuery.data && (
        <Reports billingReports={billingQuery.data.currencies} stockQuery={stockQuery} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: GUTTER },
  fullWidth: { width: '100%' },
  halfWidth: { width: '49%' },
})
