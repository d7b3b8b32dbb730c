import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newOwner } from '../support/apiUser.js'
import { saveReceipt } from '../support/billing.js'
import { openBusiness, setUpBookedEvent } from '../support/business.js'

const getReports = async (user, query = '') =>
  (await user.get(`/insights/billing${query}`)).currencies

test('billed is after the discount and excludes tax and deposit', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event, { discount: '50.00', taxPct: 8, deposit: '100.00' })
  const [{ months }] = await getReports(owner)
  assert.deepEqual(months.at(-1), {
    startAt: '2027-05-01T00:00:00.000Z',
    billed: '300.00',
    tax: '24.00',
    receiptCount: 1,
  })
})

for (const status of ['void', 'replaced']) {
  test(`a ${status} receipt is excluded`, async (t) => {
    const { owner, event } = await setUpBookedEvent(t)
    const receipt = await saveReceipt(owner, event)
    await owner.post(`/receipts/${receipt.id}/status`, { status })
    const [{ billed, topEarners }] = await getReports(owner)
    assert.deepEqual([billed, topEarners], ['0.00', []])
  })
}

test('each currency has its own report, the current one first', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event)
  await owner.patch('/workspace', { currency: 'EUR' })
  await saveReceipt(owner, event, { discount: '50.00' })
  const totals = (await getReports(owner)).map(({ currency, billed }) => `${currency} ${billed}`)
  assert.deepEqual(totals, ['EUR 300.00', 'USD 350.00'])
})

test('a receipt is assigned to a month by the caller’s month boundaries', async (t) => {
  const { server, owner, event } = await setUpBookedEvent(t)
  server.setTime('2027-06-01T03:00:00.000Z')
  await saveReceipt(owner, event)
  const losAngelesMonths = '?monthStarts=2027-05-01T07:00:00Z,2027-06-01T07:00:00Z'
  const [{ months }] = await getReports(owner, losAngelesMonths)
  assert.deepEqual(
    months.map((month) => month.billed),
    ['350.00', '0.00'],
  )
})

test('month boundaries in descending order are rejected', async (t) => {
  const { owner } = await openBusiness(t)
  const query = '?monthStarts=2027-06-01T00:00:00Z,2027-05-01T00:00:00Z'
  await assert.rejects(getReports(owner, query), /400.*monthStarts/)
})

test('top earners sum item lines across receipts and omit services', async (t) => {
  const services = [{ name: 'Delivery', qty: 1, unitPrice: '999.00' }]
  const { owner, event } = await setUpBookedEvent(t, { services })
  await saveReceipt(owner, event)
  await saveReceipt(owner, event)
  const [{ topEarners }] = await getReports(owner)
  assert.deepEqual(
    topEarners.map(({ name, qty, earned }) => [name, qty, earned]),
    [
      ['Gold arch', 4, '600.00'],
      ['Bud vase', 8, '100.00'],
    ],
  )
})

test('damage receipts count as billed and are also reported separately', async (t) => {
  const { owner, event } = await setUpBookedEvent(t)
  const lines = [{ name: 'Repair', qty: 3, unitPrice: '15.00' }]
  await saveReceipt(owner, event)
  await saveReceipt(owner, event, { kind: 'damage', lines })
  const [{ billed, damageBilled }] = await getReports(owner)
  assert.deepEqual([billed, damageBilled], ['395.00', '45.00'])
})

test('another workspace’s receipts are excluded', async (t) => {
  const { server, owner, event } = await setUpBookedEvent(t)
  await saveReceipt(owner, event)
  const [{ receiptCount }] = await getReports(await newOwner(server))
  assert.equal(receiptCount, 0)
})
