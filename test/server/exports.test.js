import assert from 'node:assert/strict'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import readExcelFile from 'read-excel-file/node'
import { generateWorkbook } from '../../server/exports/workbookStream.js'
import { newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { downloadExport, importFile, listItemValues, parseCsv } from '../support/imports.js'

const FORMULA_NAMES = ['=SUM(A1:A9)', '+1 chair', '-20% sign', '@home banner', '=1\n+1']
const EDGE_CASE_NAMES = ['TOTAL', 'Urn', 'Urn', '007', '"Mr & Mrs" <b>', 'a;=b', '_x0041_ 花  🎈']

async function addEdgeCaseItems(owner) {
  const aisle = await owner.post('/locations', { kind: 'aisle', name: 'Walk-in / left' })
  const shelf = await owner.post('/locations', { kind: 'shelf', name: '-1', parentId: aisle.id })
  const category = await owner.post('/categories', { name: '=Signs, neon' })
  for (const name of [...FORMULA_NAMES, ...EDGE_CASE_NAMES]) {
    await owner.addItem({
      name,
      description: '- first, "quoted"\n- second',
      categoryId: category.id,
      locationId: shelf.id,
      rentalPrice: '1200.50',
      replacementCost: '0.00',
      turnaroundHours: 12,
      tags: ['black, white', '12"', 'a;b', '@boho'],
    })
  }
}

/** Returns each sheet's rows as objects keyed by header. */
async function readWorkbook(bytes) {
  const toRecords = ([headers, ...rows]) =>
    rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])))
  const sheets = await readExcelFile(bytes)
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, toRecords(data)]))
}

async function exportBilledWorkspace(t, query = '') {
  const { server, owner } = await openBusiness(t)
  const aisle = await owner.post('/locations', { kind: 'aisle', name: 'A1' })
  const item = await owner.addItem({ locationId: aisle.id })
  await owner.post('/backdrops', {
    name: 'Vows',
    type: 'arch',
    lines: [{ itemId: item.id, qty: 1 }],
  })
  const event = await owner.book(item, 2, {
    startAt: '2027-06-11T02:00:00.000Z',
    endAt: '2027-06-11T06:00:00.000Z',
    services: [{ name: 'Delivery', qty: 1, unitPrice: '40.00' }],
  })
  await owner.post(`/events/${event.id}/receipts`, {})
  const workbook = await readWorkbook(await downloadExport(server, owner, `workspace.xlsx${query}`))
  return { server, workbook }
}

test('exporting 40 items, adding 3 rows and importing twice gives 43 items', async (t) => {
  const { server, owner } = await openBusiness(t)
  for (let index = 0; index < 40; index++) await owner.addItem({ name: `Vase ${index % 30}` })
  const csv = `${await downloadExport(server, owner, 'items.csv')}Urn\r\nEasel\r\nVase 1\r\n`
  await importFile(owner, csv)
  await importFile(owner, csv)
  assert.equal((await listItemValues(owner)).length, 43)
})

for (const path of ['items.csv', 'workspace.xlsx']) {
  test(`${path} imports back unchanged`, async (t) => {
    const { server, owner } = await openBusiness(t)
    await addEdgeCaseItems(owner)
    await owner.addItem({ name: "'=quoted" })
    const { counts } = await importFile(owner, await downloadExport(server, owner, path))
    assert.deepEqual(counts, { new: 0, updated: 0, unchanged: 13, flagged: 0, leftOut: 0 })
  })

  test(`${path} recreates the catalog in an empty workspace`, async (t) => {
    const { server, owner } = await openBusiness(t)
    await addEdgeCaseItems(owner)
    const otherOwner = await newOwner(server)
    await importFile(otherOwner, await downloadExport(server, owner, path))
    // An import joins the lines of a name and collapses its spaces.
    const expected = (await listItemValues(owner)).map(([name, ...values]) => [
      name.replace(/\s+/g, ' '),
      ...values,
    ])
    assert.deepEqual((await listItemValues(otherOwner)).sort(), expected.sort())
  })
}

test('no CSV cell starts like a formula', async (t) => {
  const { server, owner } = await openBusiness(t)
  await addEdgeCaseItems(owner)
  const cells = parseCsv(String(await downloadExport(server, owner, 'items.csv'))).flat()
  assert.ok(cells.includes("'=SUM(A1:A9)"))
  assert.ok(cells.every((cell) => !/^[=+\-@]/.test(cell)))
})

test('a workbook stores formula-like names as their exact text', async (t) => {
  const { server, owner } = await openBusiness(t)
  for (const name of FORMULA_NAMES) await owner.addItem({ name })
  const { Items } = await readWorkbook(await downloadExport(server, owner, 'workspace.xlsx'))
  assert.deepEqual(Items.map((item) => item.Name).sort(), [...FORMULA_NAMES].sort())
})

test('every sheet of the workbook has its record', async (t) => {
  const { workbook } = await exportBilledWorkspace(t)
  const firstCells = Object.entries(workbook).map(([sheetName, rows]) => [
    sheetName,
    ...rows.map((row) => Object.values(row)[0]),
  ])
  assert.deepEqual(firstCells, [
    ['Items', 'Gold arch'],
    ['Locations', 'A1'],
    ['Backdrops', 'Vows'],
    ['Backdrop items', 'Vows'],
    ['Events', 'Wedding'],
    ['Lines', 'Wedding'],
    ['Services', 'Wedding'],
    ['Receipts', 1],
    ['Receipt lines', 1, 1],
  ])
})

test('amounts are numbers in the workbook', async (t) => {
  const { workbook } = await exportBilledWorkspace(t)
  assert.equal(workbook.Receipts[0].Total, 340)
})

test('times are dates in the requested time zone', async (t) => {
  const { workbook } = await exportBilledWorkspace(t, '?timeZone=America/Los_Angeles')
  const wallClock = workbook.Events[0]['Starts (America/Los_Angeles)']
  assert.ok(Math.abs(wallClock - Date.parse('2027-06-10T19:00:00Z')) < 1000)
})

test('an unknown time zone is rejected', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(owner.get('/exports/workspace.xlsx?timeZone=Mars'), /400/)
})

test('the workbook has nothing from another workspace', async (t) => {
  const { server } = await exportBilledWorkspace(t)
  const bytes = await downloadExport(server, await newOwner(server), 'workspace.xlsx')
  assert.deepEqual(Object.values(await readWorkbook(bytes)).flat(), [])
})

test('rows past the row limit continue in another sheet', async () => {
  const columns = [{ header: 'Count', format: 'number', width: 10 }]
  const sheet = { name: 'Lines', columns, pages: [[[1], [2], [3]], [[4]]] }
  assert.deepEqual(await readWorkbook(await buffer(generateWorkbook([sheet], 3))), {
    Lines: [{ Count: 1 }, { Count: 2 }],
    'Lines 2': [{ Count: 3 }, { Count: 4 }],
  })
})
