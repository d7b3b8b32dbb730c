// A backdrop's details, as a screen or as the detail pane of the Backdrops tab.
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet } from 'react-native'
import { calculateRentalValue } from '../../../rules/backdrops.js'
import { GUTTER } from '../../constants/sizes.js'
import { useBackdropLines } from '../../hooks/useBackdropLines.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useRecord, useReplica } from '../../hooks/useReplica.js'
import { openSheet } from '../../store/sheetStore.js'
import EventPickerSheet from '../booking/EventPickerSheet.js'
import { submitDeployment } from '../booking/submitBooking.js'
import ActionBar from '../common/ActionBar.js'
import ActionButton from '../common/ActionButton.js'
import GroupHeading from '../common/GroupHeading.js'
import IconButton from '../common/IconButton.js'
import NotFoundScreen from '../common/NotFoundScreen.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import { useCoverContentWidth } from '../common/useCoverContentWidth.js'
import VirtualList from '../common/VirtualList.js'
import BackdropFitTag from './BackdropFitTag.js'
import BackdropLineRow from './BackdropLineRow.js'
import BackdropSummary from './BackdropSummary.js'

const getLineKey = ({ item }) => item.id
const renderLine = ({ item: line }) => <BackdropLineRow line={line} />

export default function BackdropView({ backdropId }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const formatAmount = useMoneyFormatter()
  const backdrop = useRecord('backdrops', backdropId)
  const lines = useBackdropLines(backdrop)
  const contentWidth = useCoverContentWidth()
  if (!backdrop) return <NotFoundScreen recordName="backdrop" />

  const openEditor = () => navigation.navigate('BackdropEditor', { backdropId })

  const openEventPicker = () =>
    openSheet(EventPickerSheet, {
      title: 'Deploy to event',
      subtitle: backdrop.name,
      renderAvailability: (event) => <BackdropFitTag backdrop={backdrop} event={event} />,
      onSelect: (event, sendRequest) => submitDeployment(replica, sendRequest, event.id, backdrop),
      onCreateEvent: (times) => navigation.navigate('EventEditor', { ...times, backdropId }),
    })

  const footer = (
    <ActionBar label="Rental value" amount={formatAmount(calculateRentalValue(lines))}>
      {lines.length > 0 ? (
        <ActionButton fill title="Deploy to event" onPress={openEventPicker} />
      ) : (
        <ActionButton fill title="Add items" onPress={openEditor} />
      )}
    </ActionBar>
  )

  const listHeader = (
    <Stack gap={GUTTER}>
      <BackdropSummary backdrop={backdrop} lines={lines} />
      {lines.length > 0 && <GroupHeading style={styles.heading}>In this set</GroupHeading>}
    </Stack>
  )

  return (
    <Screen
      title="Backdrop"
      contentWidth={contentWidth}
      scrollable={false}
      headerActions={<IconButton icon={Pencil} label="Edit backdrop" onPress={openEditor} />}
      footer={footer}
    >
      <VirtualList
        data={lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.content}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
  heading: { paddingHorizontal: 4, paddingBottom: 8 },
})
