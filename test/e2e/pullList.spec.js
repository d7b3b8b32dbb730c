import { newMember } from '../support/apiUser.js'
import { bookGala, fetchEvent, recordPull } from '../support/warehouse.js'
import { expect, getText, pressButton, test } from './fixtures.js'
import { startTapCounter } from './tapCounter.js'
import { getItemCheckbox, getPrintedHtml } from './warehouseHelpers.js'

const POLL_INTERVAL_MS = 10_000

const getPullListPath = (event) => `/events/${event.id}/pull-list`

test('pulling and loading takes 2 taps plus 1 per line', async ({ page, owner, signIn }) => {
  const { event } = await bookGala(owner)
  await signIn(page, owner)
  const getTapCount = await startTapCounter(page)

  await pressButton(page, 'Pull list for Gala')
  for (const line of event.reservations) await getItemCheckbox(page, line.itemName).click()
  await expect(getText(page, '3 of 3 ticked')).toBeVisible()
  await pressButton(page, 'Mark out')

  await expect(getText(page, 'This event is out')).toBeVisible()
  expect(await getTapCount()).toBe(2 + event.reservations.length)
})

test('offline ticks are sent on reconnect', async ({ page, context, owner, signIn }) => {
  const { event, chair, vase } = await bookGala(owner)
  await signIn(page, owner, getPullListPath(event))
  await expect(getText(page, '0 of 3 ticked')).toBeVisible()
  await context.setOffline(true)

  await getItemCheckbox(page, 'Chair').click()
  await getItemCheckbox(page, 'Vase').click()
  await expect(getText(page, '2 of 3 ticked')).toBeVisible()
  await expect(getText(page, 'Added since pulling began')).toBeHidden()
  await context.setOffline(false)

  await expect
    .poll(() => fetchEvent(owner, event))
    .toMatchObject({ pulled: { [chair.id]: 120, [vase.id]: 12 } })
})

test('the tick of another user appears after a poll', async ({ page, server, owner, signIn }) => {
  const { event, vase } = await bookGala(owner)
  await signIn(page, owner, getPullListPath(event))
  await expect(getItemCheckbox(page, 'Vase')).not.toBeChecked()

  await recordPull(await newMember(server, owner), event, vase, 12)
  await page.clock.fastForward(POLL_INTERVAL_MS)

  await expect(getItemCheckbox(page, 'Vase')).toBeChecked()
})

test('the printed list has no prices and a blank return column', async ({
  page,
  secondPage,
  owner,
  signIn,
}) => {
  const { event } = await bookGala(owner)
  await signIn(page, owner, getPullListPath(event))

  await pressButton(page, 'Print')
  await secondPage.setContent(await getPrintedHtml(page))

  const cellTexts = await secondPage
    .getByRole('row')
    .evaluateAll((rows) => rows.map((row) => [...row.cells].map((cell) => cell.textContent.trim())))
  expect(cellTexts).toEqual([
    ['Pulled', 'Location', 'Item', 'Qty', 'Returned'],
    ['', 'A1', 'Chair', '120', ''],
    ['', 'A2', 'Vase', '12', ''],
    ['', 'A10', 'Gold arch', '1', ''],
  ])
})
