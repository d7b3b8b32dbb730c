import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseApiUrl } from '../../src/services/apiUrl.js'

const INVALID_VALUES = [
  [undefined, /was not set/],
  ['festoon.example.com', /must be an origin/],
  ['https://festoon.example.com/api/v1', /must be an origin/],
  ['http://festoon.example.com', /must use https/],
]

test('outer spaces and a trailing slash are removed', () => {
  assert.deepEqual(parseApiUrl(' https://festoon.example.com:8443/ ', { allowsHttp: false }), {
    serverUrl: 'https://festoon.example.com:8443',
  })
})

test('plain HTTP is accepted with allowsHttp', () => {
  const { serverUrl } = parseApiUrl('http://warehouse.local:3000', { allowsHttp: true })
  assert.equal(serverUrl, 'http://warehouse.local:3000')
})

for (const [value, expectedMessage] of INVALID_VALUES) {
  test(`${value} is refused`, () => {
    assert.match(parseApiUrl(value, { allowsHttp: false }).errorMessage, expectedMessage)
  })
}
