import { expect, getButton, getField, openTab, pressButton, test } from './fixtures.js'
import { getCommitCount, trackCommits } from './reactCommits.js'

const POLL_INTERVAL_MS = 10_000
const ITEM_COUNT = 120

async function runPoll(page) {
  const responsePromise = page.waitForResponse(/\/changes/)
  await page.clock.fastForward(POLL_INTERVAL_MS)
  await (await responsePromise).finished()
}

async function countCommitsDuringPolls(page) {
  const startCount = await getCommitCount(page)
  // The second poll ensures that the first one's response has been handled.
  await runPoll(page)
  await runPoll(page)
  return (await getCommitCount(page)) - startCount
}

// Unlike getByRole, this locator also matches the rows of a covered screen.
const getRenderedRows = (page) => page.locator('[aria-label^="Vase "]')

const getRow = (page, number) => getButton(page, new RegExp(`^Vase ${number},`))

test('an idle poll re-renders nothing', async ({ page, server, owner, signIn }) => {
  await owner.book(await owner.addItem(), 1)
  await trackCommits(page)
  await signIn(page, owner)
  // A new minute would legitimately re-render.
  await page.clock.setFixedTime(server.services.clock())
  for (const tabName of ['Catalog', 'Backdrops', 'Events', 'Home']) {
    await openTab(page, tabName)
    // Retried, because the tab's first render spans several commits.
    await expect.poll(() => countCommitsDuringPolls(page)).toBe(0)
  }
})

test('a covered screen shows a change only when it is uncovered', async ({
  page,
  owner,
  signIn,
}) => {
  const item = await owner.addItem({ name: 'Vase 1' })
  await signIn(page, owner, '/catalog')
  await expect(getRow(page, 1)).toBeVisible()
  await openTab(page, 'Home')
  await owner.patch(`/items/${item.id}`, { name: 'Vase 2' })
  await owner.patch('/workspace', { name: 'Renamed business' })
  await runPoll(page)
  await expect(page.getByText('Renamed business')).toBeVisible()
  await expect(getRenderedRows(page)).toContainText('Vase 1')

  await openTab(page, 'Catalog')
  await expect(getRow(page, 2)).toBeVisible()
})

test('an open item picker shows a colleague’s booking', async ({ page, owner, signIn }) => {
  const item = await owner.addItem({ qtyOwned: 10 })
  const event = await owner.book(item, 2)
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, 'Add items')
  await expect(page.getByText('2 booked')).toBeVisible()
  await owner.post(`/events/${event.id}/reservations`, { lines: [{ itemId: item.id, qty: 3 }] })
  await runPoll(page)
  await expect(page.getByText('5 booked')).toBeVisible()
})

test.describe('a tab that has not been visited', () => {
  test('is rendered but hidden', async ({ page, owner, signIn }) => {
    await signIn(page, owner)
    await expect(page.getByLabel('Search events')).toBeAttached()
    await expect(page.getByLabel('Search events')).toBeHidden()
  })

  test('follows a theme change', async ({ page, owner, signIn }) => {
    await signIn(page, owner)
    await expect(page.getByText('Mon', { exact: true })).toBeAttached()
    await pressButton(page, 'Settings')
    await pressButton(page, /^Theme/)
    await page.getByText('Light', { exact: true }).click()
    await pressButton(page, 'Back')

    await openTab(page, 'Events')
    const lightSubtleColor = 'rgb(107, 100, 91)'
    await expect(page.getByText('Mon', { exact: true })).toHaveCSS('color', lightSubtleColor)
  })

  test('shows the changes since it was rendered', async ({ page, owner, signIn }) => {
    await signIn(page, owner)
    await expect(page.getByText('Your catalog is empty')).toBeAttached()
    await owner.addItem({ name: 'Vase 1' })
    await owner.patch('/workspace', { name: 'Renamed business' })
    await runPoll(page)
    await expect(page.getByText('Renamed business')).toBeVisible()

    await openTab(page, 'Catalog')
    await expect(getRow(page, 1)).toBeVisible()
  })
})

test('a new search also replaces the rows below the viewport', async ({ page, owner, signIn }) => {
  for (let number = 1; number <= ITEM_COUNT / 2; number += 1) {
    await owner.addItem({ name: `Vase ${number}` })
    await owner.addItem({ name: `Wreath ${number}` })
  }
  await signIn(page, owner, '/catalog')
  await expect(getRow(page, 15)).toBeAttached()
  await getField(page, 'Search catalog').fill('wreath')
  await expect(getButton(page, /^Wreath 15,/)).toBeAttached()
  await expect(getRenderedRows(page)).toHaveCount(0)
})

test.describe('a scrolled catalog', () => {
  test.beforeEach(async ({ page, owner, signIn }) => {
    for (let number = 1; number <= ITEM_COUNT; number += 1) {
      await owner.addItem({ name: `Vase ${number}` })
    }
    await signIn(page, owner, '/catalog')
    await getRow(page, 1).hover()
    await expect(async () => {
      await page.mouse.wheel(0, 20_000)
      await expect(getRow(page, ITEM_COUNT)).toBeInViewport({ timeout: 1000 })
    }).toPass()
  })

  const COVERS = {
    'another tab': { cover: (page) => openTab(page, 'Events'), visibleButton: 'New event' },
    'a stack screen': { cover: (page) => pressButton(page, 'New item'), visibleButton: 'Save' },
  }

  for (const [coverName, { cover, visibleButton }] of Object.entries(COVERS)) {
    async function coverCatalog(page) {
      await cover(page)
      // hover waits for animation frames, in which a resized list would be laid out again.
      await getButton(page, visibleButton).hover()
    }

    test(`does not render all its rows under ${coverName}`, async ({ page }) => {
      await coverCatalog(page)
      expect(await getRenderedRows(page).count()).toBeLessThan(ITEM_COUNT / 2)
    })

    test(`keeps its scroll position under ${coverName}`, async ({ page }) => {
      await coverCatalog(page)
      await page.goBack()
      await expect(getRow(page, ITEM_COUNT)).toBeInViewport()
    })
  }

  test('returns to the top for a new search', async ({ page }) => {
    await getField(page, 'Search catalog').fill('vase')
    await expect(getRow(page, 1)).toBeInViewport()
  })

  test('shows a search result when the list shrinks to one row', async ({ page }) => {
    await getField(page, 'Search catalog').fill('vase 57')
    await expect(getRow(page, 57)).toBeInViewport()
  })
})
