// One item, shown as the Item screen or as the Catalog's detail pane.
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import QrCode from 'lucide-react-native/icons/qr-code'
import { use } from 'react'
import { isRetired } from '../../../../rules/items.js'
import { useAvailabilityWindow } from '../../../hooks/useAvailabilityWindow.js'
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter.js'
import { useRecord } from '../../../hooks/useReplica.js'
import { useStock } from '../../../hooks/useStock.js'
import { reserveItemForEvent } from '../../booking/reserveForEvent.js'
import ActionBar from '../../common/ActionBar.js'
import ActionButton from '../../common/ActionButton.js'
import AppText from '../../common/AppText.js'
import DeferredContent from '../../common/DeferredContent.js'
import IconButton from '../../common/IconButton.js'
import NotFoundScreen from '../../common/NotFoundScreen.js'
import Screen, { DetailPaneContext } from '../../common/Screen.js'
import Stack from '../../common/Stack.js'
import StatsCard from '../../common/StatsCard.js'
import Tag from '../../common/Tag.js'
import { useCoverContentWidth } from '../../common/useCoverContentWidth.js'
import SyncRefreshControl from '../../sync/SyncRefreshControl.js'
import AvailabilityNote from '../AvailabilityNote.js'
import { describeAvailability } from '../describeAvailability.js'
import ItemAttributes from './ItemAttributes.js'
import ItemGallery from './ItemGallery.js'
import ItemNotices from './ItemNotices.js'
import ReservationCalendar from './ReservationCalendar.js'

export default function ItemDetail({ itemId }) {
  const navigation = useNavigation()
  const stock = useStock()
  const item = stock.items.get(itemId)
  const category = useRecord('categories', item?.categoryId)
  const formatAmount = useMoneyFormatter()
  const { window, dayRange, isCustom } = useAvailabilityWindow()
  const isDetailPane = use(DetailPaneContext)
  const contentWidth = useCoverContentWidth()
  if (!item) return <NotFoundScreen recordName="item" />

  const { availableQty, color } = describeAvailability(stock, item, window)
  const openEditor = () => navigation.navigate('ItemEditor', { itemId })
  const hasPhotos = item.photoUrls.length > 0
  const stats = [
    { label: 'Owned', value: item.qtyOwned },
    { label: isCustom ? 'Available' : 'Free today', value: availableQty, color },
    { label: 'To replace', value: item.replacementCost ? formatAmount(item.replacementCost) : '–' },
  ]
  const headerActions = (
    <>
      <IconButton
        icon={QrCode}
        label="Print label"
        onPress={() => navigation.navigate('Labels', { itemIds: itemId })}
      />
      <IconButton icon={Pencil} label="Edit item" onPress={openEditor} />
    </>
  )
  const footer = (
    <ActionBar label="Rental price" amount={formatAmount(item.rentalPrice)}>
      {isRetired(item) ? (
        <ActionButton fill title="Set a quantity" onPress={openEditor} />
      ) : (
        <ActionButton
          fill
          title="Reserve for event"
          onPress={() => reserveItemForEvent(navigation, itemId)}
        />
      )}
    </ActionBar>
  )

  return (
    <Screen
      title="Item"
      contentWidth={contentWidth}
      headerActions={headerActions}
      footer={footer}
      refreshControl={<SyncRefreshControl />}
    >
      {hasPhotos && <ItemGallery key={item.photoUrls.length} item={item} />}
      <Stack gap={4}>
        {category && <Tag title={category.name} />}
        <AppText variant="title" role="heading" aria-level={2}>
          {item.name}
        </AppText>
        {Boolean(item.description) && (
          <AppText color="muted" selectable>
            {item.description}
          </AppText>
        )}
      </Stack>
      <ItemNotices item={item} />
      {!isDetailPane && <AvailabilityNote itemId={itemId} />}
      <StatsCard stats={stats} />
      <ItemAttributes item={item} />
      <DeferredContent isEnabled={hasPhotos}>
        <ReservationCalendar key={dayRange.firstDay} item={item} initialDay={dayRange.firstDay} />
      </DeferredContent>
    </Screen>
  )
}
