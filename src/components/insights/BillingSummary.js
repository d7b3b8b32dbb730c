// One currency's totals and monthly chart, with chips to select another currency.
import { memo } from 'react'
import { formatMoney } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Banner from '../common/Banner.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import StatsCard from '../common/StatsCard.js'
import MonthlyBillingCard from './MonthlyBillingCard.js'

function BillingSummary({ report, currencies, onSelectCurrency }) {
  const stats = [
    { label: 'Billed', value: formatMoney(report.billed, report.currency) },
    { label: 'Tax', value: formatMoney(report.tax, report.currency) },
  ]
  return (
    <>
      {currencies.length > 1 && (
        <ChipRow>
          {currencies.map((currency) => (
            <Chip
              key={currency}
              role="radio"
              title={currency}
              isSelected={currency === report.currency}
              onPress={() => onSelectCurrency(currency)}
            />
          ))}
        </ChipRow>
      )}
      <StatsCard stats={stats} />
      {report.receiptCount === 0 ? (
        <Banner
          title="Nothing billed yet"
          message="Save a receipt from an event, and its month appears here."
        />
      ) : (
        <>
          <MonthlyBillingCard report={report} />
          <AppText variant="small" color="subtle">
            Billed is after discounts and before tax. Void and replaced receipts are left out.
          </AppText>
        </>
      )}
    </>
  )
}

export default memo(BillingSummary)
