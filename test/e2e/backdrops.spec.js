import { LIMITS } from '../../rules/limits.js'
import { june } from '../support/dates.js'
import {
  fetchQuantities,
  fillFields,
  getEventTitle,
  getLineRow,
  selectItem,
  selectMenuAction,
} from './bookingSteps.js'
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

/** Creates the backdrop "Golden hour": 1 of 1 arch, 4 of 20 drapes and 2 of 10 vases. */
async function createBackdrop(owner) {
  const arch = await owner.addItem({ name: 'Gold arch', qtyOwned: 1, rentalPrice: '150.00' })
  const drape = await owner.addItem({ name: 'Drape', qtyOwned: 20, rentalPrice: '12.50' })
  const vase = await owner.addItem({ name: 'Vase', qtyOwned: 10, rentalPrice: '5.00' })
  const backdrop = await owner.post('/backdrops', {
    name: 'Golden hour',
    type: 'arch',
    lines: [
      { itemId: arch.id, qty: 1 },
      { itemId: drape.id, qty: 4 },
      { itemId: vase.id, qty: 2 },
    ],
  })
  return { backdrop, arch, drape, vase }
}

async function deployFromEvent(page) {
  await pressButton(page, 'Deploy backdrop')
  await pressButton(getSheet(page), /^Golden hour/)
}

async function openBackdropsFor14June(page) {
  await page.getByRole('tab', { name: 'Backdrops' }).click()
  await pressButton(page, /^Check a date/)
  await pressButton(page, 'Next month')
  await pressButton(page, /14 June/)
}

test('acceptance check 6: a deploy with one short line lists it and adds nothing', async ({
  page,
  owner,
  signIn,
}) => {
  const { backdrop, arch } = await createBackdrop(owner)
  await owner.book(arch, 1, { name: 'Gala' })
  const event = await owner.addEvent({ name: 'Wedding' })
  await signIn(page, owner, `/backdrops/${backdrop.id}`)
  await pressButton(page, 'Deploy to event')
  await pressButton(getSheet(page), /^Wedding.*1 item short/)

  await expect(getSheet(page).getByRole('group')).toHaveAccessibleName('Gold arch')
  expect(await fetchQuantities(owner, event)).toEqual({})
})

test('fixes for several short lines are saved together', async ({ page, owner, signIn }) => {
  const { arch, drape } = await createBackdrop(owner)
  await owner.book(arch, 1)
  await owner.book(drape, 17)
  const event = await owner.addEvent()
  await signIn(page, owner, `/events/${event.id}`)
  await deployFromEvent(page)

  await pressButton(page, 'Reduce to 3')
  await expect(page.getByText('1 fix chosen')).toBeVisible()
  expect(await fetchQuantities(owner, event)).toEqual({})

  await pressButton(page, 'Remove the line')
  await expect(getSheet(page)).toBeHidden()
  expect(await fetchQuantities(owner, event)).toEqual({ Drape: 3, Vase: 2 })
})

test('retrying a deploy whose response was lost adds its lines once', async ({
  page,
  owner,
  signIn,
}) => {
  await createBackdrop(owner)
  const event = await owner.addEvent()
  await signIn(page, owner, `/events/${event.id}`)
  await dropNextResponse(page, '**/deploy')
  await deployFromEvent(page)
  await pressButton(page, 'Retry')

  await expect(getText(page, 'Saved to Wedding.')).toBeVisible()
  expect(await fetchQuantities(owner, event)).toEqual({ 'Gold arch': 1, Drape: 4, Vase: 2 })
})

test('removing a deployed backdrop keeps the units that were added separately', async ({
  page,
  owner,
  signIn,
}) => {
  const { drape } = await createBackdrop(owner)
  const event = await owner.book(drape, 6)
  await signIn(page, owner, `/events/${event.id}`)
  await deployFromEvent(page)
  await pressButton(page, 'Remove Golden hour')
  await pressButton(getSheet(page), 'Remove')

  await expect(getButton(page, 'Remove Golden hour')).toBeHidden()
  expect(await fetchQuantities(owner, event)).toEqual({ Drape: 6 })
})

test('a new backdrop shows its total rental value', async ({ page, owner, signIn }) => {
  await owner.addItem({ name: 'Drape', qtyOwned: 20, rentalPrice: '12.50' })
  await signIn(page, owner, '/backdrops')
  await pressButton(page, 'Create first backdrop')
  await getField(page, 'Name').fill('Draped stage')
  await selectItem(page, 'Drape', 4)
  await pressButton(page, 'Add 1 item')
  await pressButton(page, 'Save')
  await expect(getText(page, 'Rental value').locator('..')).toContainText('$50.00')
})

