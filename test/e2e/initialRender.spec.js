// Home and long lists omit the content below the viewport from their initial render.
import { HOUR } from '../../rules/time.js'
import { expect, getButton, test } from './fixtures.js'

// More than fill the viewport, in each of Today and Next 7 days.
const EVENTS_PER_SECTION = 6
const LINE_COUNT = 40

async function addEventsToHome(owner, now) {
  for (const hourOffset of [1, 72]) {
    for (let index = 0; index < EVENTS_PER_SECTION; index += 1) {
      await owner.addEvent({
        name: `Party ${hourOffset}-${index}`,
        startAt: new Date(now + hourOffset * HOUR).toISOString(),
        endAt: new Date(now + (hourOffset + 1) * HOUR).toISOString(),
      })
    }
  }
}

// Runs in the page.
function recordInitialTiles() {
  const observer = new MutationObserver(() => {
    const buttons = [...document.querySelectorAll('button')]
    const tiles = buttons.filter((button) => button.textContent.startsWith('Party'))
    if (tiles.length === 0) return
    window.initialTilesBottom = tiles.at(-1).parentElement.getBoundingClientRect().bottom
    observer.disconnect()
  })
  observer.observe(document, { subtree: true, childList: true })
}

test.describe('Home with many events', () => {
  test.beforeEach(async ({ page, server, owner, signIn }) => {
    await addEventsToHome(owner, server.services.clock())
    await page.addInitScript(recordInitialTiles)
    await signIn(page, owner)
  })

  test('fills the viewport in its initial render', async ({ page }) => {
    await expect
      .poll(() => page.evaluate(() => window.initialTilesBottom))
      .toBeGreaterThan(page.viewportSize().height)
  })

  test('renders every tile afterwards', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Party/ })).toHaveCount(2 * EVENTS_PER_SECTION)
  })
})

test('a long list renders its footer after the initial render', async ({ page, owner, signIn }) => {
  const lines = []
  for (let index = 0; index < LINE_COUNT; index += 1) {
    const item = await owner.addItem({ name: `Vase ${index}` })
    lines.push({ itemId: item.id, qty: 1 })
  }
  const event = await owner.addEvent({ lines })
  await signIn(page, owner, `/events/${event.id}`)
  await expect(getButton(page, 'Add a service')).toBeVisible()
})
