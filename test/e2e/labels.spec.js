import { expect, getField, pressButton, test } from './fixtures.js'

const ITEM_COUNT = 60

const getOption = (page, number) =>
  page.getByRole('checkbox', { name: `Vase ${number}`, exact: true })

test('the scrolled item picker returns to the top for a new search', async ({
  page,
  owner,
  signIn,
}) => {
  for (let number = 1; number <= ITEM_COUNT; number += 1) {
    await owner.addItem({ name: `Vase ${number}` })
  }
  await signIn(page, owner, '/labels')
  await pressButton(page, /^Items/)
  await getOption(page, 1).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    await expect(getOption(page, ITEM_COUNT)).toBeInViewport({ timeout: 1000 })
  }).toPass()

  await getField(page, 'Search items').fill('vase')
  await expect(getOption(page, 1)).toBeInViewport()
})
