// The server accepts each fix that the Conflict sheet offers, for each request that can be short.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { indexById } from '../../rules/collections.js'
import { buildRequestConflict } from '../../rules/events/conflicts.js'
import { withDetails } from '../../rules/events/dates.js'
import { findFixOptions, getShortQuantity } from '../../rules/events/fixOptions.js'
import { withAdded, withLineChanged } from '../../rules/events/lines.js'
import { copyOfEvent, newEvent } from '../../rules/events/newEvent.js'
import { eventRequests } from '../../src/services/requests/eventRequests.js'
import { openBusiness } from '../support/business.js'
import { june, TEST_NOW } from '../support/dates.js'

const FRIDAY = { startAt: june(11, 14), endAt: june(11, 22) }
const SATURDAY = { startAt: june(12, 14), endAt: june(12, 22) }
const NEXT_SATURDAY = { startAt: june(19, 14), endAt: june(19, 22) }

function buildRaise(savedEvent, qty) {
  const lineId = savedEvent.reservations[0].id
  return {
    request: eventRequests.patchLine(savedEvent.id, lineId, { qty }),
    proposedEvent: withLineChanged(savedEvent, lineId, { qty }),
  }
}

// Each returns a `request` for 100 owned chairs on SATURDAY, with its `proposedEvent`.
const BOOKING_BUILDERS = {
  async 'a new event'(owner, item) {
    const details = { name: 'Gala', clientName: 'Ada Obi', ...SATURDAY }
    return {
      request: eventRequests.addEvent({ ...details, lines: [{ itemId: item.id, qty: 100 }] }),
      proposedEvent: withAdded(newEvent(details), [{ item, qty: 100 }]),
    }
  },
  async 'an added line'(owner, item) {
    const event = await owner.addEvent(SATURDAY)
    return {
      request: eventRequests.reserveItems(event.id, [{ itemId: item.id, qty: 100 }]),
      proposedEvent: withAdded(event, [{ item, qty: 100 }]),
    }
  },
  async 'a deploy onto an existing line'(owner, item) {
    const event = await owner.book(item, 30, SATURDAY)
    const lines = [{ itemId: item.id, qty: 70 }]
    const backdrop = await owner.post('/backdrops', { name: 'Aisle', type: 'other', lines })
    return {
      request: eventRequests.deployBackdrop(event.id, backdrop.id),
      proposedEvent: withAdded(event, [{ item, qty: 70 }]),
    }
  },
  async 'a raised line with a sub-hire'(owner, item) {
    const lines = [{ itemId: item.id, qty: 30, subHiredQty: 10 }]
    return buildRaise(await owner.addEvent({ ...SATURDAY, lines }), 110)
  },
  async 'a raised line that is out'(owner, item) {
    return buildRaise(await owner.setStatus(await owner.book(item, 30, SATURDAY), 'out'), 100)
  },
  async 'a move'(owner, item) {
    const event = await owner.book(item, 100, NEXT_SATURDAY)
    return {
      request: eventRequests.patchEvent(event.id, SATURDAY),
      proposedEvent: withDetails(event, SATURDAY),
    }
  },
  async 'a duplicate'(owner, item) {
    const event = await owner.book(item, 100, NEXT_SATURDAY)
    return {
      request: eventRequests.duplicateEvent(event.id, SATURDAY),
      proposedEvent: copyOfEvent(event, SATURDAY),
    }
  },
  async 'a restore'(owner, item) {
    const event = await owner.setStatus(await owner.book(item, 100, SATURDAY), 'cancelled')
    return {
      request: eventRequests.setStatus(event.id, 'booked'),
      proposedEvent: { ...event, status: 'booked' },
    }
  },
}

const FIX_SELECTORS = {
  substitute: (options) => options.similarFixes,
  'early return': (options) => options.earlyReturnOptions[0],
  reduce: (options) => [options.reduceFix],
  revert: (options) => [options.revertFix],
  'sub-hire': (options, shortage) => [
    { type: 'subHire', itemId: shortage.itemId, qty: getShortQuantity(shortage) },
  ],
}

/** Returns the response to the booking when it is resent with the fixes from `selectFixes`. */
async function resolveConflict(owner, buildBooking, selectFixes) {
  const chair = await owner.addItem({ name: 'Gold chair', qtyOwned: 200 })
  const substitute = await owner.addItem({ name: 'Silver chair', qtyOwned: 20 })
  const { request, proposedEvent } = await buildBooking(owner, chair)
  await owner.book(chair, 120, FRIDAY)
  const sendBooking = (fixes) =>
    owner.send(request.method, request.path, { ...request.body, fixes })

  const { shortages } = (await sendBooking([])).body.error
  const events = indexById((await owner.get('/events')).rows)
  const conflict = buildRequestConflict(
    { items: indexById([chair, substitute]), events, reuseStock: false, now: Date.parse(TEST_NOW) },
    { savedEvent: events.get(proposedEvent.id) ?? null, proposedEvent, fixes: [], shortages },
  )
  const [shortage] = conflict.shortages
  const options = findFixOptions({ ...conflict, shortage }, { similarItems: [substitute] })
  return sendBooking(selectFixes(options, shortage))
}

for (const [bookingName, buildBooking] of Object.entries(BOOKING_BUILDERS)) {
  test(`the fixes offered for ${bookingName}`, async (t) => {
    const { owner } = await openBusiness(t)
    for (const [fixName, selectFixes] of Object.entries(FIX_SELECTORS)) {
      // An event that is already out holds its chairs before FRIDAY has ended.
      if (bookingName.endsWith('is out') && fixName === 'early return') continue
      await t.test(`${fixName} saves`, async () => {
        const { body } = await resolveConflict(owner, buildBooking, selectFixes)
        assert.equal(body.error, undefined)
      })
    }
  })
}
