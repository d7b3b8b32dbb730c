// Describes an outbox entry in the user's words.

const NEW_RECORD_LABELS = {
  items: 'New item',
  categories: 'New category',
  locations: 'New location',
}

const VALUE_FIELD_LABELS = {
  name: 'Name',
  description: 'Description',
  qtyOwned: 'Quantity owned',
  rentalPrice: 'Rental price',
  replacementCost: 'Replacement cost',
  turnaroundHours: 'Turnaround hours',
  tags: 'Tags',
}

const FIELD_LABELS = {
  ...VALUE_FIELD_LABELS,
  categoryId: 'Category',
  locationId: 'Location',
  photoUrls: 'Photos',
}

/** Returns "New item", "12 pulled", or the changed fields, such as "Description, Photos". */
export function summarizeEdit({ optimisticUpdate }) {
  const { kind, isNew, fields = {} } = optimisticUpdate ?? {}
  if (isNew) return NEW_RECORD_LABELS[kind]
  if (fields.pulled) {
    const [pulledQty] = Object.values(fields.pulled)
    return pulledQty > 0 ? `${pulledQty} pulled` : 'Unticked'
  }
  return Object.keys(fields)
    .flatMap((fieldName) => FIELD_LABELS[fieldName] ?? [])
    .join(', ')
}

/** Returns one "Label: value" line per typed field, so that rejected text can be copied. */
export function formatTypedValues({ optimisticUpdate }) {
  const lines = []
  for (const [fieldName, label] of Object.entries(VALUE_FIELD_LABELS)) {
    const value = optimisticUpdate?.fields[fieldName]
    const text = Array.isArray(value) ? value.join(', ') : value
    if (text) lines.push(`${label}: ${text}`)
  }
  return lines.join('\n')
}
