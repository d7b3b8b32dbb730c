import { june } from '../support/dates.js'
import { createEvent, fillFields, getEventTitle, getLineRow, reserveItem } from './bookingSteps.js'
import { expect, getSheet, getText, pressButton, test } from './fixtures.js'

async function openEventScreen(page, name) {
  await page.goto('/events')
  await pressButton(page, new RegExp(`^${name}`))
  await expect(getEventTitle(page, name)).toBeVisible()
}

test('three events on one weekend share 200 chairs', async ({ page, server, owner, signIn }) => {
  test.slow()
  await owner.patch('/workspace', { taxPct: 8 })
  const chairs = await owner.addItem({
    name: 'Chair',
    qtyOwned: 200,
    rentalPrice: '8.00',
    replacementCost: '45.00',
  })
  await signIn(page, owner)

  await test.step('Friday reserves 150 chairs, set up on Thursday', async () => {
    await createEvent(page, 'Gala', { Starts: '2027-06-11T18:00', Ends: '2027-06-11T23:00' })
    await pressButton(page, 'Edit event')
    await page.getByRole('switch', { name: 'Set up early' }).check()
    await fillFields(page, { 'Leaves the warehouse': '2027-06-10T14:00' })
    await pressButton(page, 'Save')
    await reserveItem(page, 'Chair', 150)
    await expect(getLineRow(page, 'Chair', 150)).toBeVisible()
    expect(await owner.available(chairs, june(10, 15), june(10, 16))).toBe(50)
  })

  await test.step('Saturday reserves 200 by collecting early from Friday', async () => {
    await pressButton(page, 'Back')
    await createEvent(page, 'Wedding', { Starts: '2027-06-12T14:00', Ends: '2027-06-12T23:00' })
    await reserveItem(page, 'Chair', 200)
    await pressButton(page, /^Collect early from Gala/)
    await expect(getLineRow(page, 'Chair', 200)).toBeVisible()
  })

  await test.step('Sunday sub-hires 60', async () => {
    await pressButton(page, 'Back')
    await createEvent(page, 'Brunch', { Starts: '2027-06-13T10:00', Ends: '2027-06-13T14:00' })
    await reserveItem(page, 'Chair', 60)
    await fillFields(page, { 'Or hire from a supplier': 'Acme Hire' })
    await pressButton(page, 'Sub-hire 60')
    await expect(getLineRow(page, 'Chair', 60)).toContainText('60 sub-hired from Acme Hire')
    expect((await owner.get(`/items/${chairs.id}`)).qtyOwned).toBe(200)
  })

  await test.step('Saturday is postponed by one week', async () => {
    await openEventScreen(page, 'Wedding')
    await pressButton(page, 'Edit event')
    await fillFields(page, { Starts: '2027-06-19T14:00' })
    await pressButton(page, 'Save')
    await expect(getText(page, /^Due back Sun 20 Jun/)).toBeVisible()
  })

  await test.step('Friday returns with 5 missing, which leaves the wedding 5 short', async () => {
    server.setTime(june(10, 14))
    await page.clock.setSystemTime(june(10, 14))
    await openEventScreen(page, 'Gala')
    await pressButton(page, 'Mark out')
    await pressButton(page, 'Check in returns')
    await fillFields(page, {
      'Missing, Chair': '5',
      'Damaged, Chair': '3',
      'Returned, Chair': '192',
    })
    await pressButton(page, 'Save')
    await expect(getText(getSheet(page), 'Chair: 5 short')).toBeVisible()
    await pressButton(page, 'Later')
  })

  await test.step('5 lost at 45.00 and 3 repairs at 15.00 with 8% tax total 291.60', async () => {
    await pressButton(page, 'Bill for damage')
    await pressButton(page, /^Chair, damaged/)
    await fillFields(page, { 'Price each': '15' })
    await pressButton(page, 'Update')
    await pressButton(page, 'Save')
    await expect(page.getByRole('heading', { name: 'Damage receipt #1' })).toBeVisible()
    const { rows: receipts } = await owner.get('/receipts')
    expect(receipts[0].total).toBe('291.60')
  })
})
