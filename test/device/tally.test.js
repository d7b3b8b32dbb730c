import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Refusal } from '../../rules/refusal.js'
import { EMPTY_COUNT } from '../../rules/warehouse/tally.js'
import { createTallyStore } from '../../src/store/tallyStore.js'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'
import { fetchLine, markGalaOut } from '../support/warehouse.js'

/** `network.fault` is null, 'dropRequest' or 'dropResponse'. */
function createFaultyServices(server, network) {
  const services = createTestServices(server)
  async function sendRequest(request) {
    if (!network.fault) return services.backendClient.sendRequest(request)
    if (network.fault === 'dropResponse') await services.backendClient.sendRequest(request)
    throw new Refusal('offline', 'Offline')
  }
  return { ...services, backendClient: { ...services.backendClient, sendRequest } }
}

async function setUpTally(testContext) {
  const { server, owner } = await openBusiness(testContext)
  const { event, chair } = await markGalaOut(owner)
  const lineId = (await fetchLine(owner, event, chair)).id
  const network = { fault: null }
  const services = createFaultyServices(server, network)

  /** Starts the app on the same storage, which after the first call is a restart. */
  async function startApp(user = owner) {
    const { replica } = await createSignedInDevice(server, user, services)
    const store = createTallyStore(services, replica)
    await store.loadTallies()
    return {
      store,
      setCount: (count) =>
        store.updateCounts(event.id, () => ({ [lineId]: { ...EMPTY_COUNT, ...count } })),
      getCount: () => store.getState().tallies.get(event.id)?.counts[lineId],
      submitTally: () => store.submitTally(event.id),
      async submitWithFault(fault) {
        network.fault = fault
        await assert.rejects(store.submitTally(event.id), { code: 'offline' })
        network.fault = null
      },
    }
  }

  const fetchChairLine = () => fetchLine(owner, event, chair)
  return { server, owner, event, services, startApp, fetchChairLine, app: await startApp() }
}

test('a tally survives a restart', async (t) => {
  const { app, startApp } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  assert.equal((await startApp()).getCount().returnedQty, 30)
})

test('another user on the same device does not see the tally', async (t) => {
  const { server, owner, app, startApp } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  const memberApp = await startApp(await newMember(server, owner))
  assert.equal(memberApp.getCount(), undefined)
})

test('a submitted tally is removed from storage', async (t) => {
  const { app, services } = await setUpTally(t)
  await app.setCount({ returnedQty: 27, damagedQty: 3, maxRepairQty: 3, damageNote: 'Split seat' })
  await app.submitTally()
  assert.deepEqual(await services.storage.listKeys('tallies/'), [])
})

test('two identical tallies in a row are both counted', async (t) => {
  const { app, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await app.submitTally()
  await app.setCount({ returnedQty: 30 })
  await app.submitTally()
  assert.equal((await fetchChairLine()).returnedQty, 60)
})

test('a lost response is counted once after a restart', async (t) => {
  const { app, startApp, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await app.submitWithFault('dropResponse')
  await (await startApp()).submitTally()
  assert.equal((await fetchChairLine()).returnedQty, 30)
})

test('a tally edited after a lost response adds only the difference', async (t) => {
  const { app, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 10 })
  await app.submitWithFault('dropRequest')
  await app.setCount({ returnedQty: 30 })
  await app.submitWithFault('dropResponse')
  await app.setCount({ returnedQty: 45 })
  await app.submitTally()
  assert.equal((await fetchChairLine()).returnedQty, 45)
})

test('a damage note is saved once when the tally is edited after a lost response', async (t) => {
  const { app, fetchChairLine } = await setUpTally(t)
  await app.setCount({ damagedQty: 3, damageNote: 'Split seat' })
  await app.submitWithFault('dropResponse')
  await app.setCount({ damagedQty: 3, damageNote: 'Split seat', returnedQty: 117 })
  await app.submitTally()
  assert.equal((await fetchChairLine()).damageReports.length, 1)
})

test('reconciling clears a tally whose response was lost', async (t) => {
  const { app, startApp } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await app.submitWithFault('dropResponse')
  const restartedApp = await startApp()
  await restartedApp.store.reconcileTallies()
  assert.equal(restartedApp.getCount(), undefined)
})

test('reconciling does not submit a tally that never reached the server', async (t) => {
  const { owner, event, app, startApp, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await app.submitWithFault('dropRequest')
  await owner.patch(`/events/${event.id}`, { notes: 'Changes the revision' })
  await (await startApp()).store.reconcileTallies()
  assert.equal((await fetchChairLine()).returnedQty, 0)
})

test('a rejected tally is kept', async (t) => {
  const { owner, event, app } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await owner.checkIn(event, {}, { returnedQty: 100 })
  await assert.rejects(app.submitTally(), { code: 'wrong_count' })
  assert.equal(app.getCount().returnedQty, 30)
})

test('a tally that another window submitted is not added again after an edit', async (t) => {
  const { app, startApp, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await (await startApp()).submitTally()
  await app.setCount({ returnedQty: 31 })
  await assert.rejects(app.submitTally(), { code: 'saved_elsewhere' })
  assert.equal((await fetchChairLine()).returnedQty, 30)
})

test('retrying a tally that another window submitted adds nothing', async (t) => {
  const { app, startApp, fetchChairLine } = await setUpTally(t)
  await app.setCount({ returnedQty: 30 })
  await (await startApp()).submitTally()
  await app.setCount({ returnedQty: 31 })
  await assert.rejects(app.submitTally(), { code: 'saved_elsewhere' })
  await app.submitTally()
  assert.equal((await fetchChairLine()).returnedQty, 30)
})

test('a tally can be submitted when storage is full', async (t) => {
  const { app, services, fetchChairLine } = await setUpTally(t)
  t.mock.method(services.storage, 'setValue', () => Promise.reject(new Error('SQLITE_FULL')))
  await app.setCount({ returnedQty: 30 })
  await app.submitTally()
  assert.equal((await fetchChairLine()).returnedQty, 30)
})
