import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { LIMITS } from '../../rules/limits.js'
import { routes } from '../../server/routes.js'
import { startRouteHarness } from '../support/routes/harness.js'
import { formatRoute } from '../support/routes/requests.js'

const UNUSUAL_TEXT = '=1+1 "><b>&%s;\\\r\n\u202e💐 \ud800 \uffff'
const MAX_AMOUNT = `${'9'.repeat(LIMITS.amountDigits)}.99`

const { tenant, logLines, runWithRoute, stopHarness } = await startRouteHarness()
after(stopHarness)

async function createExtremeRecords(owner) {
  const name = UNUSUAL_TEXT
  await owner.patch('/workspace', { name, address: name, terms: name, taxPct: 100 })
  const category = await owner.post('/categories', { name: '__proto__' })
  const item = await owner.addItem({
    name,
    description: name,
    tags: [name, 'constructor'],
    categoryId: category.id,
    qtyOwned: LIMITS.quantity,
    rentalPrice: MAX_AMOUNT,
    replacementCost: MAX_AMOUNT,
    turnaroundHours: LIMITS.turnaroundHours,
  })
  const event = await owner.book(item, LIMITS.quantity, {
    name,
    clientName: name,
    venue: name,
    startAt: `${LIMITS.firstYear}-01-01T00:00:00Z`,
    endAt: `${LIMITS.lastYear}-12-30T00:00:00Z`,
    services: [{ name, qty: LIMITS.quantity, unitPrice: MAX_AMOUNT }],
  })
  await owner.setStatus(event, 'out')
  await owner.checkIn(event, { missingQty: LIMITS.quantity - 1, damagedQty: 1, damageNote: name })
  await owner.post(`/events/${event.id}/receipts`, {})
}

await createExtremeRecords(tenant.owner)

describe('a read succeeds when records have maximum values and unusual text', () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    test(formatRoute(route), () =>
      runWithRoute(route, async ({ sendRequest, request }) => {
        assert.equal((await sendRequest(request)).status, 200, logLines.at(-1))
      }),
    )
  }
})
