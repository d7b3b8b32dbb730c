import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sweepPhotos } from '../../server/photos/sweep.js'
import { newMember } from '../support/apiUser.js'
import { bookArchesAndVases, listReceipts, saveReceipt } from '../support/billing.js'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'
import { uploadPhoto } from '../support/uploads.js'

async function createSavedReceipt(t) {
  const { server, owner } = await openBusiness(t)
  await owner.patch('/workspace', { logoUrl: await uploadPhoto(owner) })
  const event = await bookArchesAndVases(owner)
  return { server, owner, event, receipt: await saveReceipt(owner, event) }
}

const setStatus = (user, { id }, status) => user.post(`/receipts/${id}/status`, { status })

const listStatuses = async (user) => (await listReceipts(user)).map((receipt) => receipt.status)

test('a saved receipt ignores later changes to the business, event and items', async (t) => {
  const { owner, event, receipt } = await createSavedReceipt(t)
  const [line] = event.reservations
  await owner.patch('/workspace', { name: 'New name', currency: 'EUR', logoUrl: null })
  await owner.patch(`/events/${event.id}`, { clientName: 'New client', startAt: june(20) })
  await owner.patch(`/events/${event.id}/reservations/${line.id}`, { unitPrice: '1.00' })
  await owner.patch(`/items/${line.itemId}`, { name: 'Silver arch' })
  assert.deepEqual(await owner.get(`/receipts/${receipt.id}`), receipt)
})

test('the photo sweep keeps a logo that only a receipt references', async (t) => {
  const { server, owner, receipt } = await createSavedReceipt(t)
  await owner.patch('/workspace', { logoUrl: null })
  await sweepPhotos(server.services)
  server.setTime('2028-06-01T00:00:00.000Z')
  await sweepPhotos(server.services)
  assert.equal((await fetch(server.url + receipt.logoUrl)).status, 200)
})

test('the change feed carries a receipt’s summary without its lines', async (t) => {
  const { owner, receipt } = await createSavedReceipt(t)
  const { record } = (await owner.get('/changes')).rows.find((row) => row.id === receipt.id)
  assert.deepEqual(
    [record.clientName, record.total, record.lines],
    ['Ada Obi', '350.00', undefined],
  )
})

test('a void receipt’s number is not reused', async (t) => {
  const { owner, event, receipt } = await createSavedReceipt(t)
  await setStatus(owner, receipt, 'void')
  assert.equal((await saveReceipt(owner, event)).number, 2)
})

test('a void receipt cannot be marked replaced', async (t) => {
  const { owner, receipt } = await createSavedReceipt(t)
  await setStatus(owner, receipt, 'void')
  await assert.rejects(setStatus(owner, receipt, 'replaced'), /409.*wrong_status/)
})

test('a member cannot void a receipt', async (t) => {
  const { server, owner, receipt } = await createSavedReceipt(t)
  const member = await newMember(server, owner)
  await assert.rejects(setStatus(member, receipt, 'void'), /403.*owner_only/)
})

test('a member cannot replace a receipt', async (t) => {
  const { server, owner, event } = await createSavedReceipt(t)
  const member = await newMember(server, owner)
  await assert.rejects(saveReceipt(member, event, { replacesEarlier: true }), /403.*owner_only/)
})

test('replacesEarlier replaces only receipts of the same kind', async (t) => {
  const { owner, event } = await createSavedReceipt(t)
  const lines = [{ name: 'Repair', qty: 1, unitPrice: '15.00' }]
  await saveReceipt(owner, event, { kind: 'damage', lines })
  await saveReceipt(owner, event, { replacesEarlier: true })
  assert.deepEqual(await listStatuses(owner), ['replaced', 'issued', 'issued'])
})

test('the event’s history records a receipt’s status changes', async (t) => {
  const { owner, event, receipt } = await createSavedReceipt(t)
  await setStatus(owner, receipt, 'void')
  const { rows } = await owner.get(`/events/${event.id}/history`)
  const changes = rows.flatMap((row) => row.changes).filter(({ field }) => field === 'receipt')
  const expected = { field: 'receipt', receiptId: receipt.id, number: 1, kind: 'rental' }
  assert.deepEqual(changes, [
    { ...expected, from: 'issued', to: 'void' },
    { ...expected, from: null, to: 'issued' },
  ])
})
