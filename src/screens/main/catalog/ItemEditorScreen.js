// Creates or edits an item. Every save goes through the outbox, so it also works offline.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { pickChangedFields, reducesAvailability } from '../../../../rules/items.js'
import { Refusal } from '../../../../rules/refusal.js'
import {
  getItemFormSchema,
  NEW_ITEM_FIELDS,
  toItemFormValues,
} from '../../../../rules/schemas/itemForm.js'
import { showAffectedEvents } from '../../../components/booking/showAffectedEvents.js'
import DeleteItemButton from '../../../components/catalog/editor/DeleteItemButton.js'
import ItemFields from '../../../components/catalog/editor/ItemFields.js'
import { useItemPhotos } from '../../../components/catalog/editor/useItemPhotos.js'
import FormScreen from '../../../components/common/FormScreen.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import { useUnsavedChangesGuard } from '../../../components/common/useUnsavedChangesGuard.js'
import { useDevice } from '../../../hooks/useDevice.js'
import { useReplica } from '../../../hooks/useReplica.js'
import { useSchemaForm } from '../../../hooks/useSchemaForm.js'
import { itemEdits } from '../../../services/requests/itemRequests.js'
import { showToast } from '../../../store/toastStore.js'

function useItemForm(item) {
  const schemaForm = useSchemaForm(getItemFormSchema(item), toItemFormValues(item))
  const disableGuard = useUnsavedChangesGuard(schemaForm.isDirty)
  const photoActions = useItemPhotos(schemaForm.form, item.id)
  return { ...schemaForm, ...photoActions, disableGuard }
}

function NewItemForm({ initialFields, onAddAnother }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const { generateId } = useDevice().services
  const { control, action, createSubmitHandler, addPhotos, markPhotosSaved, disableGuard } =
    useItemForm({ ...NEW_ITEM_FIELDS, ...initialFields })

  async function createItem(fields) {
    const itemId = generateId()
    await replica.enqueueEdits(itemEdits.createItem(itemId, fields))
    markPhotosSaved(fields.photoUrls)
    return itemId
  }

  const handleSave = createSubmitHandler(async (fields) => {
    const itemId = await createItem(fields)
    disableGuard()
    navigation.replace('Item', { itemId })
  })

  const handleSaveAndAddAnother = createSubmitHandler(async (fields) => {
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

/** Remounts the form after "Save and add another", with the same category and location. */
function NewItemEditor({ locationId = null }) {
  const [formKey, setFormKey] = useState(0)
  const [initialFields, setInitialFields] = useState({ locationId })

  function resetForm(nextFields) {
    setInitialFields(nextFields)
    setFormKey(formKey + 1)
  }

  return <NewItemForm key={formKey} initialFields={initialFields} onAddAnother={resetForm} />
}

function ExistingItemForm({ initialItem }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const { control, action, createSubmitHandler, addPhotos, markPhotosSaved, disableGuard } =
    useItemForm(initialItem)

  const handleSave = createSubmitHandler(async (fields) => {
    const currentItem = replica.recordsStore.getState().items.get(initialItem.id)
    if (!currentItem) throw new Refusal('not_found', 'Someone has deleted this item.')
    const changes = pickChangedFields(initialItem, fields)
    if (Object.keys(changes).length > 0) {
      await replica.enqueueEdits(itemEdits.patchItem(currentItem, changes))
    }
    markPhotosSaved(fields.photoUrls)
    disableGuard()
    navigation.goBack()
    if (reducesAvailability(currentItem, changes))
      await showAffectedEvents(replica, [currentItem.id])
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

function ExistingItemEditor({ itemId }) {
  const { recordsStore } = useReplica()
  // Changes are computed against this snapshot, so a teammate's edit of another field is kept.
  const [initialItem] = useState(() => recordsStore.getState().items.get(itemId))
  if (!initialItem) return <NotFoundScreen recordName="item" />
  return <ExistingItemForm initialItem={initialItem} />
}

export default function ItemEditorScreen({ route }) {
  const { itemId, locationId } = route.params ?? {}
  if (itemId) return <ExistingItemEditor key={itemId} itemId={itemId} />
  return <NewItemEditor locationId={locationId} />
}
