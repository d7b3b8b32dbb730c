// Playwright fixtures: a server per test, an Owner, and pages whose clock matches the server's.
import { test as base, expect } from '@playwright/test'
import { newOwner, TEST_PASSWORD } from '../support/apiUser.js'
import { startTestServer } from '../support/testServer.js'
import { markWalkthroughFinished } from './browserStorage.js'

export { expect }

// `scope` is a page or a locator. Covered screens stay in the DOM, so locators filter on visibility.
export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' })
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true })
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true })
export const getSheet = (page) => page.getByRole('dialog')
export const pressButton = (scope, name) => getButton(scope, name).click()
export const openTab = (page, name) => page.getByRole('tab', { name }).click()

/** Lets the next request that matches `urlPattern` reach the server, and drops its response. */
export const dropNextResponse = (page, urlPattern) =>
  page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 })

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async server({}, provide) {
    const server = await startTestServer()
    await provide(server)
    await server.stop()
  },
  baseURL: ({ server }, provide) => provide(server.url),
  owner: async ({ server }, provide) => provide(await newOwner(server)),

  /** `openApp(page, path)` loads the app at the server's time. An uncaught error fails the test. */
  async openApp({ server }, provide) {
    const pageErrors = []
    await provide(async (page, path = '/') => {
      page.on('pageerror', (error) => pageErrors.push(error.stack))
      // The error boundary catches a render error and logs it, so it is not a `pageerror`.
      page.on('console', (message) => {
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
          pageErrors.push(message.text())
        }
      })
      await page.clock.install({ time: server.services.clock() })
      await page.goto(path)
    })
    expect(pageErrors).toEqual([])
  },

  /** `signIn(page, user, path)` submits the Sign in screen and waits for the screen at `path`. */
  signIn: ({ openApp }, provide) =>
    provide(async (page, { email, password = TEST_PASSWORD }, path) => {
      await openApp(page, path)
      await getField(page, 'E-mail').fill(email)
      await markWalkthroughFinished(page)
      await getField(page, 'Password').fill(password)
      await pressButton(page, 'Sign in')
      await expect(page).not.toHaveTitle(/^Sign in/)
    }),

  /** A page in a second browser context, which acts as another device. */
  async secondPage({ browser, baseURL, viewport, locale, timezoneId }, provide) {
    const context = await browser.newContext({ baseURL, viewport, locale, timezoneId })
    await provide(await context.newPage())
    await context.close()
  },
})
