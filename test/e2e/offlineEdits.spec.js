import { expect, getButton, getField, getSheet, pressButton, test } from './fixtures.js'

async function editDescription(page, description) {
  await pressButton(page, 'Edit item')
  await getField(page, 'Description').fill(description)
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Edit item')).toBeVisible()
}

test('acceptance check 10: an offline edit syncs, and an offline reservation is refused', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const item = await owner.addItem()
  const event = await owner.addEvent()
  await signIn(page, owner, `/items/${item.id}`)
  await expect(getButton(page, 'Edit item')).toBeVisible()

  await context.setOffline(true)
  await editDescription(page, 'Two metres tall')
  await expect(getButton(page, 'Offline · 1 edit waiting')).toBeVisible()
  await pressButton(page, 'Reserve for event')
  await pressButton(getSheet(page), /Wedding/)
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'Connect to book so availability stays accurate',
  )

  await context.setOffline(false)
  await expect(page.getByText(/Your offline edit was sent/)).toBeVisible()
  expect((await owner.get(`/items/${item.id}`)).description).toBe('Two metres tall')
  expect((await owner.get(`/events/${event.id}`)).reservations).toEqual([])
})
