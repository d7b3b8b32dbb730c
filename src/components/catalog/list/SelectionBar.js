// The footer shown during multi-select, with Move and Print labels. Android's back button ends it.
import { useIsFocused, useNavigation } from '@react-navigation/native'
import MapPin from 'lucide-react-native/icons/map-pin'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useLocationOptions } from '../../../hooks/useLocationOptions.js'
import { useReplica, useTable } from '../../../hooks/useReplica.js'
import { moveItems } from '../../../store/moveItems.js'
import { openSheet } from '../../../store/sheetStore.js'
import { showToast } from '../../../store/toastStore.js'
import { resolveOptionId } from '../../../utils/options.js'
import { formatCount } from '../../../utils/text.js'
import ActionButton from '../../common/ActionButton.js'
import ErrorBanner from '../../common/ErrorBanner.js'
import Stack from '../../common/Stack.js'
import OptionSheet from '../pickers/OptionSheet.js'

export default function SelectionBar({ selection }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const items = useTable('items')
  const searchOptions = useLocationOptions()
  const moveAction = useAsyncAction()
  const selectedItems = [...selection.selectedIds].map((id) => items.get(id)).filter(Boolean)
  const countText = formatCount(selectedItems.length, 'item')
  useAndroidBackButton(useIsFocused(), selection.endSelection)

  async function handleMove() {
    const option = await openSheet(OptionSheet, {
      title: `Move ${countText}`,
      searchLabel: 'Find or create a location',
      searchOptions,
    })
    if (!option) return
    let locationId
    await moveAction.runAction(async () => {
      // Retry runs this callback again, and must not create the location twice.
      locationId ??= await resolveOptionId(option)
      await moveItems(replica, selectedItems, locationId)
      showToast(`${countText} moved.`)
      selection.endSelection()
    })
  }

  const printLabels = () =>
    navigation.navigate('Labels', { itemIds: selectedItems.map((item) => item.id).join(',') })

  return (
    <>
      <ErrorBanner source={moveAction} />
      <Stack row>
        <ActionButton
          fill
          variant="outlined"
          title="Print labels"
          icon={QrCode}
          disabled={selectedItems.length === 0}
          onPress={printLabels}
        />
        <ActionButton
          fill
          title="Move"
          icon={MapPin}
          disabled={selectedItems.length === 0}
          isPending={moveAction.isPending}
          onPress={handleMove}
        />
      </Stack>
    </>
  )
}
