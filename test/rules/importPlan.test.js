import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { itemChangesSchema, renameSchema } from '../../rules/schemas/catalog.js'
import {
  buildCatalog,
  EMPTY_CATALOG,
  listStatuses,
  listValues,
  planLines,
} from '../support/importPlans.js'

const LONG_NAME = `Arch ${'with roses '.repeat(10)}and ivy`

test('a long name is shortened, flagged and kept whole in the description', () => {
  const [{ item, problems }] = planLines(['Name|Qty|Notes', `${LONG_NAME}|1|Heavy`]).rows
  assert.equal(item.name.length, 80)
  assert.equal(item.description, `${LONG_NAME}\nHeavy`)
  assert.match(problems[0], /shortened/)
})

test('a long name does not overwrite an existing description', () => {
  const catalog = buildCatalog(['Name', LONG_NAME])
  catalog.items[0].description = 'Edited in the app'
  assert.deepEqual(listStatuses(planLines(['Name', LONG_NAME], catalog)), ['unchanged'])
})

test('an ambiguous price is flagged and not guessed', () => {
  const [{ item, problems }] = planLines(['Name|Qty|Price', 'Arch|1|1,200']).rows
  assert.equal(item.rentalPrice, '0.00')
  assert.match(problems[0], /two ways/)
})

test('the rest of its column resolves an ambiguous price', () => {
  const plan = planLines(['Name|Price', 'Arch|1,200', 'Urn|12.50'])
  assert.deepEqual(listValues(plan, 'rentalPrice'), ['1200.00', '12.50'])
})

test('the chosen decimal mark resolves an ambiguous price', () => {
  const plan = planLines(['Name|Price', 'Arch|1,200'], EMPTY_CATALOG, { decimalMark: ',' })
  assert.deepEqual(listValues(plan, 'rentalPrice'), ['1.20'])
})

test('a row with more cells than the header is flagged', () => {
  const [{ problems }] = planLines(['Qty|Name', '2|Vase|tall']).rows
  assert.match(problems[0], /“tall” is past the last named column/)
})

test('levels below the bin are joined into its name', () => {
  const plan = planLines(['Name|Location', 'Urn|Home / Garage / Rack / Box'])
  assert.equal(plan.getLocationPath(plan.rows[0].item.locationId), 'Home-Garage-Rack Box')
})

test('a row that is left out creates no category', () => {
  const plan = planLines(['Name|Category|Archived', 'Gazebo|Tents|yes'])
  assert.deepEqual(plan.newCategories, [])
})

test('repeated names are kept and flagged', () => {
  const plan = planLines(['Name|Qty', 'Urn|2', 'URN|3'])
  assert.deepEqual(listValues(plan, 'qtyOwned'), [2, 3])
  assert.deepEqual(plan.rows[1].problems, ['Row 2 has the same name. Both are kept.'])
})

test('rows with one id fill each other’s blank cells', () => {
  const [row, ...otherRows] = planLines(['ID|Name|Qty|Price', '7|Urn|2|', '7|Urn||9']).rows
  assert.deepEqual([row.item.qtyOwned, row.item.rentalPrice, otherRows], [2, '9.00', []])
})

test('a row that contradicts an earlier one with its id is listed as left out', () => {
  const plan = planLines(['ID|Name', '7|Urn', '7|Easel'])
  assert.deepEqual(listStatuses(plan), ['new', 'leftOut'])
})

test('a placeholder id does not merge rows', () => {
  const plan = planLines(['SKU|Name', 'n/a|Urn', 'n/a|Easel'])
  assert.deepEqual(listStatuses(plan), ['new', 'new'])
})

test('blank cells and missing columns change nothing', () => {
  const catalog = buildCatalog(['Name|Qty|Price|Category|Location|Tags', 'Urn|2|9|Vases|A1|tall'])
  const [row] = planLines(['Name|Qty|Price|Category', 'urn|||'], catalog).rows
  assert.deepEqual([row.item, row.newQuantity], [catalog.items[0], undefined])
})

test('the Festoon id matches before the source id', () => {
  const catalog = buildCatalog(['SKU|Name', 'U1|Urn', 'E1|Easel'])
  const urnId = catalog.items[0].id
  const plan = planLines(['Festoon ID|SKU|Name', `${urnId}|E1|Easel`], catalog)
  assert.deepEqual(listValues(plan, 'id'), [urnId])
})

test('the source id matches a renamed and moved item', () => {
  const catalog = buildCatalog(['SKU|Name|Location', 'U1|Urn|A1'])
  const [row] = planLines(['SKU|Name|Location', 'u1|Planter|A2'], catalog).rows
  assert.deepEqual(row.changedFields, ['name', 'locationId'])
})

test('another list numbered from 1 does not overwrite the first', () => {
  const catalog = buildCatalog(['ID|Name', '1|Gold urn', '2|Easel', '3|Arch'])
  const plan = planLines(['ID|Name', '1|Gold napkin', '2|Runner', '3|Sash'], catalog)
  assert.deepEqual(listStatuses(plan), ['new', 'new', 'new'])
})

test('one name with another source id is a new item', () => {
  const catalog = buildCatalog(['ID|Name', '12|Bar stool'])
  assert.deepEqual(listStatuses(planLines(['ID|Name', '13|Bar stool'], catalog)), ['new'])
})

test('one name in another location is a new item, flagged', () => {
  const catalog = buildCatalog(['Name|Location', 'Urn|A1'])
  const [{ status, problems }] = planLines(['Name|Qty|Location', 'Urn|1|A2'], catalog).rows
  assert.equal(status, 'new')
  assert.match(problems[0], /already in A1/)
})

