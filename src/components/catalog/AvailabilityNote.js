// States which days the availability figures cover and when they were synced, with "Start an event".
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { MINUTE } from '../../../rules/time.js'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { useNow } from '../../hooks/useNow.js'
import { useConnection } from '../../hooks/useReplica.js'
import { formatDateTime } from '../../utils/dates.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'

const STALE_AFTER_MS = 2 * MINUTE

/** Renders nothing for today's figures while they are current. `itemId` and `backdropId` prefill the event. */
export default function AvailabilityNote({ itemId, backdropId }) {
  const navigation = useNavigation()
  const now = useNow()
  const { isCustom, label, eventTimes } = useAvailabilityWindow()
  // Null while the replica is current, so that an idle poll causes no render.
  const staleSyncTime = useConnection(({ isOnline, syncedAt }) =>
    isOnline && now - syncedAt < STALE_AFTER_MS ? null : syncedAt,
  )
  if (!isCustom && !staleSyncTime) return null

  const startEvent = () =>
    navigation.navigate('EventEditor', {
      ...eventTimes,
      ...(itemId && { itemId }),
      ...(backdropId && { backdropId }),
    })

  return (
    <Card style={styles.card}>
      <Stack fill gap={0} accessible>
        <AppText variant="smallStrong">{`Availability for ${isCustom ? label : 'today'}`}</AppText>
        <AppText variant="small" color={staleSyncTime ? 'caution' : 'muted'}>
          {staleSyncTime ? `As of ${formatDateTime(staleSyncTime)}` : 'Up to date'}
        </AppText>
      </Stack>
      {isCustom && (
        <ActionButton variant="link" small title="Start an event" onPress={startEvent} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
})
