import { BREAKPOINTS } from '../../src/constants/sizes.js'
import { expect, getButton, pressButton, test } from './fixtures.js'

const TILE_COUNT = 60
const MIDDLE_NUMBER = 38

const getTile = (page, number) => getButton(page, new RegExp(`Piece ${number}\\b`))

async function addItems(owner) {
  for (let number = 1; number <= TILE_COUNT; number += 1) {
    await owner.addItem({ name: `Piece ${number}` })
  }
}

async function selectMiddleTile(page) {
  await getTile(page, 1).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(getTile(page, MIDDLE_NUMBER)).toBeVisible({ timeout: 300 })
  }).toPass({ intervals: [0] })
  await getTile(page, MIDDLE_NUMBER).click()
}

test.skip(({ viewport }) => viewport.width < BREAKPOINTS.splitView, 'Requires the detail pane')

test('the selected item stays in view when the detail pane narrows the grid', async ({
  page,
  owner,
  signIn,
}) => {
  await addItems(owner)
  await signIn(page, owner, '/catalog')
  await pressButton(page, 'Show as a photo grid')
  await selectMiddleTile(page)
  // hover waits for animation frames, in which the grid is laid out again.
  await getButton(page, 'Edit item').hover()
  await expect(getTile(page, MIDDLE_NUMBER)).toBeInViewport()
})

test('the selected backdrop stays in view when the detail pane narrows the grid', async ({
  page,
  owner,
  signIn,
}) => {
  for (let number = 1; number <= TILE_COUNT; number += 1) {
    await owner.post('/backdrops', { name: `Piece ${number}`, type: 'arch' })
  }
  await signIn(page, owner, '/backdrops')
  await selectMiddleTile(page)
  await getButton(page, 'Edit backdrop').hover()
  await expect(getTile(page, MIDDLE_NUMBER)).toBeInViewport()
})

test('selecting a row of the list does not scroll it', async ({ page, owner, signIn }) => {
  await addItems(owner)
  await signIn(page, owner, '/catalog')
  await getTile(page, 5).click()
  await getButton(page, 'Edit item').hover()
  await expect(getTile(page, 1)).toBeInViewport()
})
