import { DAY, HOUR, toIso } from '../../rules/time.js'
import { TEST_NOW } from '../support/dates.js'
import { expect, getText, test } from './fixtures.js'

const addHours = (hourCount) => toIso(Date.parse(TEST_NOW) + hourCount * HOUR)

/** Grants the permission, and records each real Notification in `window.shownNotifications`. */
async function recordNotifications(page) {
  await page.context().grantPermissions(['notifications'])
  await page.addInitScript(() => {
    window.shownNotifications = []
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args)
        window.shownNotifications.push(this)
      }
    }
  })
}

const getShownTitles = (page) =>
  page.evaluate(() => window.shownNotifications.map(({ title }) => title))

async function addOverdueEvent(owner) {
  const times = { startAt: addHours(-72), endAt: addHours(-48) }
  return owner.setStatus(await owner.book(await owner.addItem(), 1, times), 'out')
}

async function expectOverdueListing(page) {
  await expect(page.getByRole('heading', { name: 'Overdue returns' })).toBeVisible()
  await expect(getText(page, 'Wedding')).toBeVisible()
}

test('acceptance check 8: an overdue event is listed on Home and its notification fires', async ({
  page,
  owner,
  signIn,
}) => {
  await addOverdueEvent(owner)
  await recordNotifications(page)
  await signIn(page, owner)
  await expectOverdueListing(page)
  await expect.poll(() => getShownTitles(page)).toEqual(['Overdue return: Wedding'])
})

test('with permission denied, Home shows the banner and the overdue list', async ({
  page,
  owner,
  signIn,
}) => {
  await addOverdueEvent(owner)
  // Chromium denies every permission that is not in the granted list.
  await page.context().grantPermissions([])
  await signIn(page, owner)
  await expect(getText(page, 'Notifications are off')).toBeVisible()
  await expectOverdueListing(page)
})

test('the upcoming reminder fires at the lead time', async ({ page, owner, signIn }) => {
  await addOverdueEvent(owner)
  await owner.addEvent({ name: 'Gala', startAt: addHours(24.5), endAt: addHours(30) })
  await recordNotifications(page)
  await signIn(page, owner)
  // The immediate overdue alert is the last step of a reconciliation.
  await expect.poll(() => getShownTitles(page)).toHaveLength(1)
  await page.clock.fastForward('31:00')
  await expect.poll(() => getShownTitles(page)).toContain('Coming up: Gala')
})

test('after 5 days of sleep, only the latest overdue reminder fires', async ({
  page,
  owner,
  signIn,
}) => {
  await addOverdueEvent(owner)
  await owner.addEvent({ name: 'Gala', startAt: addHours(48), endAt: addHours(54) })
  await recordNotifications(page)
  await signIn(page, owner)
  await expect.poll(() => getShownTitles(page)).toHaveLength(1)
  await page.clock.fastForward(5 * DAY)
  await expect
    .poll(() => getShownTitles(page))
    .toEqual(['Overdue return: Wedding', 'Overdue return: Wedding'])
})

test('clicking a notification opens its event', async ({ page, owner, signIn }) => {
  const event = await addOverdueEvent(owner)
  await recordNotifications(page)
  await signIn(page, owner)
  await expect.poll(() => getShownTitles(page)).toHaveLength(1)
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')))
  await expect(page).toHaveURL(`/events/${event.id}`)
})
