// One short item: its quantities, the competing events and the fixes that would work.
import { StyleSheet } from 'react-native'
import { getShortQuantity, getSubHiredQuantity } from '../../../rules/events/fixOptions.js'
import { isLive, isOverdue } from '../../../rules/holds.js'
import { EVENT_STATUS_DISPLAY } from '../../constants/eventStatuses.js'
import { formatDateTime, formatDayRange } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import FixOptionList from './FixOptionList.js'

function describeCompetingEvent(event, now) {
  if (!isLive(event)) return 'Missing, in repair or being cleaned'
  if (isOverdue(event, now)) return `Overdue since ${formatDateTime(event.returnDueAt)}`
  const dates = formatDayRange(event.startAt, event.returnDueAt)
  return joinDetails(EVENT_STATUS_DISPLAY[event.status].title, dates)
}

export default function ShortageCard({ conflict, shortage, ...fixOptionProps }) {
  const { stock, event } = conflict
  const item = stock.items.get(shortage.itemId)
  const subHiredQty = getSubHiredQuantity(event, shortage.itemId)
  const quantities = joinDetails(
    `${shortage.requested} needed`,
    subHiredQty > 0 && `${subHiredQty} sub-hired`,
    `${Math.max(0, shortage.available - subHiredQty)} available`,
    item && `${item.qtyOwned} owned`,
  )
  return (
    <Stack gap={8} role="group" aria-label={shortage.itemName}>
      <ListRow
        title={shortage.itemName}
        subtitle={quantities}
        leading={<Photo url={item?.photoUrls[0]} size={56} />}
        style={styles.itemRow}
      >
        <Tag color="danger" title={`${getShortQuantity(shortage)} short`} />
      </ListRow>
      {shortage.events.map((competingEvent) => (
        <Stack key={competingEvent.id} row accessible>
          <Stack fill gap={0}>
            <AppText variant="smallStrong" numberOfLines={2}>
              {competingEvent.name}
            </AppText>
            <AppText variant="small" color="muted">
              {describeCompetingEvent(competingEvent, stock.now)}
            </AppText>
          </Stack>
          <AppText variant="smallStrong">holds {competingEvent.qty}</AppText>
        </Stack>
      ))}
      <FixOptionList conflict={conflict} shortage={shortage} {...fixOptionProps} />
    </Stack>
  )
}

const styles = StyleSheet.create({ itemRow: { paddingHorizontal: 0, paddingVertical: 4 } })
