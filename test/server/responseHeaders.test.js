import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openBusiness } from '../support/business.js'

const EXPECTED_API_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'cache-control': 'no-store',
  'content-type': 'application/json; charset=utf-8',
  'access-control-allow-origin': null,
  'x-powered-by': null,
}

const EXPECTED_PAGE_HEADERS = {
  'cross-origin-opener-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
  'x-powered-by': null,
}

const pickHeaders = (response, expectedHeaders) =>
  Object.fromEntries(Object.keys(expectedHeaders).map((name) => [name, response.headers.get(name)]))

const fetchWithGzip = ({ server, owner }, path) =>
  fetch(`${server.url}/api/v1${path}`, {
    headers: { Authorization: `Bearer ${owner.token}`, 'Accept-Encoding': 'gzip' },
  })

for (const [description, path] of [
  ['an API response', '/health'],
  ['an API error', '/items'],
]) {
  test(`${description} has the API's security headers`, async (t) => {
    const { server } = await openBusiness(t)
    const response = await fetch(`${server.url}/api/v1${path}`)
    assert.deepEqual(pickHeaders(response, EXPECTED_API_HEADERS), EXPECTED_API_HEADERS)
  })
}

test('a response outside the API has the security headers for pages', async (t) => {
  const { server } = await openBusiness(t)
  const response = await fetch(`${server.url}/catalog`)
  assert.deepEqual(pickHeaders(response, EXPECTED_PAGE_HEADERS), EXPECTED_PAGE_HEADERS)
})

test('a small JSON response is not compressed', async (t) => {
  const response = await fetchWithGzip(await openBusiness(t), '/items')
  assert.equal(response.headers.get('content-encoding'), null)
})

for (const path of ['/items', '/exports/items.csv']) {
  test(`a large response from ${path} is compressed`, async (t) => {
    const business = await openBusiness(t)
    const { description } = await business.owner.addItem({ description: 'é'.repeat(5000) })
    const response = await fetchWithGzip(business, path)
    assert.equal(response.headers.get('content-encoding'), 'gzip')
    assert.ok((await response.text()).includes(description))
  })
}
