import { readFile } from 'node:fs/promises'
import { readSheet } from 'read-excel-file/node'
import {
  buildWorkbook,
  importFile,
  listItems,
  listItemValues,
  readSample,
} from '../support/imports.js'
import { plainPicture } from '../support/uploads.js'
import {
  dropNextResponse,
  expect,
  getButton,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures.js'

async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, buttonName)
  await (await fileChooser).setFiles(files)
}

const chooseSpreadsheet = (page, contents) =>
  chooseFiles(page, 'Choose a file', {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  })

async function choosePhotos(page, names) {
  const buffer = await plainPicture(40, 30).jpeg().toBuffer()
  const files = names.map((name) => ({ name, mimeType: 'image/jpeg', buffer }))
  await chooseFiles(page, 'Choose photos', files)
}

async function downloadExport(page, buttonName) {
  const download = page.waitForEvent('download')
  await pressButton(page, buttonName)
  return readFile(await (await download).path())
}

test('a spreadsheet fills the empty catalog', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/catalog')
  await pressButton(page, /^Import/)
  await chooseSpreadsheet(page, readSample('kept-by-hand'))
  await pressButton(page, 'Review the rows')
  await expect(getText(page, 'Quantity “approx 40” is read as 40.')).toBeVisible()
  await pressButton(page, 'Import 5 items')
  await pressButton(page, 'See the catalog')
  await expect(getButton(page, /^Hexagon arch/)).toBeVisible()
})

test('the user chooses another sheet and corrects a column', async ({ page, owner, signIn }) => {
  const workbook = await buildWorkbook({
    Props: [
      ['Name', 'Qty'],
      ['Urn', '2'],
    ],
    Linen: [
      ['Name', 'Counted'],
      ['Napkin', '120'],
    ],
  })
  await signIn(page, owner, '/import')
  await chooseSpreadsheet(page, workbook)
  await pressButton(page, /^Sheet/)
  await pressButton(getSheet(page), /^Linen/)
  await pressButton(page, 'Counted, 120: Don’t import')
  await pressButton(getSheet(page), 'Quantity')
  await pressButton(page, 'Review the rows')
  await pressButton(page, 'Import 1 item')
  await expect(getText(page, '1 item imported')).toBeVisible()
  expect(await listItemValues(owner, ['name', 'qtyOwned'])).toEqual([['Napkin', 120]])
})

test('Retry finishes an import whose response was lost', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/import')
  await dropNextResponse(page, '**/commit')
  await chooseSpreadsheet(page, readSample('clean'))
  await pressButton(page, 'Review the rows')
  await pressButton(page, 'Import 4 items')
  await pressButton(page.getByRole('alert'), 'Retry')
  await expect(getText(page, '4 items imported')).toBeVisible()
})

test('a recent import is undone', async ({ page, owner, signIn }) => {
  await importFile(owner, readSample('clean'))
  await signIn(page, owner, '/import')
  await pressButton(page, 'Undo stock.csv')
  await pressButton(getSheet(page), 'Undo import')
  await expect(getText(page, 'Undone')).toBeVisible()
  expect(await listItems(owner)).toEqual([])
})

test('bulk photos go to matched, chosen and new items', async ({ page, owner, signIn }) => {
  await owner.addItem({ name: 'Gold arch' })
  await owner.addItem({ name: 'Easel' })
  await signIn(page, owner, '/bulk-photos')
  await choosePhotos(page, ['gold-arch.jpg', 'gold-arch-2.jpg', 'IMG_2041.jpg', 'persian_rug.jpg'])
  await pressButton(page, /IMG_2041/)
  await pressButton(getSheet(page), 'Choose an item')
  await pressButton(getSheet(page), /^Easel/)
  await pressButton(page, 'Make new items')
  await pressButton(page, 'Add 4 photos')

  const countPhotos = async () =>
    Object.fromEntries((await listItems(owner)).map((item) => [item.name, item.photoUrls.length]))
  await expect.poll(countPhotos).toEqual({ 'Gold arch': 2, Easel: 1, 'Persian rug': 1 })
})

test('the catalog downloads as CSV', async ({ page, owner, signIn }) => {
  await owner.addItem({ name: 'Crème drape' })
  await signIn(page, owner, '/export')
  expect(String(await downloadExport(page, 'Export CSV'))).toContain('Crème drape')
})

test('the workspace downloads as a workbook', async ({ page, owner, signIn }) => {
  await owner.addEvent({ name: 'Garden gala' })
  await signIn(page, owner, '/export')
  const rows = await readSheet(await downloadExport(page, 'Export workbook'), 'Events')
  expect(rows[1]).toContain('Garden gala')
})
