import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { routes } from '../../server/routes.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { formatRoute } from '../support/routes/requests.js'

// Every other route is for members. The lists are independent of the route table on purpose.
const EXPECTED_ROUTES_BY_ACCESS = {
  public: [
    'GET /auth/capabilities',
    'GET /calendars/:token/events.ics',
    'GET /health',
    'POST /auth/delete-account',
    'POST /auth/forgot-password',
    'POST /auth/reset-password',
    'POST /auth/sign-in',
    'POST /auth/sign-up',
  ],
  user: [
    'GET /account',
    'POST /account/password',
    'POST /auth/sign-out',
    'POST /device-tokens',
    'POST /workspaces',
    'POST /workspaces/join',
  ],
  owner: [
    'DELETE /members/:id',
    'DELETE /workspace',
    'PATCH /workspace',
    'POST /events/:id/write-offs',
    'POST /members/:id/ownership',
    'POST /receipts/:id/status',
    'POST /workspace/invitations',
    'POST /workspace/invite-code',
  ],
}

const { tenant, runWithRoute, stopHarness } = await startRouteHarness()
after(stopHarness)

function testRoutesWithAccess(accessLevels, task) {
  for (const route of routes.filter(({ access }) => accessLevels.includes(access))) {
    test(formatRoute(route), () => runWithRoute(route, (context) => task(context, route)))
  }
}

test('only the listed routes have an access level other than member', () => {
  const routesByAccess = {}
  for (const route of routes.filter(({ access }) => access !== 'member')) {
    routesByAccess[route.access] = [
      ...(routesByAccess[route.access] ?? []),
      formatRoute(route),
    ].sort()
  }
  assert.deepEqual(routesByAccess, EXPECTED_ROUTES_BY_ACCESS)
})

// If this fails for a new route, add its precondition to test/support/routes/preconditions.js.
describe('the generated request succeeds', () => {
  testRoutesWithAccess(
    ['public', 'user', 'member', 'owner'],
    async ({ sendRequest, request }, route) => {
      const { status, text } = await sendRequest(request)
      assert.equal(status, route.status ?? 200, text)
    },
  )
})

describe('a request without a session returns 401', () => {
  testRoutesWithAccess(['user', 'member', 'owner'], async ({ sendRequest, request }) => {
    assert.equal((await sendRequest(request, null)).status, 401)
  })
})

describe('a removed member gets 403', () => {
  testRoutesWithAccess(['member', 'owner'], async ({ sendRequest, request }) => {
    assert.equal((await sendRequest(request, tenant.removedMember)).error?.code, 'no_workspace')
  })
})

describe('a member gets 403 from an Owner route', () => {
  testRoutesWithAccess(['owner'], async ({ sendRequest, request }) => {
    assert.equal((await sendRequest(request, tenant.member)).error?.code, 'owner_only')
  })
})

describe('a member can use a member route', () => {
  testRoutesWithAccess(['member'], async ({ sendRequest, request }, route) => {
    const { status, text } = await sendRequest(request, tenant.member)
    assert.equal(status, route.status ?? 200, text)
  })
})
