// One event in the agenda.
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { BORDER_WIDTH } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { formatDateTimeRange } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import ListRow from '../common/ListRow.js'
import DateBadge from './DateBadge.js'
import EventTags from './EventTags.js'

function AgendaRow({ event, isSelected, onSelect }) {
  const palette = usePalette()
  return (
    <Card noPadding style={[styles.card, isSelected && { borderColor: palette.accentFill }]}>
      <ListRow
        title={event.name}
        subtitle={formatDateTimeRange(event.startAt, event.endAt)}
        leading={<DateBadge time={event.startAt} />}
        hasChevron={false}
        aria-current={isSelected}
        onPress={() => onSelect(event.id)}
        style={styles.row}
      >
        <AppText variant="small" color="muted" numberOfLines={1}>
          {joinDetails(event.clientName, event.venue)}
        </AppText>
        <EventTags event={event} />
      </ListRow>
    </Card>
  )
}

export default memo(AgendaRow)

const styles = StyleSheet.create({
  card: { marginBottom: 8, borderWidth: BORDER_WIDTH, borderColor: 'transparent' },
  row: { paddingHorizontal: 10 },
})
