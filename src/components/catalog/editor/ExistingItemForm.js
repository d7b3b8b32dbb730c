// Edits an item through the outbox. Only the fields that differ from `initialItem` are sent.
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native'
import { reducesAvailability } from '../../../../rules/items.js'
import { Refusal } from '../../../../rules/refusal.js'
import { useReplica } from '../../../hooks/useReplica.js'
import { itemEdits } from '../../../services/requests/itemRequests.js'
import { pickChangedFields } from '../../../utils/changedFields.js'
import { showAffectedEvents } from '../../booking/showAffectedEvents.js'
import FormScreen from '../../common/FormScreen.js'
import DeleteItemButton from './DeleteItemButton.js'
import ItemFields from './ItemFields.js'
import { useItemForm } from './useItemForm.js'

/** After a deep link or a restored draft, no screen below the editor shows the item. */
function returnToItem(navigation, itemId) {
  const previousRoute = navigation.getState().routes.at(-2)
  const isItemScreenMissing =
    previousRoute.name === 'Tabs' && getFocusedRouteNameFromRoute(previousRoute) !== 'Catalog'
  if (isItemScreenMissing) navigation.replace('Item', { itemId })
  else navigation.goBack()
}

export default function ExistingItemForm({ initialItem }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const { control, action, createSaveHandler, addPhotos, markPhotosSaved, disableGuard } =
    useItemForm(initialItem)

  const handleSave = createSaveHandler(async (fields) => {
    const item = replica.recordsStore.getState().items.get(initialItem.id)
    if (!item) throw new Refusal('not_found', 'Someone has deleted this item.')
    const changes = pickChangedFields(initialItem, fields)
    if (Object.keys(changes).length > 0) {
      await replica.enqueueEdits(itemEdits.patchItem(item, changes))
    }
    markPhotosSaved(fields.photoUrls)
    disableGuard()
    returnToItem(navigation, item.id)
    if (reducesAvailability(item, changes)) await showAffectedEvents(replica, [item.id])
  })

  function handleDeleted() {
    disableGuard()
    navigation.popToTop()
  }

  return (
    <FormScreen title="Edit item" action={action} onSubmit={handleSave}>
      <ItemFields control={control} onAddPhotos={addPhotos} />
      <DeleteItemButton item={initialItem} onDeleted={handleDeleted} />
    </FormScreen>
  )
}
