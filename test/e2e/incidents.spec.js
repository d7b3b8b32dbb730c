import { getEventTimes } from '../support/warehouse.js'
import {
  dropNextResponse,
  expect,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures.js'

/** Creates 10 lanterns and a returned event at which 5 of them went missing. */
async function createMissingLanterns(owner) {
  const item = await owner.addItem({ name: 'Lantern', qtyOwned: 10 })
  const event = await owner.book(item, 10, { name: 'Gala', ...getEventTimes(-3) })
  await owner.setStatus(event, 'out')
  await owner.checkIn(event, { returnedQty: 5, missingQty: 5 })
  return {
    item,
    event,
    fetchQtyOwned: async () => (await owner.get(`/items/${item.id}`)).qtyOwned,
    postUnits: (resource, qty) =>
      owner.post(`/events/${event.id}/${resource}`, {
        reservationId: event.reservations[0].id,
        qty,
      }),
  }
}

const blockSync = (page) => page.route('**/changes?*', (route) => route.abort())

async function submitWriteOff(page, qty) {
  await getField(page, 'How many, Lantern').fill(String(qty))
  await pressButton(page, `Write off ${qty}`)
}

async function writeOffWithLostResponse(page, qty) {
  await dropNextResponse(page, '**/write-offs')
  await submitWriteOff(page, qty)
  await expect(getButton(page, 'Retry')).toBeVisible()
}

test('a write-off repeated from a reopened sheet applies once', async ({ page, owner, signIn }) => {
  const { fetchQtyOwned } = await createMissingLanterns(owner)
  await signIn(page, owner, '/repairs')
  await pressButton(page, 'Write off, Lantern')
  await blockSync(page)
  await writeOffWithLostResponse(page, 2)

  await pressButton(getSheet(page), 'Close')
  await pressButton(page, 'Write off, Lantern')
  await submitWriteOff(page, 2)

  await expect(getSheet(page)).toBeHidden()
  expect(await fetchQtyOwned()).toBe(8)
})

test('a write-off repeated after its result is shown applies again', async ({
  page,
  owner,
  signIn,
}) => {
  const { fetchQtyOwned } = await createMissingLanterns(owner)
  await signIn(page, owner, '/repairs')
  await pressButton(page, 'Write off, Lantern')
  await writeOffWithLostResponse(page, 2)
  await pressButton(getSheet(page), 'Close')
  await expect(getText(page, '3 missing')).toBeVisible()

  await pressButton(page, 'Write off, Lantern')
  await submitWriteOff(page, 2)

  await expect(getSheet(page)).toBeHidden()
  expect(await fetchQtyOwned()).toBe(6)
})

test('Retry keeps its quantity after a sync shows the lost write-off', async ({
  page,
  owner,
  signIn,
}) => {
  const { fetchQtyOwned } = await createMissingLanterns(owner)
  await signIn(page, owner, '/repairs')
  await pressButton(page, 'Write off, Lantern')
  await writeOffWithLostResponse(page, 4)
  await expect(getText(page, '1 missing')).toBeVisible()

  await pressButton(page, 'Retry')

  await expect(getSheet(page)).toBeHidden()
  expect(await fetchQtyOwned()).toBe(6)
})

for (const qty of [2, 5]) {
  test(`writing off ${qty} of 5 names the short event without a sync`, async ({
    page,
    owner,
    signIn,
  }) => {
    const { item } = await createMissingLanterns(owner)
    await owner.patch(`/items/${item.id}`, { qtyOwned: 15 })
    await owner.book(item, 10, getEventTimes(4))
    await owner.patch(`/items/${item.id}`, { qtyOwned: 10 })
    await signIn(page, owner, '/repairs')
    await pressButton(page, 'Write off, Lantern')
    await blockSync(page)

    await submitWriteOff(page, qty)

    await expect(getText(getSheet(page), 'Lantern: 5 short')).toBeVisible()
  })
}

test('a refused write-off offers the quantity that is left', async ({ page, owner, signIn }) => {
  const { postUnits } = await createMissingLanterns(owner)
  await signIn(page, owner, '/repairs')
  await pressButton(page, 'Write off, Lantern')
  await page.route('**/write-offs', (route) => postUnits('found', 3).then(() => route.continue()))

  await submitWriteOff(page, 5)

  await expect(getText(page, 'Lantern: only 2 can be written off.')).toBeVisible()
  await expect(getButton(page, 'Write off 2')).toBeVisible()
})

test('a write-off is not offered once every unit is found', async ({ page, owner, signIn }) => {
  const { postUnits } = await createMissingLanterns(owner)
  await signIn(page, owner, '/repairs')
  await pressButton(page, 'Write off, Lantern')

  await postUnits('found', 5)
  await page.clock.fastForward(10_000)

  await expect(getButton(getSheet(page), 'Done')).toBeVisible()
  await expect(getButton(getSheet(page), /^Write off/)).toBeHidden()
})

test('an event’s line separates written-off units from missing ones', async ({
  page,
  owner,
  signIn,
}) => {
  const { event, postUnits } = await createMissingLanterns(owner)
  await postUnits('write-offs', 2)
  await signIn(page, owner, `/events/${event.id}`)
  await expect(getText(page, '5 returned · 3 missing · 2 written off')).toBeVisible()
})
