// Edits `itemId`, or creates an item, optionally in `locationId`.
import { useState } from 'react'
import ExistingItemForm from '../../../components/catalog/editor/ExistingItemForm.js'
import NewItemForm from '../../../components/catalog/editor/NewItemForm.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import { useReplica } from '../../../hooks/useReplica.js'

/** Remounts the form after "Save and add another". */
function NewItemEditor({ locationId = null }) {
  const [formKey, setFormKey] = useState(0)
  const [initialFields, setInitialFields] = useState({ locationId })

  function resetForm(nextFields) {
    setInitialFields(nextFields)
    setFormKey(formKey + 1)
  }

  return <NewItemForm key={formKey} initialFields={initialFields} onAddAnother={resetForm} />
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
