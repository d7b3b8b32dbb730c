import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import fc from 'fast-check'
import { LIMITS } from '../../rules/limits.js'
import { routes } from '../../server/routes.js'
import {
  BORDERLINE_STRINGS,
  listBorderlineValues,
  listInvalidValues,
} from '../support/routes/badValues.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { formatRoute, getAtPath, replaceAtPath } from '../support/routes/requests.js'

const MULTIPART_TYPE = 'multipart/form-data; boundary=edge'
const createFilePart = (fieldName) =>
  `--edge\r\nContent-Disposition: form-data; name="${fieldName}"; filename="a"\r\n\r\nbytes`

const MALFORMED_UPLOADS = {
  'a JSON body': ['application/json', '{}'],
  'no boundary': ['multipart/form-data', createFilePart('file')],
  'a truncated body': [MULTIPART_TYPE, createFilePart('file')],
  'a malformed part header': [MULTIPART_TYPE, '--edge\r\n: :\r\n\r\nbytes\r\n--edge--'],
  'the wrong field name': [MULTIPART_TYPE, `${createFilePart('photo')}\r\n--edge--`],
}

const { runWithRoute, logLines, stopHarness } = await startRouteHarness()
after(stopHarness)

function testRoutes(predicate, task) {
  for (const route of routes.filter(predicate)) {
    test(formatRoute(route), () => runWithRoute(route, task))
  }
}

const hasJsonBody = ({ body, upload }) => body && !upload

const filterFields = (fieldRequests, section) =>
  fieldRequests.filter(({ path }) => path[0] === section)

/** Splices `json` into the body as text, because JSON.stringify overflows on deep nesting. */
function replaceWithJson({ request, path }, json) {
  const { body } = replaceAtPath(request, path, 'PLACEHOLDER')
  return { ...request, rawBody: JSON.stringify(body).replace('"PLACEHOLDER"', () => json) }
}

function assertFieldError({ status, error, text }, { path }, value) {
  const fieldName = path.slice(1).join('.')
  const message = `${fieldName}=${value.slice(0, 40)} returned ${status} ${text.slice(0, 200)}`
  assert.equal(status, 400, message)
  assert.ok(
    Object.keys(error.fields).some((key) => key.startsWith(fieldName)),
    message,
  )
}

function assertNoServerError({ status }, { path }, value) {
  assert.ok(status < 500, `${path.join('.')}=${value.slice(0, 80)} caused ${logLines.at(-1)}`)
}

describe('a wrong type or an oversized value returns 400 and names the body field', () => {
  testRoutes(hasJsonBody, async ({ sendAndRollBack, fieldRequests }) => {
    for (const field of filterFields(fieldRequests, 'body')) {
      for (const json of listInvalidValues(getAtPath(field.request, field.path))) {
        assertFieldError(await sendAndRollBack(replaceWithJson(field, json)), field, json)
      }
    }
  })
})

describe('a borderline or random body field causes no server error', () => {
  testRoutes(hasJsonBody, async ({ sendAndRollBack, fieldRequests }) => {
    for (const [seed, field] of filterFields(fieldRequests, 'body').entries()) {
      const borderlineValues = listBorderlineValues(getAtPath(field.request, field.path))
      const randomValues = fc.sample(fc.json(), { seed, numRuns: 2 })
      for (const json of [...borderlineValues, ...randomValues]) {
        assertNoServerError(await sendAndRollBack(replaceWithJson(field, json)), field, json)
      }
    }
  })
})

describe('a body that is not a JSON object returns 400', () => {
  testRoutes(hasJsonBody, async ({ sendRequest, request }) => {
    for (const rawBody of ['{"name":', 'null', '7', '"text"', '[]', Buffer.from([0xff, 0xfe, 0])]) {
      assert.equal((await sendRequest({ ...request, rawBody })).status, 400, String(rawBody))
    }
  })
})

describe('a body above the size limit returns 413', () => {
  testRoutes(hasJsonBody, async ({ sendRequest, request }) => {
    const rawBody = JSON.stringify({ name: 'x'.repeat(LIMITS.requestBytes) })
    assert.equal((await sendRequest({ ...request, rawBody })).status, 413)
  })
})

describe('an oversized query value returns 400 and names the field', () => {
  testRoutes(
    ({ query }) => query,
    async ({ sendRequest, fieldRequests }) => {
      for (const field of filterFields(fieldRequests, 'query')) {
        for (const value of ['x'.repeat(12_000), '9'.repeat(12_000)]) {
          assertFieldError(
            await sendRequest(replaceAtPath(field.request, field.path, value)),
            field,
            value,
          )
        }
      }
    },
  )
})

describe('a borderline path parameter or query value causes no server error', () => {
  testRoutes(
    ({ query, path }) => query || path.includes(':'),
    async ({ sendAndRollBack, fieldRequests }) => {
      for (const field of fieldRequests.filter(({ path }) => path[0] !== 'body')) {
        for (const value of BORDERLINE_STRINGS) {
          const response = await sendAndRollBack(replaceAtPath(field.request, field.path, value))
          assertNoServerError(response, field, value)
        }
      }
    },
  )
})

for (const [defect, [contentType, rawBody]] of Object.entries(MALFORMED_UPLOADS)) {
  describe(`an upload with ${defect} returns 400 and names the file`, () => {
    testRoutes(
      ({ upload }) => upload,
      async ({ sendRequest, request }) => {
        const response = await sendRequest({
          ...request,
          rawBody,
          headers: { 'Content-Type': contentType },
        })
        assertFieldError(response, { path: ['body', 'file'] }, defect)
      },
    )
  })
}
