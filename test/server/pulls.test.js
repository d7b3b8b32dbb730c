import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember, newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { bookGala, recordPull } from '../support/warehouse.js'

async function setUpGala(testContext) {
  const business = await openBusiness(testContext)
  return { ...business, ...(await bookGala(business.owner)) }
}

test('pulls of different items by two users are merged', async (t) => {
  const { server, owner, event, arch, chair, vase } = await setUpGala(t)
  await recordPull(owner, event, chair, 120)
  const { pulled } = await recordPull(await newMember(server, owner), event, vase, 12)
  assert.deepEqual(pulled, { [arch.id]: 0, [chair.id]: 120, [vase.id]: 12 })
})

test('pulls of the same item are not summed', async (t) => {
  const { owner, event, chair } = await setUpGala(t)
  await recordPull(owner, event, chair, 120)
  assert.equal((await recordPull(owner, event, chair, 120)).pulled[chair.id], 120)
})

test('a quantity of 0 removes the pull', async (t) => {
  const { owner, event, chair } = await setUpGala(t)
  await recordPull(owner, event, chair, 120)
  assert.deepEqual((await recordPull(owner, event, chair, 0)).pulled, {})
})

test('a pull is recorded after the event was cancelled', async (t) => {
  const { owner, event, chair } = await setUpGala(t)
  await owner.setStatus(event, 'cancelled')
  assert.equal((await recordPull(owner, event, chair, 120)).pulled[chair.id], 120)
})

test('a pull is recorded while the line is short', async (t) => {
  const { owner, event, chair } = await setUpGala(t)
  await owner.patch(`/items/${chair.id}`, { qtyOwned: 100 })
  assert.equal((await recordPull(owner, event, chair, 100)).pulled[chair.id], 100)
})

test('a negative quantity is invalid', async (t) => {
  const { owner, event, chair } = await setUpGala(t)
  await assert.rejects(recordPull(owner, event, chair, -1), /400/)
})

test('an item from another workspace is not found', async (t) => {
  const { server, owner, event } = await setUpGala(t)
  const otherOwner = await newOwner(server)
  await assert.rejects(recordPull(owner, event, await otherOwner.addItem(), 1), /404/)
})
