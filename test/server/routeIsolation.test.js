import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { routes } from '../../server/routes.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { buildRequests, formatRoute, getAtPath, replaceAtPath } from '../support/routes/requests.js'
import { isReferenceField } from '../support/routes/schemaExamples.js'

const { services, tenant, otherTenant, runWithRoute, stopHarness } = await startRouteHarness()
after(stopHarness)

const workspaceRoutes = routes.filter(({ access }) => access === 'member' || access === 'owner')
const workspaceWriteRoutes = workspaceRoutes.filter(({ method }) => method !== 'get')

/** Matches the tenant's name and the id of any of its records. */
function buildTenantPattern({ name, owner, member, idsBySegment, valuesByField }) {
  const ids = [
    owner.workspace.id,
    owner.user.id,
    member.user.id,
    valuesByField.itemId,
    valuesByField.eventId,
  ]
  return new RegExp([name, ...ids, ...Object.values(idsBySegment)].join('|'), 'i')
}

const otherTenantPattern = buildTenantPattern(otherTenant)

function dumpOtherTenantRows() {
  const { db } = services
  return db
    .all("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .flatMap(({ name }) => db.all(`SELECT * FROM ${name}`))
    .filter((row) => otherTenantPattern.test(JSON.stringify(row)))
}

/** Returns `{ index, path, foreignId }` for each entry of `fieldRequests` that holds an id. */
function listIdFields(route) {
  const [, collection] = route.path.split('/')
  const newRecordId = otherTenant.idsBySegment[collection]
  return buildRequests(route, otherTenant, { newRecordId })
    .fieldRequests.map(({ path, request }, index) => ({
      index,
      path,
      foreignId: getAtPath(request, path),
    }))
    .filter(({ foreignId }) => typeof foreignId === 'string')
    .filter(({ path }) => path[0] === 'params' || path.slice(-2).some(isReferenceField))
}

const addIdempotencyKey = (request) => ({ ...request, headers: { 'Idempotency-Key': 'key' } })

/** Sends `request` with a key, and replaces the stored response with a recognisable marker. */
async function storeMarkedResponse({ sendRequest, request }) {
  await sendRequest(addIdempotencyKey(request))
  const { changes } = services.db.run(`UPDATE replies SET json = '{"marker":"replayed"}'`)
  assert.equal(changes, 1)
}

describe('another workspace’s id returns 404', () => {
  for (const route of workspaceRoutes) {
    for (const { index, path, foreignId } of listIdFields(route)) {
      test(`${formatRoute(route)} ${path.join('.')}`, () =>
        runWithRoute(route, async ({ sendAndRollBack, fieldRequests }) => {
          const { request } = fieldRequests[index]
          const ownResponse = await sendAndRollBack(request)
          const foreignResponse = await sendAndRollBack(replaceAtPath(request, path, foreignId))
          assert.equal(ownResponse.status, route.status ?? 200, ownResponse.text)
          assert.equal(foreignResponse.status, 404, foreignResponse.text)
        }))
    }
  }
})

describe('a request that succeeds in one workspace returns 404 in another', () => {
  for (const route of workspaceRoutes.filter(({ path }) => path.includes(':'))) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        assert.equal((await sendRequest(request, otherTenant.owner)).status, 404)
      }),
    )
  }
})

describe('a response contains nothing from another workspace', () => {
  for (const route of routes) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        assert.doesNotMatch((await sendRequest(request)).text, otherTenantPattern)
      }),
    )
  }
})

describe('a request changes no row of another workspace', () => {
  const expectedRows = dumpOtherTenantRows()
  for (const route of routes) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        await sendRequest(request)
        assert.deepEqual(dumpOtherTenantRows(), expectedRows)
      }),
    )
  }
})

describe('a stored response is not replayed to another user', () => {
  for (const route of workspaceWriteRoutes) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, sendAndRollBack, request, user }) => {
        await storeMarkedResponse({ sendRequest, request })
        const colleague = user === tenant.owner ? tenant.member : tenant.owner
        for (const otherUser of [null, colleague, tenant.removedMember, otherTenant.owner]) {
          const { text } = await sendAndRollBack(addIdempotencyKey(request), otherUser)
          assert.doesNotMatch(text, /replayed/)
        }
      }),
    )
  }
})

describe('a stored response is not replayed after the user moves to another workspace', () => {
  for (const route of workspaceWriteRoutes.filter((route) => !route.endsMembership)) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        await storeMarkedResponse({ sendRequest, request })
        services.db.run('DELETE FROM members WHERE userId = ?', tenant.owner.user.id)
        await tenant.owner.post('/workspaces', { name: 'New business' })
        assert.doesNotMatch((await sendRequest(addIdempotencyKey(request))).text, /replayed/)
      }),
    )
  }
})

describe('a retried request that ended a membership does not end the next one', () => {
  for (const route of workspaceWriteRoutes.filter((route) => route.endsMembership)) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request, user }) => {
        await sendRequest(addIdempotencyKey(request))
        const workspace = await user.post('/workspaces', { name: 'New business' })
        await sendRequest(addIdempotencyKey(request))
        assert.deepEqual(await user.get('/workspace'), workspace)
      }),
    )
  }
})

describe('a stored response of an Owner route is not replayed to a former Owner', () => {
  const ownerRoutes = workspaceWriteRoutes.filter(({ access }) => access === 'owner')
  for (const route of ownerRoutes.filter((route) => !route.endsMembership)) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        await storeMarkedResponse({ sendRequest, request })
        services.db.run("UPDATE members SET role = 'member' WHERE userId = ?", tenant.owner.user.id)
        assert.equal((await sendRequest(addIdempotencyKey(request))).status, 403)
      }),
    )
  }
})
