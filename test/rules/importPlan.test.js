import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { resolveLayout } from '../../rules/imports/layout.js'
import { createRowParser } from '../../rules/imports/parseRows.js'
import { planImport } from '../../rules/imports/planImport.js'
import { itemChangesSchema, renameSchema } from '../../rules/schemas/catalog.js'

const EMPTY_CATALOG = { items: [], categories: [], locations: [] }
const LONG_NAME = `Arch ${'with roses '.repeat(10)}and ivy`

/** Each of `lines` is a row, with its cells separated by "|". */
function planLines(lines, catalog = EMPTY_CATALOG, decimalMark) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }))
  const layout = resolveLayout(rows, {})
  return planImport(layout.dataRows.map(createRowParser(layout, decimalMark)), catalog, randomUUID)
}

function buildCatalog(lines) {
  const { rows, newCategories, newLocations } = planLines(lines)
  const items = rows.flatMap((row) => row.item ?? [])
  return { items, categories: newCategories, locations: newLocations }
}

const listStatuses = (plan) => plan.rows.map((row) => row.status)
const listValues = (plan, field) => plan.rows.map((row) => row.item?.[field])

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

test('the rest of its column settles an ambiguous price', () => {
  const plan = planLines(['Name|Price', 'Arch|1,200', 'Urn|12.50'])
  assert.deepEqual(listValues(plan, 'rentalPrice'), ['1200.00', '12.50'])
})

test('the chosen decimal mark settles an ambiguous price', () => {
  const plan = planLines(['Name|Price', 'Arch|1,200'], EMPTY_CATALOG, ',')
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

test('a name that fits several items is left out', () => {
  const catalog = buildCatalog(['Name|Location', 'Urn|A1', 'Urn|A2'])
  assert.deepEqual(listStatuses(planLines(['Name|Price', 'Urn|9'], catalog)), ['leftOut'])
})

test('sorting a sheet does not swap the prices of items with one name', () => {
  const catalog = buildCatalog(['Name|Price', 'Urn|5', 'Urn|7'])
  const plan = planLines(['Name|Price', 'Urn|7', 'Urn|5'], catalog)
  assert.deepEqual(listStatuses(plan), ['unchanged', 'unchanged'])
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
