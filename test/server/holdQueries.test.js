import assert from 'node:assert/strict'
import { test } from 'node:test'
import { FOREVER } from '../../rules/time.js'
import { listHoldingEvents } from '../../server/events/holdQueries.js'
import { openBusiness } from '../support/business.js'
import { TEST_NOW } from '../support/dates.js'

const CHECK_IN_TIME = Date.parse(TEST_NOW)

/** Books one unit, and checks it in at CHECK_IN_TIME if there are `counts`. */
async function countLoadedEvents(testContext, { counts, checkedInAfter }) {
  const { server, owner } = await openBusiness(testContext)
  const item = await owner.addItem()
  const event = await owner.book(item, 1)
  if (counts) await owner.checkIn(await owner.setStatus(event, 'out'), counts)
  const call = { db: server.services.db, workspaceId: owner.workspace.id }
  return listHoldingEvents(call, [item.id], { from: 0, until: FOREVER, checkedInAfter }).length
}

test('a returned event is not loaded once its turnaround is over', async (t) => {
  const scenario = { counts: { returnedQty: 1 }, checkedInAfter: CHECK_IN_TIME }
  assert.equal(await countLoadedEvents(t, scenario), 0)
})

test('a returned event is loaded during its turnaround', async (t) => {
  const scenario = { counts: { returnedQty: 1 }, checkedInAfter: CHECK_IN_TIME - 1 }
  assert.equal(await countLoadedEvents(t, scenario), 1)
})

test('a returned event with a missing unit is loaded however old it is', async (t) => {
  const scenario = { counts: { missingQty: 1 }, checkedInAfter: Date.UTC(2100) }
  assert.equal(await countLoadedEvents(t, scenario), 1)
})

test('a booked event is loaded however old it is', async (t) => {
  assert.equal(await countLoadedEvents(t, { checkedInAfter: Date.UTC(2100) }), 1)
})
