// End-to-end tests of the release web build in Chromium, at phone and tablet viewports.
import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './test/support/chromium.js'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Only the offline tests allow it: `page.route` cannot intercept a service worker's requests.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
})
