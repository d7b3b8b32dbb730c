// The views that replace a screen during the first sync or after a failure. The scenario starts
// signed out, and an injected fault stays in effect for the views after it.
import { TEST_PASSWORD } from '../../support/apiUser.js'
import { fillField, pressControl, waitForText } from './steps.js'

const CHANGES_URL_PATTERN = '**/api/v1/changes?*'

const openPath = (path) => (page) => page.goto(path)
const abortRequests = (urlPattern) => (page) => page.route(urlPattern, (route) => route.abort())
const stallRequests = (urlPattern) => (page) => page.route(urlPattern, () => {})
const restoreRequests = (page) => page.unrouteAll()

// The Import screen throws while it renders a null row.
const corruptImportList = (page) =>
  page.route('**/api/v1/imports', (route) => route.fulfill({ json: { rows: [null] } }))

const breakStorage = (page) =>
  page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('IndexedDB is unavailable')
    }
  })

export const createRecoveryScenario = (email) => ({
  screen: 'SignIn',
  path: '/',
  views: {
    'failed first sync': [
      abortRequests(CHANGES_URL_PATTERN),
      fillField('E-mail', email),
      fillField('Password', TEST_PASSWORD),
      pressControl('Sign in'),
      waitForText('Sign out'),
    ],
    'first sync': [
      stallRequests(CHANGES_URL_PATTERN),
      openPath('/'),
      waitForText('Fetching your workspace'),
    ],
    'render error': [
      restoreRequests,
      corruptImportList,
      openPath('/import'),
      waitForText('Something went wrong'),
    ],
    'failed chunk download': [
      abortRequests('**/lazyScreens-*.js'),
      openPath('/settings'),
      waitForText('This screen didn’t load'),
    ],
    'unreadable storage': [breakStorage, openPath('/'), waitForText('Festoon can’t read its data')],
  },
})
