import axe from 'axe-core'
import { SAMPLE_LOGINS } from '../../dev/sample/index.js'
import { MIN_TOUCH_SIZE } from '../../src/constants/sizes.js'
import { setStoredValue } from './browserStorage.js'
import { expect, getField, test } from './fixtures.js'
import { AUTH_STOPS } from './tour/authStops.js'
import { readScreenTitles, readSheetNames } from './tour/registry.js'
import { seedSampleBusiness, visitStop, WORKSPACE_STOPS_BY_AREA } from './tour/tour.js'

const COLOR_SCHEMES_BY_PROJECT = { phone: 'dark', tablet: 'light' }
const ALL_STOPS = [AUTH_STOPS, ...Object.values(WORKSPACE_STOPS_BY_AREA)].flat()

// Runs in the page.
async function findSeriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

// Runs in the page. The touch target of a switch is its whole row.
function findSmallTargets(minSize) {
  const selector =
    'button, textarea, input:not([role="switch"]), [aria-checked], [aria-selected], [aria-expanded]'
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => `touch target: ${control.ariaLabel ?? control.textContent}`)
}

/** Returns one line for each problem in the views of `stops`. */
async function auditStops(page, stops, idsByName) {
  await setStoredValue(page, 'appearance', COLOR_SCHEMES_BY_PROJECT[test.info().project.name])
  await page.addInitScript(axe.source)
  const problems = []

  async function inspectView(viewName) {
    const violations = await page.evaluate(findSeriousViolations)
    const smallTargets = await page.evaluate(findSmallTargets, MIN_TOUCH_SIZE)
    problems.push(...[...violations, ...smallTargets].map((problem) => `${viewName}, ${problem}`))
  }

  for (const stop of stops) await visitStop(page, stop, { idsByName, inspectView })
  return problems
}

test.use({ actionTimeout: 60_000 })

test('the tour visits every registered screen', () => {
  const visitedScreens = new Set(ALL_STOPS.map((stop) => stop.screen))
  expect(visitedScreens).toEqual(new Set(readScreenTitles().keys()))
})

test('the tour opens every sheet', () => {
  const viewNames = ALL_STOPS.flatMap(({ views = {} }) => Object.keys(views))
  const openedSheets = new Set(viewNames.filter((viewName) => viewName.endsWith('Sheet')))
  expect(openedSheets).toEqual(readSheetNames())
})

test('the screens outside a workspace are accessible', async ({ page, openApp }) => {
  await openApp(page)
  await getField(page, 'E-mail').waitFor()
  expect(await auditStops(page, AUTH_STOPS)).toEqual([])
})

for (const [areaName, stops] of Object.entries(WORKSPACE_STOPS_BY_AREA)) {
  test(`the ${areaName} screens and sheets are accessible`, async ({ page, server, signIn }) => {
    test.slow()
    const idsByName = await seedSampleBusiness(server)
    await signIn(page, SAMPLE_LOGINS[0])
    expect(await auditStops(page, stops, idsByName)).toEqual([])
  })
}

test('pressing the title of a switch toggles it', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/event-editor')
  await page.getByText('Set up early').click()
  await expect(page.getByRole('switch', { name: 'Set up early' })).toBeChecked()
})
