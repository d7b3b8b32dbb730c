// Who changed what on an event, newest first.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '../../../components/common/ActionButton.js'
import AppText from '../../../components/common/AppText.js'
import Card from '../../../components/common/Card.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import PlaceholderCards from '../../../components/common/PlaceholderCards.js'
import Screen from '../../../components/common/Screen.js'
import VirtualList from '../../../components/common/VirtualList.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter.js'
import { useRecord } from '../../../hooks/useReplica.js'
import { useServerQuery } from '../../../hooks/useServerQuery.js'
import { formatDateTime } from '../../../utils/dates.js'
import { describeChange } from '../../../utils/eventHistory.js'
import { joinDetails } from '../../../utils/text.js'

export default function EventHistoryScreen({ route }) {
  const { eventId } = route.params
  const event = useRecord('events', eventId)
  const formatAmount = useMoneyFormatter()
  const [cursor, setCursor] = useState(0)
  const query = useServerQuery(event && `/events/${eventId}/history?after=${cursor}`, {
    version: event?.revision,
  })
  if (!event) return <NotFoundScreen recordName="event" />

  const renderEntry = ({ item: entry }) => (
    <Card style={styles.entry}>
      <AppText variant="smallStrong" color="muted">
        {joinDetails(entry.email ?? 'A former member', formatDateTime(entry.at))}
      </AppText>
      {entry.changes.map((change, index) => (
        <AppText key={index}>{describeChange(change, formatAmount)}</AppText>
      ))}
    </Card>
  )

  const pageButtons = (
    <View>
      {Boolean(query.data?.next) && (
        <ActionButton
          variant="link"
          title="Older changes"
          onPress={() => setCursor(query.data.next)}
        />
      )}
      {cursor !== 0 && (
        <ActionButton variant="link" title="Latest changes" onPress={() => setCursor(0)} />
      )}
    </View>
  )

  return (
    <Screen title="History" subtitle={event.name} contentWidth="form" scrollable={false}>
      <VirtualList
        key={cursor}
        tabIndex={0}
        data={query.data?.rows}
        renderItem={renderEntry}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          query.error ? <ErrorBanner source={query} /> : !query.data && <PlaceholderCards />
        }
        ListFooterComponent={pageButtons}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  entry: { gap: 4, marginBottom: 8 },
})
