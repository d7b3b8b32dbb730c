// The virtualized list of an event's lines, grouped by backdrop.
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { groupLinesByBackdrop } from '../../../rules/events/lineGroups.js'
import { canLowerLines } from '../../../rules/events/lines.js'
import { GAP, GUTTER, MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import GroupHeading from '../common/GroupHeading.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'
import SyncRefreshControl from '../sync/SyncRefreshControl.js'
import EventLineRow from './EventLineRow.js'

function buildRows(lines) {
  const groups = groupLinesByBackdrop(lines)
  const hasBackdrops = groups.some((group) => group.backdropId)
  return groups.flatMap((group) => {
    const lineRows = group.entries.map((entry) => ({
      type: 'line',
      key: `${group.backdropId}/${entry.line.id}`,
      ...entry,
    }))
    return hasBackdrops
      ? [{ type: 'header', key: String(group.backdropId), group }, ...lineRows]
      : lineRows
  })
}

export default function EventLineList({ event, header, footer, onRemoveBackdrop }) {
  const rows = useMemo(() => buildRows(event.reservations), [event.reservations])

  const renderGroupHeader = (group) => (
    <Stack row style={styles.groupHeader}>
      <GroupHeading level={3} style={styles.groupTitle}>
        {group.name ?? 'Other items'}
      </GroupHeading>
      {group.backdropId && canLowerLines(event) && (
        <ActionButton
          variant="link"
          small
          title="Remove"
          label={`Remove ${group.name}`}
          onPress={() => onRemoveBackdrop(group)}
        />
      )}
    </Stack>
  )

  const renderRow = ({ item: row }) =>
    row.type === 'header' ? (
      renderGroupHeader(row.group)
    ) : (
      <EventLineRow event={event} line={row.line} qty={row.qty} />
    )

  return (
    <VirtualList
      data={rows}
      extraData={event}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        <Card>
          <AppText color="muted">Nothing is reserved yet.</AppText>
        </Card>
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 32 },
  header: { paddingTop: 4, paddingBottom: GAP },
  footer: { paddingTop: GAP },
  groupHeader: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  groupTitle: { flex: 1 },
})
