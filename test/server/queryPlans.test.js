import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { routes } from '../../server/routes.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { formatRoute } from '../support/routes/requests.js'

const HOT_ROUTE_PATTERN = /^\w+ \/(availability|changes|events\/:id|items\/:id)|^POST \/events$/
// An index lookup on workspaceId alone reads every row that the workspace has in that table.
const WORKSPACE_SCAN_PATTERN = /\(workspaceId=\?\)/

const { services, runWithRoute, stopHarness, tenant } = await startRouteHarness()
after(stopHarness)

const isTableScan = (step) => /^SCAN (?!CONSTANT ROW|.*VIRTUAL TABLE)/.test(step)

const explainQuery = ([sql, ...parameters]) =>
  services.db.sqlite
    .prepare(`EXPLAIN QUERY PLAN ${sql}`)
    .all(...parameters)
    .map((step) => step.detail)

/** Returns the query plan steps of every statement that a request to `route` runs. */
const listPlanSteps = (testContext, route) =>
  runWithRoute(route, async ({ sendRequest, request }) => {
    const spies = ['get', 'all', 'run'].map((name) => testContext.mock.method(services.db, name))
    if (route.path === '/availability') request.query.itemIds = tenant.valuesByField.itemIds
    await sendRequest(request)
    return spies.flatMap((spy) => spy.mock.calls).flatMap((call) => explainQuery(call.arguments))
  })

describe('no statement scans a whole table', () => {
  for (const route of routes) {
    test(formatRoute(route), async (t) => {
      assert.deepEqual((await listPlanSteps(t, route)).filter(isTableScan), [])
    })
  }
})

describe('a hot route does not read all of a workspace’s rows', () => {
  for (const route of routes.filter((candidate) =>
    HOT_ROUTE_PATTERN.test(formatRoute(candidate)),
  )) {
    test(formatRoute(route), async (t) => {
      assert.doesNotMatch((await listPlanSteps(t, route)).join('\n'), WORKSPACE_SCAN_PATTERN)
    })
  }
})

test('the change feed finds the end of a page by merging its revision indexes', async (t) => {
  const changesRoute = routes.find(({ path }) => path === '/changes')
  const plan = (await listPlanSteps(t, changesRoute)).join('\n')
  assert.match(plan, /MERGE \(UNION ALL\)/)
})
