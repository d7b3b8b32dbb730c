// Lists the backdrops for an event. Selecting one deploys it.
import Theater from 'lucide-react-native/icons/theater'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { byName } from '../../../rules/names.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useLatestRecord, useReplica, useTable } from '../../hooks/useReplica.js'
import { formatCount } from '../../utils/text.js'
import BookingSheet from '../booking/BookingSheet.js'
import { submitDeployment } from '../booking/submitBooking.js'
import EmptyView from '../common/EmptyView.js'
import ListRow from '../common/ListRow.js'
import VirtualList from '../common/VirtualList.js'
import BackdropCover from './BackdropCover.js'
import BackdropFitTag from './BackdropFitTag.js'

export default function BackdropPickerSheet({ event: initialEvent, onClose }) {
  const event = useLatestRecord('events', initialEvent)
  const replica = useReplica()
  const action = useAsyncAction()
  const backdrops = useTable('backdrops')
  const deployableBackdrops = useMemo(
    () => [...backdrops.values()].filter((backdrop) => backdrop.lines.length > 0).sort(byName),
    [backdrops],
  )

  const deployBackdrop = (backdrop) =>
    action.runAction(async (sendRequest) => {
      if (await submitDeployment(replica, sendRequest, event.id, backdrop)) onClose()
    })

  const renderBackdrop = ({ item: backdrop }) => (
    <ListRow
      title={backdrop.name}
      subtitle={formatCount(backdrop.lines.length, 'item')}
      leading={<BackdropCover backdrop={backdrop} size={72} />}
      disabled={action.isPending}
      onPress={() => deployBackdrop(backdrop)}
      style={styles.row}
    >
      <BackdropFitTag backdrop={backdrop} event={event} />
    </ListRow>
  )

  return (
    <BookingSheet
      action={action}
      title="Deploy a backdrop"
      subtitle={event.name}
      scrollable={false}
    >
      <VirtualList
        data={deployableBackdrops}
        extraData={action.isPending}
        keyExtractor={(backdrop) => backdrop.id}
        renderItem={renderBackdrop}
        ListEmptyComponent={
          <EmptyView
            icon={Theater}
            title="No backdrops yet"
            message="Group items into a set on the Backdrops tab, then deploy it here in one tap."
          />
        }
      />
    </BookingSheet>
  )
}

const styles = StyleSheet.create({ row: { paddingHorizontal: FORM_PADDING, paddingVertical: 8 } })
