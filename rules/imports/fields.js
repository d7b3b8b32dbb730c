// The fields that a spreadsheet column can be mapped to. A repeatable field accepts several columns.

export const IMPORT_FIELDS = {
  name: { title: 'Name' },
  qtyOwned: { title: 'Quantity' },
  rentalPrice: { title: 'Rental price' },
  category: { title: 'Category' },
  location: { title: 'Location', hint: 'A whole path, such as A1-S2-B3' },
  description: { title: 'Description', isRepeatable: true },
  detail: {
    title: 'Detail',
    hint: 'Added to the description, such as “Colour: Sage”',
    isRepeatable: true,
  },
  nameSuffix: {
    title: 'End of the name',
    hint: 'Tells rows with one name apart, such as “Napkin, Sage”',
    isRepeatable: true,
  },
  tags: { title: 'Tags', hint: 'Separated by commas', isRepeatable: true },
  replacementCost: { title: 'Replacement cost' },
  aisle: { title: 'Aisle' },
  shelf: { title: 'Shelf' },
  bin: { title: 'Bin', isRepeatable: true },
  fallbackPrice: { title: 'Second price', hint: 'Used where the rental price is blank or 0' },
  turnaroundHours: { title: 'Turnaround hours' },
  sourceId: { title: 'Your ID or SKU', hint: 'Rows that share one are one item' },
  itemId: { title: 'Festoon ID', hint: 'From a file that Festoon exported' },
  archived: { title: 'Archived', hint: 'Rows that say yes are left out' },
  rowType: {
    title: 'Kind of row',
    hint: 'Services, folders and archived rows are left out',
    isRepeatable: true,
  },
}

/** Returns `fields` with `field` at `columnIndex`. A non-repeatable field leaves its previous column. */
export function assignField(fields, columnIndex, field) {
  const isExclusive = field !== null && !IMPORT_FIELDS[field].isRepeatable
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field
    return isExclusive && currentField === field ? null : currentField
  })
}
