import assert from 'node:assert/strict'
import { test } from 'node:test'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import fc from 'fast-check'
import Papa from 'papaparse'
import { isFlagged } from '../../rules/imports/rowStatus.js'
import { openBusiness } from '../support/business.js'
import {
  buildWorkbook,
  importFile,
  listItemValues,
  listRecords,
  parseCsv,
  readSample,
} from '../support/imports.js'

const COMPARED_FIELDS = ['name', 'qtyOwned', 'rentalPrice', 'category', 'location']

const EXPECTED_RESULTS = {
  clean: {
    items: [
      ['Gold arch', 2, '150.00', 'Arches', 'A1-S2-B3'],
      ['Crème chiffon drape', 24, '12.50', 'Drapes', 'A2-S1'],
      ['Cylinder vase', 60, '4.00', 'Vases', 'A3-S1-B1'],
      ['Flower wall', 1, '1200.00', 'Walls', 'A4'],
    ],
  },
  'kept-by-hand': {
    items: [
      ['Gold arch', 2, '150.00', 'arches', 'a1-s2-b3'],
      ['Hexagon arch', 1, '1200.00', 'arches', 'a1-s2-b3'],
      ['Tea light holder', 40, '0.75', 'Candles', 'Garage'],
      ['Cake stand 12"', 1, '8.00', 'Tableware', 'Garage'],
      ['Neon sign', 0, '60.00', 'Signs', ''],
    ],
    flagged: ['Tea light holder', 'Cake stand 12"'],
    leftOut: ['TOTAL'],
  },
  'semicolons-1252': {
    items: [
      ['Kerzenständer groß', 12, '4.50', 'Kerzen', ''],
      ['Blumenwand weiß', 1, '1250.00', 'Wände', ''],
      ['Bride’s chair', 2, '35.00', 'Möbel', ''],
    ],
  },
  'rentman-shape': {
    items: [
      ['Uplight', 3, '9.00', 'Lighting', ''],
      ['Bar stool', 20, '5.00', 'Furniture', ''],
      ['Bar stool', 8, '7.00', 'Furniture', ''],
    ],
    flagged: ['Bar stool'],
    leftOut: ['Old gazebo'],
  },
  'sortly-shape': {
    items: [
      ['Brass lantern', 14, '6.50', '', 'Back room-Rack 2-Tub 5'],
      ['Linen runner', 30, '3.00', '', 'Back room-Rack 1'],
    ],
  },
  'booqable-shape': {
    items: [
      ['Velvet sofa', 2, '225.00', '', ''],
      ['Charger plate', 180, '1.25', '', ''],
    ],
  },
  'goodshuffle-shape': {
    items: [
      ['Gold chair', 200, '8.00', 'Seating', 'A5'],
      ['Welcome easel', 3, '25.00', 'Signs', 'A2-S3'],
    ],
    leftOut: ['Delivery'],
  },
}

const readSampleRows = (name) =>
  parseCsv(legacyHookDecode(readSample(name), name.endsWith('1252') ? 'windows-1252' : 'utf-8'))

async function assertSampleResult(owner, sampleName, contents) {
  const { id, preview } = await importFile(owner, contents)
  const listNames = (predicate) => preview.rows.filter(predicate).map((row) => row.name)
  const actual = {
    items: await listItemValues(owner, COMPARED_FIELDS),
    flagged: listNames(isFlagged),
    leftOut: listNames((row) => row.status === 'leftOut'),
  }
  assert.deepEqual(actual, { flagged: [], leftOut: [], ...EXPECTED_RESULTS[sampleName] })
  return id
}

for (const name of Object.keys(EXPECTED_RESULTS)) {
  test(`${name} imports as CSV`, async (t) => {
    const { owner } = await openBusiness(t)
    await assertSampleResult(owner, name, readSample(name))
  })

  test(`${name} imports as XLSX`, async (t) => {
    const { owner } = await openBusiness(t)
    await assertSampleResult(owner, name, await buildWorkbook({ Stock: readSampleRows(name) }))
  })

  test(`importing ${name} again changes nothing`, async (t) => {
    const { owner } = await openBusiness(t)
    await importFile(owner, readSample(name))
    const { cursor } = await owner.get('/changes')
    await importFile(owner, readSample(name))
    assert.deepEqual((await owner.get(`/changes?after=${cursor}`)).rows, [])
  })
}

test('a path becomes an aisle, a shelf and a bin, and a single name an aisle', async (t) => {
  const { owner } = await openBusiness(t)
  await importFile(owner, readSample('kept-by-hand'))
  const locations = await listRecords(owner, '/locations')
  assert.deepEqual(
    locations.map(({ kind, name }) => `${kind} ${name}`),
    ['aisle a1', 'shelf s2', 'bin b3', 'aisle Garage'],
  )
})

test('the description, replacement cost and tags are imported', async (t) => {
  const { owner } = await openBusiness(t)
  await importFile(owner, readSample('clean'))
  const [goldArch] = await listItemValues(owner, ['description', 'replacementCost', 'tags'])
  assert.deepEqual(goldArch, ['Round metal arch 2.2 m', '420.00', ['gold', 'ceremony']])
})

const ENCODERS = {
  utf8: (text) => Buffer.from(text),
  utf8WithBom: (text) => Buffer.from(`\ufeff${text}`),
  utf16le: (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  utf16be: (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
}

const saveOptions = fc.record({
  sampleName: fc.constantFrom(...Object.keys(EXPECTED_RESULTS)),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  encoding: fc.constantFrom(...Object.keys(ENCODERS)),
  quotes: fc.boolean(),
  hasUppercaseHeader: fc.boolean(),
  hasDecimalComma: fc.boolean(),
  hasEmptyRows: fc.boolean(),
  hasTitle: fc.boolean(),
})

function saveSample(options) {
  const sampleRows = readSampleRows(options.sampleName)
  const headerIndex = sampleRows.findIndex((cells) => cells.every(Boolean))
  const rows = sampleRows.flatMap((cells, index) => {
    if (index === headerIndex && options.hasUppercaseHeader) {
      return [cells.map((cell) => cell.toUpperCase())]
    }
    const savedCells = options.hasDecimalComma
      ? cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'))
      : cells
    return options.hasEmptyRows ? [savedCells, ['']] : [savedCells]
  })
  const titleRows = options.hasTitle ? [['Items, prices; stock'], ['']] : []
  return ENCODERS[options.encoding](Papa.unparse([...titleRows, ...rows], options))
}

test('a sample gives the same result however it was saved', async (t) => {
  const { owner } = await openBusiness(t)
  const property = fc.asyncProperty(saveOptions, async (options) => {
    const importId = await assertSampleResult(owner, options.sampleName, saveSample(options))
    await owner.post(`/imports/${importId}/undo`)
  })
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true })
})