test('a name that matches several items is left out', () => {
  const catalog = buildCatalog(['Name|Location', 'Urn|A1', 'Urn|A2'])
  assert.deepEqual(listStatuses(planLines(['Name|Price', 'Urn|9'], catalog)), ['leftOut'])
})

test('sorting a sheet does not swap the prices of items with one name', () => {
  const catalog = buildCatalog(['Name|Price', 'Urn|5', 'Urn|7'])
  const plan = planLines(['Name|Price', 'Urn|7', 'Urn|5'], catalog)
  assert.deepEqual(listStatuses(plan), ['unchanged', 'unchanged'])
})

test('a list renumbered after an inserted row renames nothing', () => {
  const lines = ['ID|Name', '1|Urn', '2|Easel', '3|Arch', '4|Rug']
  const catalog = buildCatalog([...lines, '5|Napkin sage', '6|Napkin teal'])
  const plan = planLines([...lines, '5|Napkin ivory', '6|Napkin sage', '7|Napkin teal'], catalog)
  assert.deepEqual(
    plan.rows.slice(4).map((row) => row.previousItem?.name),
    [undefined, 'Napkin sage', 'Napkin teal'],
  )
})

test('a list renumbered after a deleted row renames nothing', () => {
  const catalog = buildCatalog(['ID|Name', '1|Urn', '2|Easel', '3|Arch'])
  const plan = planLines(['ID|Name', '1|Urn', '2|Arch'], catalog)
  assert.equal(plan.rows[1].previousItem.name, 'Arch')
})

test('colour and size are kept in the description', () => {
  const plan = planLines(['Name|Colour|Size|Notes', 'Napkin|Sage|n/a|Iron first'])
  assert.deepEqual(listValues(plan, 'description'), ['Iron first\nColour: Sage'])
})

test('a name suffix column distinguishes repeated names', () => {
  const lines = ['Name|Colour', 'Napkin|Sage', 'Napkin|Ivory', 'Runner|-']
  const plan = planLines(lines, EMPTY_CATALOG, { fields: ['name', 'nameSuffix'] })
  assert.deepEqual(listValues(plan, 'name'), ['Napkin, Sage', 'Napkin, Ivory', 'Runner'])
})

test('placeholders create no category, shelf or bin', () => {
  const plan = planLines(['Name|Category|Aisle|Shelf|Bin', 'Urn|Uncategorized|A1|-|N/A'])
  const names = [...plan.newCategories, ...plan.newLocations].map(({ name }) => name)
  assert.deepEqual(names, ['A1'])
})

/** Returns the path of an item in A1-S2-B3 after importing its exported row with these levels. */
function planExportedLevels(levelHeaders, levelCells) {
  const catalog = buildCatalog(['Name|Location', 'Urn|A1-S2-B3'])
  const lines = [`Festoon ID|Name|${levelHeaders}`, `${catalog.items[0].id}|Urn|${levelCells}`]
  const plan = planLines(lines, catalog)
  return plan.getLocationPath(plan.rows[0].item.locationId)
}

const PARTIAL_LEVELS = {
  'Aisle|Shelf|Bin': 'A1||B3',
  'Aisle|Shelf': 'A1|S2',
  'Shelf|Bin': 'S2|B3',
  Bin: 'B3',
}

for (const [levelHeaders, levelCells] of Object.entries(PARTIAL_LEVELS)) {
  test(`the cells ${levelCells} under ${levelHeaders} do not move an item in A1-S2-B3`, () => {
    assert.equal(planExportedLevels(levelHeaders, levelCells), 'A1-S2-B3')
  })
}

test('a changed bin cell moves the item', () => {
  assert.equal(planExportedLevels('Aisle|Shelf|Bin', 'A1|S2|B4'), 'A1-S2-B4')
})

test('an exported row is unchanged after a spreadsheet drops its leading zeros', () => {
  const catalog = buildCatalog(['SKU|Name|Aisle|Shelf', '007|Urn|A|01'])
  const lines = ['Festoon ID|SKU|Name|Aisle|Shelf', `${catalog.items[0].id}|7|Urn|A|1`]
  assert.deepEqual(listStatuses(planLines(lines, catalog)), ['unchanged'])
})

test('a new row on shelf 1 goes to the existing shelf 01', () => {
  const catalog = buildCatalog(['Name|Aisle|Shelf', 'Urn|A|01'])
  const plan = planLines(['Name|Aisle|Shelf', 'Easel|A|1'], catalog)
  assert.equal(plan.rows[0].item.locationId, catalog.items[0].locationId)
})

const HEADER = 'Name|Qty|Price|Category|Location|Bin|Tags|Notes|SKU'
const cell = fc.oneof(
  fc.constantFrom('', '', 'Urn', 'urn', '2', '1,200', 'a-b', 'a-b > c', "'=x", 'a,"b"', LONG_NAME),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
)
const line = fc.array(cell, { minLength: 9, maxLength: 9 }).map((cells) => cells.join('|'))
const sheet = fc.array(line).map((lines) => [HEADER, ...lines])

test('any sheet plans only records that the API accepts', () => {
  const property = fc.property(sheet, (lines) => {
    const { items, categories, locations } = buildCatalog(lines)
    assert.ok(items.every(({ qtyOwned, ...item }) => itemChangesSchema.safeParse(item).success))
    assert.ok([...categories, ...locations].every((group) => renameSchema.safeParse(group).success))
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})

test('any sheet changes nothing when it is imported again', () => {
  const property = fc.property(sheet, (lines) => {
    const { rows } = planLines(lines, buildCatalog(lines))
    const isChange = (row) => ['new', 'updated'].includes(row.status) || row.newQuantity
    assert.deepEqual(rows.filter(isChange), [])
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
