// The form state shared by NewItemForm and ExistingItemForm.
import { getItemFormSchema, toItemFormValues } from '../../../../rules/schemas/itemForm.js'
import { useReplica } from '../../../hooks/useReplica.js'
import { useSchemaForm } from '../../../hooks/useSchemaForm.js'
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard.js'
import { useItemPhotos } from './useItemPhotos.js'

/** Clears a category or location that no longer exists, for which the server would reject the item. */
function resolveReferences({ recordsStore, placeholderStore }, fields) {
  function resolveId(kind, id) {
    const resolvedId = placeholderStore.getState().resolvedValues.get(id) ?? id
    return recordsStore.getState()[kind].has(resolvedId) ? resolvedId : null
  }
  return {
    ...fields,
    categoryId: resolveId('categories', fields.categoryId),
    locationId: resolveId('locations', fields.locationId),
  }
}

/** `createSaveHandler(onSave)` returns a press handler that calls `onSave` with the API's item fields. */
export function useItemForm(item) {
  const replica = useReplica()
  const { form, control, isDirty, action, createSubmitHandler } = useSchemaForm(
    getItemFormSchema(item),
    toItemFormValues(item),
  )
  const disableGuard = useUnsavedChangesGuard(isDirty)
  const { addPhotos, markPhotosSaved } = useItemPhotos(form, item.id)
  const createSaveHandler = (onSave) =>
    createSubmitHandler((fields) => onSave(resolveReferences(replica, fields)))
  return { control, action, createSaveHandler, addPhotos, markPhotosSaved, disableGuard }
}
