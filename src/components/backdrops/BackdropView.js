// A backdrop's details, as a screen or as the detail pane of the Backdrops tab.
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet } from 'react-native'
import { calculateRentalValue } from '../../../rules/backdrops.js'
import { lineTotal } from '../../../rules/money.js'
import { BACKDROP_TYPE_TITLES } from '../../constants/backdropTypes.js'
import { COVER_PHOTO_HEIGHTS, RADIUS } from '../../constants/sizes.js'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { useBackdropLines } from '../../hooks/useBackdropLines.js'
import { useLayout } from '../../hooks/useLayout.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useRecord, useReplica } from '../../hooks/useReplica.js'
import { openSheet } from '../../store/sheetStore.js'
import EventPickerSheet from '../booking/EventPickerSheet.js'
import { submitDeployment } from '../booking/submitBooking.js'
import AvailabilityNote from '../catalog/AvailabilityNote.js'
import ActionBar from '../common/ActionBar.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import IconButton from '../common/IconButton.js'
import ListRow from '../common/ListRow.js'
import NotFoundScreen from '../common/NotFoundScreen.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import StatsCard from '../common/StatsCard.js'
import Tag from '../common/Tag.js'
import BackdropCover from './BackdropCover.js'
import BackdropFitTag from './BackdropFitTag.js'

function buildStats(lines, isCustomWindow) {
  const setCounts = lines.map(({ availableQty, qty }) => Math.floor(availableQty / qty))
  const freeSetCount = lines.length > 0 ? Math.min(...setCounts) : 0
  return [
    { label: 'Items', value: lines.length },
    { label: 'Pieces', value: lines.reduce((sum, { qty }) => sum + qty, 0) },
    {
      label: isCustomWindow ? 'Sets free' : 'Sets free today',
      value: freeSetCount,
      color: freeSetCount > 0 ? 'positive' : 'danger',
    },
  ]
}

export default function BackdropView({ backdropId }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const coverHeight = COVER_PHOTO_HEIGHTS[useLayout().isTablet ? 'tablet' : 'phone']
  const formatAmount = useMoneyFormatter()
  const backdrop = useRecord('backdrops', backdropId)
  const lines = useBackdropLines(backdrop)
  const { isCustom } = useAvailabilityWindow()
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

  const renderLine = ({ item, qty, availableQty, shortQty }) => (
    <ListRow
      key={item.id}
      title={item.name}
      subtitle={`${qty} × ${formatAmount(item.rentalPrice)}`}
      leading={<Photo url={item.photoUrls[0]} size={52} />}
      trailing={
        <AppText variant="strong">
          {formatAmount(lineTotal({ qty, unitPrice: item.rentalPrice }))}
        </AppText>
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {shortQty > 0 && <Tag color="danger" title={`${availableQty} free, ${shortQty} short`} />}
    </ListRow>
  )

  const footer = (
    <ActionBar label="Rental value" amount={formatAmount(calculateRentalValue(lines))}>
      {lines.length > 0 ? (
        <ActionButton fill title="Deploy to event" onPress={openEventPicker} />
      ) : (
        <ActionButton fill title="Add items" onPress={openEditor} />
      )}
    </ActionBar>
  )

  return (
    <Screen
      title="Backdrop"
      headerActions={<IconButton icon={Pencil} label="Edit backdrop" onPress={openEditor} />}
      footer={footer}
    >
      <BackdropCover
        backdrop={backdrop}
        isFullSize
        style={[styles.cover, { height: coverHeight }]}
      />
      <Stack gap={4}>
        <Tag title={BACKDROP_TYPE_TITLES[backdrop.type]} />
        <AppText variant="title" role="heading" aria-level={2}>
          {backdrop.name}
        </AppText>
        {Boolean(backdrop.notes) && <AppText color="muted">{backdrop.notes}</AppText>}
      </Stack>
      <StatsCard stats={buildStats(lines, isCustom)} />
      <AvailabilityNote backdropId={backdropId} />
      {lines.length > 0 && <RowGroup label="In this set">{lines.map(renderLine)}</RowGroup>}
    </Screen>
  )
}

const styles = StyleSheet.create({ cover: { borderRadius: RADIUS.card } })