test('reordered lines are saved in their new order', async ({ page, owner, signIn }) => {
  const { backdrop, arch, drape, vase } = await createBackdrop(owner)
  await signIn(page, owner, `/backdrops/${backdrop.id}`)
  await pressButton(page, 'Edit backdrop')
  await pressButton(page, 'Move Vase up')
  await pressButton(page, 'Save')

  await expect(getButton(page, 'Deploy to event')).toBeVisible()
  const { lines } = await owner.get(`/backdrops/${backdrop.id}`)
  expect(lines.map((line) => line.itemId)).toEqual([arch.id, vase.id, drape.id])
})

test('a line whose summed quantity is over the limit shows an error', async ({
  page,
  owner,
  signIn,
}) => {
  const { backdrop } = await createBackdrop(owner)
  await signIn(page, owner, `/backdrop-editor?backdropId=${backdrop.id}`)
  await pressButton(page, 'Add items')
  await pressButton(page, 'Add Drape')
  await getField(getSheet(page), 'Drape quantity').fill(String(LIMITS.quantity))
  await pressButton(page, 'Add 1 item')
  await pressButton(page, 'Save')
  await expect(page.getByRole('alert')).toHaveText(`Enter ${LIMITS.quantity} or less.`)
})

test('deleting a backdrop returns to the Backdrops tab', async ({ page, owner, signIn }) => {
  const { backdrop } = await createBackdrop(owner)
  await signIn(page, owner, `/backdrops/${backdrop.id}`)
  await pressButton(page, 'Edit backdrop')
  await pressButton(page, 'Delete backdrop')
  await pressButton(getSheet(page), 'Delete')
  await expect(getText(page, 'No backdrops yet')).toBeVisible()
})

test('an event’s lines are saved as a backdrop', async ({ page, owner, signIn }) => {
  const drape = await owner.addItem({ name: 'Drape', qtyOwned: 20 })
  const event = await owner.book(drape, 6)
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'Save as a backdrop')
  await getField(page, 'Name').fill('Draped stage')
  await pressButton(page, 'Save')

  await expect(getButton(page, 'Deploy to event')).toBeVisible()
  const { rows: backdrops } = await owner.get('/backdrops')
  expect(backdrops[0].lines).toEqual([{ itemId: drape.id, qty: 6, order: 0 }])
})

test('an event started from a backdrop is created with it deployed', async ({
  page,
  owner,
  signIn,
}) => {
  const { backdrop } = await createBackdrop(owner)
  await signIn(
    page,
    owner,
    `/event-editor?backdropId=${backdrop.id}&startAt=${june(10)}&endAt=${june(11)}`,
  )
  await fillFields(page, { 'Event name': 'Wedding', 'Client name': 'Ada Obi' })
  await pressButton(page, 'Save')

  await expect(getEventTitle(page, 'Wedding')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Golden hour' })).toBeVisible()
  await expect(getLineRow(page, 'Drape', 4)).toBeVisible()
})

test('an event started from an empty backdrop is saved', async ({ page, owner, signIn }) => {
  await owner.post('/backdrops', { name: 'Moon gate', type: 'arch' })
  await signIn(page, owner)
  await openBackdropsFor14June(page)
  await pressButton(page, /Moon gate/)
  await expect(getButton(page, 'Edit backdrop')).toBeVisible()
  await pressButton(page, 'Start an event')
  await fillFields(page, { 'Event name': 'Wedding', 'Client name': 'Ada Obi' })
  await pressButton(page, 'Save')
  await expect(getEventTitle(page, 'Wedding')).toBeVisible()
})

test('the date chip counts a turnaround that runs into the next booking', async ({
  page,
  owner,
  signIn,
}) => {
  const { drape } = await createBackdrop(owner)
  await owner.patch(`/items/${drape.id}`, { turnaroundHours: 24 })
  await owner.book(drape, 20, { startAt: june(15), endAt: june(16) })
  await signIn(page, owner)
  await openBackdropsFor14June(page)
  await expect(getButton(page, /Golden hour/)).toContainText('1 of 3 items short')
})

test('a new event from the event picker starts on the date chip’s day', async ({
  page,
  owner,
  signIn,
}) => {
  await createBackdrop(owner)
  await signIn(page, owner)
  await openBackdropsFor14June(page)
  await pressButton(page, /Golden hour/)
  await pressButton(page, 'Deploy to event')
  await pressButton(page, 'Start a new event')
  await expect(getField(page, 'Starts')).toHaveValue('2027-06-14T10:00')
})
