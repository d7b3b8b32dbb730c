// Creates an item through the outbox. `onAddAnother` receives the fields to keep for the next item.
import { useNavigation } from '@react-navigation/native'
import { NEW_ITEM_FIELDS } from '../../../../rules/schemas/itemForm.js'
import { useDevice } from '../../../hooks/useDevice.js'
import { useReplica } from '../../../hooks/useReplica.js'
import { itemEdits } from '../../../services/requests/itemRequests.js'
import { showToast } from '../../../store/toastStore.js'
import FormScreen from '../../common/FormScreen.js'
import ItemFields from './ItemFields.js'
import { useItemForm } from './useItemForm.js'

export default function NewItemForm({ initialFields, onAddAnother }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const { generateId } = useDevice().services
  const { control, action, createSaveHandler, addPhotos, markPhotosSaved, disableGuard } =
    useItemForm({ ...NEW_ITEM_FIELDS, ...initialFields })

  async function createItem(fields) {
    const itemId = generateId()
    await replica.enqueueEdits(itemEdits.createItem(itemId, fields))
    markPhotosSaved(fields.photoUrls)
    return itemId
  }

  const handleSave = createSaveHandler(async (fields) => {
    const itemId = await createItem(fields)
    disableGuard()
    navigation.replace('Item', { itemId })
  })

  const handleSaveAndAddAnother = createSaveHandler(async (fields) => {
    await createItem(fields)
    showToast(`${fields.name} was added.`)
    onAddAnother({ categoryId: fields.categoryId, locationId: fields.locationId })
  })

  return (
    <FormScreen
      title="New item"
      action={action}
      onSubmit={handleSave}
      secondaryButtonProps={{ title: 'Save and add another', onPress: handleSaveAndAddAnother }}
    >
      <ItemFields control={control} onAddPhotos={addPhotos} />
    </FormScreen>
  )
}
