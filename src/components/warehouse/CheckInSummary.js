// The unit totals of a check-in.
import { COUNT_FIELDS } from '../../../rules/warehouse/tally.js'
import StatsCard from '../common/StatsCard.js'
import { COUNT_FIELD_STYLES } from './countFields.js'

export default function CheckInSummary({ totals }) {
  const stats = COUNT_FIELDS.map((field) => ({
    label: COUNT_FIELD_STYLES[field].title,
    value: totals[field],
    color: totals[field] > 0 ? COUNT_FIELD_STYLES[field].color : 'subtle',
  }))
  return <StatsCard stats={stats} />
}
