import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  buildReceipt,
  getDefaultAdjustments,
  getRentalLines,
  hashReceipt,
} from '../../rules/receipts/buildReceipt.js'
import { newMember, newOwner } from '../support/apiUser.js'
import {
  bookArchesAndVases,
  createDamagedReturn,
  listReceipts,
  saveReceipt,
} from '../support/billing.js'
import { openBusiness, setUpBookedEvent } from '../support/business.js'

const DAMAGE_BODY = {
  kind: 'damage',
  lines: [
    { name: 'Gold chair, lost', qty: 5, unitPrice: '45.00' },
    { name: 'Gold chair, repair', qty: 3, unitPrice: '15.00' },
  ],
}

function getPreviewHash(event, workspace) {
  const adjustments = getDefaultAdjustments('rental', event, workspace)
  const lines = getRentalLines(event)
  return hashReceipt(buildReceipt({ kind: 'rental', event, workspace, lines, adjustments }))
}

const getEvent = (user, { id }) => user.get(`/events/${id}`)

test('a receipt itemises the reservations and applies tax and deposit', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const receipt = await saveReceipt(owner, event, { taxPct: 8, deposit: '50.00' })
  assert.deepEqual(
    receipt.lines.map((line) => [line.name, line.qty, line.unitPrice, line.lineTotal]),
    [
      ['Gold arch', 2, '150.00', '300.00'],
      ['Bud vase', 4, '12.50', '50.00'],
    ],
  )
  assert.deepEqual([receipt.subtotal, receipt.tax, receipt.total], ['350.00', '28.00', '328.00'])
})

test('service lines are billed after the items', async (t) => {
  const services = [{ name: 'Set-up', qty: 2, unitPrice: '55.00' }]
  const { owner, event } = await setUpBookedEvent(t, { services })
  const receipt = await saveReceipt(owner, event)
  assert.deepEqual(receipt.lines.at(-1), { ...services[0], lineTotal: '110.00' })
})

test('adjustments default to the event’s, then the workspace’s', async (t) => {
  const { owner, event } = await setUpBookedEvent(t, { discount: '50.00', deposit: '20.00' })
  await owner.patch('/workspace', { taxPct: 10 })
  const { discount, taxPct, deposit } = await saveReceipt(owner, event)
  assert.deepEqual([discount, taxPct, deposit], ['50.00', '10', '20.00'])
})

test('an event’s tax rate of 0 overrides the workspace’s', async (t) => {
  const { owner, event } = await setUpBookedEvent(t, { taxPct: 0 })
  await owner.patch('/workspace', { taxPct: 10 })
  assert.equal((await saveReceipt(owner, event)).tax, '0.00')
})

test('the event stores the adjustments of its rental receipt', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event, { discount: '10.00', taxPct: 8, deposit: '50.00' })
  const { discount, taxPct, deposit } = await getEvent(owner, event)
  assert.deepEqual([discount, taxPct, deposit], ['10.00', 8, '50.00'])
})

test('a discount above the subtotal is a field error', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await assert.rejects(saveReceipt(owner, event, { discount: '350.01' }), /400.*"discount":/)
})

test('a rejected save takes no number', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await assert.rejects(saveReceipt(owner, event, { discount: '350.01' }))
  assert.equal((await saveReceipt(owner, event)).number, 1)
})

test('concurrent saves take consecutive numbers', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const receipts = await Promise.all(Array.from({ length: 5 }, () => saveReceipt(owner, event)))
  assert.deepEqual(receipts.map((receipt) => receipt.number).sort(), [1, 2, 3, 4, 5])
})

test('each workspace has its own number sequence', async (t) => {
  const { server, owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event)
  const otherOwner = await newOwner(server)
  assert.equal((await saveReceipt(otherOwner, await bookArchesAndVases(otherOwner))).number, 1)
})

test('a retry with the same idempotency key takes one number', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const headers = { 'Idempotency-Key': 'save-1' }
  const receipt = await saveReceipt(owner, event, {}, headers)
  assert.deepEqual(await saveReceipt(owner, event, {}, headers), receipt)
  assert.equal((await owner.get('/workspace')).receiptSeq, 1)
})

test('a rental receipt closes a returned event', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await createDamagedReturn(owner)
  await saveReceipt(owner, event)
  assert.equal((await getEvent(owner, event)).status, 'closed')
})

test('a receipt saved before the return changes no status', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event)
  assert.equal((await getEvent(owner, event)).status, 'booked')
})

test('a damage receipt repeats neither the rental, the discount nor the deposit', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await createDamagedReturn(owner, { taxPct: 8, discount: '9.00', deposit: '99.00' })
  assert.equal((await saveReceipt(owner, event, DAMAGE_BODY)).total, '291.60')
})

test('a damage receipt leaves its event unchanged', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await createDamagedReturn(owner)
  await saveReceipt(owner, event, { ...DAMAGE_BODY, discount: '5.00', taxPct: 3 })
  assert.deepEqual(await getEvent(owner, event), event)
})

test('a damage receipt without lines is a field error', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await assert.rejects(saveReceipt(owner, event, { kind: 'damage' }), /400.*"lines":/)
})

test('a receipt that matches its preview is saved', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const previewHash = getPreviewHash(event, owner.workspace)
  assert.equal((await saveReceipt(owner, event, { previewHash })).total, '350.00')
})

test('a save is rejected when the event changed after the preview', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const previewHash = getPreviewHash(event, owner.workspace)
  await owner.patch(`/events/${event.id}/reservations/${event.reservations[0].id}`, { qty: 1 })
  await assert.rejects(saveReceipt(owner, event, { previewHash }), /409.*stale_preview/)
})

test('a save is rejected when a colleague saved a receipt after the preview', async (t) => {
  const { server, owner, event } = await setUpBookedEvent(t)
  await saveReceipt(await newMember(server, owner), event)
  await assert.rejects(saveReceipt(owner, event, { earlierReceiptCount: 0 }), /409.*stale_preview/)
})

async function setUpForeignReceipt(t) {
  const { server, owner, event } = await setUpBookedEvent(t)
  const receipt = await saveReceipt(owner, event)
  return { event, receipt, otherOwner: await newOwner(server) }
}

test('another workspace cannot create a receipt for the event', async (t) => {
  const { event, otherOwner } = await setUpForeignReceipt(t)
  await assert.rejects(saveReceipt(otherOwner, event), /404.*not_found/)
})

test('another workspace cannot read a receipt', async (t) => {
  const { receipt, otherOwner } = await setUpForeignReceipt(t)
  await assert.rejects(otherOwner.get(`/receipts/${receipt.id}`), /404.*not_found/)
  assert.deepEqual(await listReceipts(otherOwner), [])
})

test('another workspace cannot void a receipt', async (t) => {
  const { receipt, otherOwner } = await setUpForeignReceipt(t)
  await assert.rejects(
    otherOwner.post(`/receipts/${receipt.id}/status`, { status: 'void' }),
    /not_found/,
  )
})
