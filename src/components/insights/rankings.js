// Converts the reports into RankingSection props.
import { formatCount, formatMoney, joinDetails } from '../../utils/text.js'

const formatValuedRows = (rows, currency, formatDetail) =>
  rows.map((row) => ({
    ...row,
    score: Number(row.value),
    value: row.value === null ? '' : formatMoney(row.value, currency),
    detail: joinDetails(formatDetail(row), row.value === null && 'no replacement cost'),
  }))

export const formatTopEarners = ({ topEarners, currency }) => ({
  title: 'Top earners',
  summary: 'What each item was billed for, before discounts.',
  emptyMessage: 'Items appear here once they are on a saved receipt.',
  color: 'accentFill',
  rows: topEarners.map((row) => ({
    ...row,
    score: Number(row.earned),
    value: formatMoney(row.earned, currency),
    detail: `${formatCount(row.qty, 'unit')} rented`,
  })),
})

export const formatBuyNext = ({ buyNext }) => ({
  title: 'What to buy next',
  summary: 'The items that run out most often.',
  emptyMessage: 'Nothing was fully booked or sub-hired in the last year.',
  color: 'positive',
  rows: buyNext.map((row) => {
    const eventCount = row.fullyBookedCount + row.subHireCount
    return {
      ...row,
      score: eventCount,
      value: formatCount(eventCount, 'event'),
      detail: joinDetails(
        `You own ${row.qtyOwned}`,
        row.fullyBookedCount > 0 && `fully booked ${row.fullyBookedCount}×`,
        row.subHireCount > 0 && `sub-hired ${row.subHireCount}×, up to ${row.maxSubHiredQty}`,
      ),
    }
  }),
})

export const formatIdleStock = ({ idleStock }, currency) => ({
  title: 'Idle for a year',
  summary: `${formatCount(idleStock.itemCount, 'item')} with no booking, worth ${formatMoney(idleStock.value, currency)} to replace.`,
  emptyMessage: 'Nothing has gone a whole year without a booking.',
  color: 'subtle',
  rows: formatValuedRows(idleStock.rows, currency, (row) => `You own ${row.qty}`),
})

export const formatLosses = ({ losses }, { currency, damageBilled }) => ({
  title: 'Losses',
  summary: `${formatMoney(losses.value, currency)} to replace. Damage receipts billed ${formatMoney(damageBilled, currency)}.`,
  emptyMessage: 'Nothing went missing or was written off in the last year.',
  color: 'danger',
  rows: formatValuedRows(losses.rows, currency, (row) => `${row.qty} missing or written off`),
})
