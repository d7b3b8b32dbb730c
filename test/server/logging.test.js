import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { createErrorHandler } from '../../server/http/errors.js'
import { loggable } from '../../server/loggable.js'
import { routes } from '../../server/routes.js'
import { apiClient, newMember, newOwner } from '../support/apiUser.js'
import { scratchEnvironment } from '../support/diskServer.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { formatRoute } from '../support/routes/requests.js'
import { spawnServer } from '../support/serverProcess.js'

const { tenant, logLines, runWithRoute, stopHarness } = await startRouteHarness()
after(stopHarness)

/** Returns every string in `value` that is long enough not to occur in a log line by chance. */
function listStrings(value) {
  if (typeof value === 'string') return value.length >= 8 ? [value] : []
  return Object.values(value ?? {}).flatMap(listStrings)
}

describe('a server error is logged with its route and without any request value', () => {
  for (const route of routes) {
    test(formatRoute(route), (t) =>
      runWithRoute(route, async ({ sendRequest, request, user }) => {
        const privateValues = listStrings([request, user.token, user.email, tenant.name])
        t.mock.method(route, route.send ? 'send' : 'handle', () => {
          throw new Error(privateValues.join('\n    at '))
        })
        await sendRequest(request)

        const logLine = logLines.at(-1)
        assert.equal(JSON.parse(logLine).route, route.path)
        assert.deepEqual(
          privateValues.filter((value) => logLine.includes(value)),
          [],
        )
      }),
    )
  }
})

test('an error in a streamed response is not passed to the Express logger', (t) => {
  const [logError, destroy, next] = [t.mock.fn(), t.mock.fn(), t.mock.fn()]
  createErrorHandler({ error: logError })(
    new Error('Ada Obi'),
    {},
    { headersSent: true, destroy },
    next,
  )
  const callCounts = [logError, destroy, next].map(({ mock }) => mock.callCount())
  assert.deepEqual(callCounts, [1, 1, 0])
})

test('a logged error keeps its stack frames', () => {
  assert.match(loggable(new Error('Ada Obi')).frames[0], /logging\.test\.js/)
})

test('the release server writes no output for successful or rejected requests', async (t) => {
  const server = await spawnServer(scratchEnvironment())
  t.after(() => server.stopProcess('SIGKILL'))
  const owner = await newOwner(server)
  await newMember(server, owner)
  await owner.addEvent({ clientName: 'Ada Obi', clientContact: 'ada@example.com' })
  await owner.send('post', '/events', '{"clientName": Ada Obi}')
  await apiClient(server).send('post', '/auth/sign-in', { email: owner.email, password: 'wrong' })
  await server.stopProcess('SIGTERM')

  assert.deepEqual(
    server.outputLines.filter((line) => !line.includes('is listening')),
    [],
  )
})
