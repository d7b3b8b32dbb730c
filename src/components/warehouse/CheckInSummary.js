// The unit totals of a check-in, under a confirmation once the event is fully checked in.
import { COUNT_FIELDS } from '../../../rules/warehouse/tally.js'
import Banner from '../common/Banner.js'
import Stack from '../common/Stack.js'
import StatsCard from '../common/StatsCard.js'
import { COUNT_FIELD_STYLES } from './countFields.js'

export default function CheckInSummary({ totals, isReturned }) {
  const stats = COUNT_FIELDS.map((field) => ({
    label: COUNT_FIELD_STYLES[field].title,
    value: totals[field],
    color: totals[field] > 0 ? COUNT_FIELD_STYLES[field].color : 'subtle',
  }))
  return (
    <Stack gap={8}>
      {isReturned && (
        <Banner color="positive" title="Event returned" message="Every unit is accounted for." />
      )}
      <StatsCard stats={stats} />
    </Stack>
  )
}
