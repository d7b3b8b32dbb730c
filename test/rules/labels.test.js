import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { encodeLabelCode, parseLabelCode } from '../../rules/warehouse/labelCodes.js'
import {
  getSlotOrigin,
  LABEL_TEMPLATES,
  paginateLabels,
} from '../../rules/warehouse/labelSheets.js'
import { buildLabelDocument } from '../../src/components/labels/labelDocument.js'

const ITEM_ID = '01234567-89ab-4def-8123-456789abcdef'
const ITEM_CODE = 'FESTOONICBDEFGHIJKLNFTUVJBDEFGHIJKLNRTUV'

const MM_PER_POINT = 25.4 / 72
const PUBLISHED_LAYOUTS_MM = {
  'Avery 5160': { left: 4.76, top: 12.7, columnPitch: 69.85, rowPitch: 25.4 },
  'Avery 5163': { left: 4.13, top: 12.7, columnPitch: 106.36, rowPitch: 50.8 },
  'Avery 5164': { left: 3.97, top: 12.7, columnPitch: 106.36, rowPitch: 84.67 },
  'Avery L7160': { left: 7.21, top: 15.15, columnPitch: 66.04, rowPitch: 38.1 },
  'Avery L7163': { left: 4.65, top: 15.15, columnPitch: 101.6, rowPitch: 38.1 },
  'Avery L7165': { left: 4.67, top: 13.04, columnPitch: 101.64, rowPitch: 67.73 },
}

const getTemplate = (name) => LABEL_TEMPLATES.find((template) => template.name === name)

function measureLayout(template) {
  const { left, top } = getSlotOrigin(template, 0)
  const diagonalSlot = getSlotOrigin(template, template.columnCount + 1)
  return { left, top, columnPitch: diagonalSlot.left - left, rowPitch: diagonalSlot.top - top }
}

test('the code format is stable, because printed labels outlive releases', () => {
  assert.equal(encodeLabelCode('items', ITEM_ID), ITEM_CODE)
})

test('every code parses back to its kind and id', () => {
  const property = fc.property(fc.constantFrom('items', 'locations'), fc.uuid(), (kind, id) => {
    assert.deepEqual(parseLabelCode(encodeLabelCode(kind, id)), { kind, id })
  })
  fc.assert(property, { seed: 7 })
})

test('a code typed with Caps Lock on is parsed', () => {
  assert.equal(parseLabelCode(`${ITEM_CODE.toLowerCase()}\r`).id, ITEM_ID)
})

test('a truncated code is not a label', () => {
  assert.equal(parseLabelCode(ITEM_CODE.slice(0, -1)), null)
})

for (const [name, expected] of Object.entries(PUBLISHED_LAYOUTS_MM)) {
  test(`${name} is within 0.2 mm of its published margins and pitches`, () => {
    for (const [dimension, length] of Object.entries(measureLayout(getTemplate(name)))) {
      const lengthMm = length * MM_PER_POINT
      assert.ok(Math.abs(lengthMm - expected[dimension]) <= 0.2, `${dimension}=${lengthMm}`)
    }
  })
}

test('labels start at the start position and continue on the next sheet', () => {
  const options = { template: getTemplate('Avery 5164'), startPosition: 4, copyCount: 2 }
  assert.deepEqual(paginateLabels(['a', 'b'], options), [[null, null, null, 'a', 'a', 'b'], ['b']])
})

test('markup in a name is printed as text', async () => {
  const label = { code: ITEM_CODE, title: '<b>Arch</b>', subtitle: 'A1 & <i>' }
  const { html } = await buildLabelDocument([[label]], LABEL_TEMPLATES[0])
  assert.match(html, /&lt;b&gt;Arch&lt;\/b&gt;.*A1 &amp; &lt;i&gt;/s)
})
