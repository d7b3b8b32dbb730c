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

const getTemplate = (name) => LABEL_TEMPLATES.find((template) => template.name === name)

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

test('the first Avery 5160 label is 3/16 in from the left and 1/2 in from the top', () => {
  assert.deepEqual(getSlotOrigin(getTemplate('Avery 5160'), 0), { left: 13.5, top: 36 })
})

test('labels start at the start position and continue on the next sheet', () => {
  const options = { template: getTemplate('Avery 5164'), startPosition: 4, copyCount: 2 }
  assert.deepEqual(paginateLabels(['a', 'b'], options), [[null, null, null, 'a', 'a', 'b'], ['b']])
})

test('markup in a name is printed as text', async () => {
  const label = { code: ITEM_CODE, title: '<b>Arch</b>', subtitle: 'A1 & <i>' }
  const { html } = await buildLabelDocument([[label]], LABEL_TEMPLATES[0])
  assert.match(html, /&lt;b&gt;Arch&lt;\/b&gt;.*A1 &amp; &lt;i&gt;/s)
})
