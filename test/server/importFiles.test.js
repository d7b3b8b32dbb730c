import assert from 'node:assert/strict'
import { test } from 'node:test'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { LIMITS } from '../../rules/limits.js'
import { openBusiness } from '../support/business.js'
import {
  buildWorkbook,
  importFile,
  listItemValues,
  previewFile,
  uploadFile,
} from '../support/imports.js'
import { plainPicture } from '../support/uploads.js'

const SHEET_PATH = 'xl/worksheets/sheet1.xml'
const STOCK_ROWS = [
  ['Name', 'Quantity'],
  ['Urn', '2'],
]

const buildCsv = (rowCount) => `Name,Quantity\n${'Urn,1\n'.repeat(rowCount)}`

async function editWorksheet(editXml) {
  const parts = unzipSync(await buildWorkbook({ Stock: STOCK_ROWS }))
  const sheet = strToU8(editXml(strFromU8(parts[SHEET_PATH])))
  return zipSync({ ...parts, [SHEET_PATH]: sheet }, { level: 1 })
}

const appendRowXml = (rowXml) =>
  editWorksheet((xml) => xml.replace('</sheetData>', `${rowXml}</sheetData>`))

const REJECTED_FILES = [
  ['a PDF', 400, /PDF/, () => '%PDF-1.7\n1 0 obj'],
  ['an .xls file', 400, /old Excel file/, () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['a picture', 400, /picture/, () => plainPicture(4, 4).png().toBuffer()],
  ['an empty file', 400, /empty/, () => ''],
  ['a file of separators', 400, /empty/, () => ',,,\r\n , ,\r\n'],
  ['a header without rows', 400, /no rows/, () => buildCsv(0)],
  ['binary data', 400, /isn’t a spreadsheet/, () => Uint8Array.from(Array(256).keys())],
  ['a web page', 400, /web page/, () => '<html><table><tr><td>Name</td></tr></table></html>'],
  ['an unclosed quote', 400, /Row 3 .*quotation mark/, () => `${buildCsv(1)}"Vase,2\nArch,3`],
  ['another kind of archive', 400, /not an Excel/, () => zipSync({ 'content.xml': strToU8('') })],
  ['a workbook with broken XML', 400, /damaged/, () => editWorksheet((xml) => xml.slice(0, -40))],
  [
    'a truncated workbook',
    400,
    /damaged/,
    async () => (await buildWorkbook({ Stock: STOCK_ROWS })).subarray(0, 900),
  ],
  ['a file over the size limit', 413, /too large|MB/, () => Buffer.alloc(LIMITS.uploadBytes + 1)],
  ['one row too many', 413, /20,000 rows/, () => buildCsv(LIMITS.importRows + 1)],
  ['a million rows', 413, /20,000 rows/, () => buildCsv(1_000_000)],
  ['too many columns', 413, /256 columns/, () => buildCsv(1) + 'x,'.repeat(300)],
  ['an oversized cell', 413, /row 3 .* characters/, () => buildCsv(1) + 'x'.repeat(40_000)],
  [
    'a workbook over the unpacked size limit',
    413,
    /unpacks to more than 64 MB/,
    () => appendRowXml(' '.repeat(LIMITS.importUnpackedBytes)),
  ],
  [
    'a workbook that exhausts the parser’s memory',
    413,
    /too much time or memory/,
    () => appendRowXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
]

for (const [description, expectedStatus, expectedMessage, buildFile] of REJECTED_FILES) {
  test(`${description} is rejected with its cause`, async (t) => {
    const contents = await buildFile()
    const { owner } = await openBusiness(t)
    const { status, body } = await uploadFile(owner, contents)
    assert.equal(status, expectedStatus)
    assert.match(body.error.message, expectedMessage)
  })
}

test('a file at the row limit is accepted', async (t) => {
  const { owner } = await openBusiness(t)
  const { counts } = await previewFile(owner, `Stock list\n${buildCsv(LIMITS.importRows)}`)
  assert.equal(counts.new, LIMITS.importRows)
})

test('a quoted field after a space stays one field', async (t) => {
  const { owner } = await openBusiness(t)
  await importFile(owner, 'Quantity, Name\n4, "Vase, tall, ""gold"""')
  assert.deepEqual(await listItemValues(owner, ['name']), [['Vase, tall, "gold"']])
})

test('the sheet with item columns is chosen over a cover sheet', async (t) => {
  const { owner } = await openBusiness(t)
  const workbook = await buildWorkbook({ Cover: [['Read me'], ['Ask Ada']], Stock: STOCK_ROWS })
  const { sheets, sheetIndex } = await previewFile(owner, workbook)
  assert.equal(sheets[sheetIndex].name, 'Stock')
})

test('the user can choose another sheet', async (t) => {
  const { owner } = await openBusiness(t)
  const workbook = await buildWorkbook({ Stock: STOCK_ROWS, Linen: [['Item'], ['Napkin']] })
  await importFile(owner, workbook, { sheetIndex: 1 })
  assert.deepEqual(await listItemValues(owner, ['name']), [['Napkin']])
})

test('the preview names the sheets that are not imported', async (t) => {
  const { owner } = await openBusiness(t)
  const workbook = await buildWorkbook({ Vases: STOCK_ROWS, Linen: [['Item'], ['Napkin']] })
  const { notices } = await previewFile(owner, workbook)
  assert.match(notices[0], /^Sheets not imported: “Linen”/)
})

test('the sheet’s name becomes the category when the user applies the grouping', async (t) => {
  const { owner } = await openBusiness(t)
  const workbook = await buildWorkbook({ Vases: STOCK_ROWS, Linen: [['Item'], ['Napkin']] })
  await importFile(owner, workbook, { shouldApplyGrouping: true })
  assert.deepEqual(await listItemValues(owner, ['name', 'category']), [['Urn', 'Vases']])
})

test('the preview says how a detail column can distinguish repeated names', async (t) => {
  const { owner } = await openBusiness(t)
  const { notices } = await previewFile(owner, 'Name,Colour\nNapkin,Sage\nNapkin,Ivory')
  assert.match(notices[0], /“Colour” to “End of the name”/)
})
