import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { proposeFields } from '../../rules/imports/columns.js'
import { assignField } from '../../rules/imports/fields.js'
import { findHeader, NO_HEADER, resolveLayout } from '../../rules/imports/layout.js'
import { importOptionsSchema } from '../../rules/schemas/imports.js'

const EXPECTED_FIELDS = {
  Rentman: {
    'Name (in database)': 'name',
    Code: null,
    'Rental-/Sales price': 'rentalPrice',
    'Critical stock': null,
    Archived: 'archived',
    'List price': 'replacementCost',
    Current: null,
    'Price incl. VAT': null,
    'Current quantity': 'qtyOwned',
    ID: 'sourceId',
    'Folder (Folder)': 'category',
    'ID (Serial number)': null,
  },
  Goodshuffle: {
    'Product ID': 'sourceId',
    Title: 'name',
    Type: 'rowType',
    'Primary Category': 'category',
    'Qty Posted': 'qtyOwned',
    'In Stock': null,
    'Qty Booked': null,
    'One Day Price': 'rentalPrice',
    'Flat Fee Price': 'fallbackPrice',
    'Attr::Location': 'location',
  },
  Shelf: {
    id: 'sourceId',
    title: 'name',
    description: 'description',
    category: 'category',
    kit: null,
    tags: 'tags',
    location: 'location',
    custodian: null,
    valuation: 'replacementCost',
    imageUrl: null,
  },
  'Shelf export': {
    Name: 'name',
    ID: 'sourceId',
    'QR ID': null,
    Value: 'replacementCost',
    'Total value': null,
    'Available to book': null,
    Custody: null,
    Quantity: 'qtyOwned',
    'Min quantity': null,
  },
  Sortly: { 'Entry Name': 'name', Quantity: 'qtyOwned', Price: 'rentalPrice', Value: null },
  Homebox: {
    'HB.import_ref': 'sourceId',
    'HB.location': 'location',
    'HB.labels': 'tags',
    'HB.archived': 'archived',
    'HB.url': 'rowType',
    'HB.name': 'name',
    'HB.quantity': 'qtyOwned',
    'HB.description': 'description',
    'HB.notes': 'description',
    'HB.purchase_price': 'replacementCost',
    'HB.purchase_from': null,
    'HB.warranty_details': null,
    'HB.sold_price': null,
    'HB.sold_notes': null,
  },
  'hand-written': {
    'Name of rental item': 'name',
    'Category name': 'category',
    'Qty we have': 'qtyOwned',
    'Min qty': null,
    'Price per weekend (£)': 'rentalPrice',
    'Total price': null,
    'Cost to replace': 'replacementCost',
    'Where is it kept?': 'location',
    'Supplier name': null,
  },
  'hire and sale': {
    'Stock #': 'sourceId',
    Item: 'name',
    'Pieces per set': null,
    Sets: 'qtyOwned',
    'Sale price': null,
    'Cleaning fee': null,
    Hire: 'rentalPrice',
    Colour: 'detail',
    Shelf: 'shelf',
    'Bin #': 'bin',
  },
  'stock count': { Item: 'name', Total: 'qtyOwned', Out: null, Available: null },
  'price list': { Item: 'name', Units: 'qtyOwned', 'Client price': 'rentalPrice', Total: null },
  'single-level': { Description: 'name', Bin: 'location' },
}

const toRows = (...rows) => rows.map((cells, index) => ({ rowNumber: index + 1, cells }))

for (const [source, fieldsByHeader] of Object.entries(EXPECTED_FIELDS)) {
  test(`${source} headers are recognized`, () => {
    assert.deepEqual(proposeFields(Object.keys(fieldsByHeader)), Object.values(fieldsByHeader))
  })
}

test('header matching ignores column order, case, spacing and punctuation', () => {
  const shuffledColumns = fc
    .constantFrom(...Object.values(EXPECTED_FIELDS).map(Object.entries))
    .chain((columns) => fc.shuffledSubarray(columns, { minLength: columns.length }))
  const separator = fc.constantFrom(' ', '  ', '_', '-', '\u00a0', '\n')
  const property = fc.property(
    shuffledColumns,
    separator,
    fc.boolean(),
    (columns, gap, isUpper) => {
      const headers = columns
        .map(([header]) => ` ${header.replaceAll(' ', gap)}: `)
        .map((header) => (isUpper ? header.toUpperCase() : header.toLowerCase()))
      assert.deepEqual(
        proposeFields(headers),
        columns.map(([, field]) => field),
      )
    },
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('any headers give a proposal that the API accepts', () => {
  const knownHeader = fc.constantFrom(...Object.values(EXPECTED_FIELDS).flatMap(Object.keys))
  const headers = fc.array(fc.oneof(knownHeader, fc.string({ unit: 'binary' }), fc.integer()))
  const property = fc.property(headers, (cells) => {
    assert.ok(importOptionsSchema.safeParse({ fields: proposeFields(cells) }).success)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('the header is found under title rows that contain keywords', () => {
  const rows = toRows(['Item list', 'Prices 2027'], ['Title', 'Stock'], ['Item', 'Qty', 'Price'])
  assert.equal(findHeader(rows).rowNumber, 3)
})

test('a data row that contains keywords is not a header', () => {
  const rows = toRows(['Urn', 'Garage', '2'], ['Name cards', 'Bin 3', '100'])
  assert.equal(findHeader(rows).rowNumber, NO_HEADER)
})

test('a populated id column takes precedence over an empty one', () => {
  const rows = toRows(['HB.import_ref', 'HB.asset_id', 'HB.name'], ['', '000-001', 'Urn'])
  const fields = resolveLayout(rows, {}).columns.map((column) => column.field)
  assert.deepEqual(fields, [null, 'sourceId', 'name'])
})

test('assigning a field takes it from its previous column', () => {
  assert.deepEqual(assignField(['name', 'tags'], 1, 'name'), [null, 'name'])
})
