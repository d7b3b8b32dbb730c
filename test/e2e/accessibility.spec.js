import axe from 'axe-core'
import { SAMPLE_LOGINS } from '../../dev/sample/index.js'
import { MIN_TOUCH_SIZE } from '../../src/constants/sizes.js'
import { markWalkthroughFinished, setStoredValue } from './browserStorage.js'
import { expect, getField, test } from './fixtures.js'
import { AUTH_SCENARIOS } from './scenarios/authScenarios.js'
import { createRecoveryScenario } from './scenarios/recoveryScenarios.js'
import { readScreenTitles, readSheetNames } from './scenarios/registry.js'
import { seedSampleBusiness, runScenario, WORKSPACE_SCENARIOS_BY_AREA } from './scenarios/runner.js'

const COLOR_SCHEMES_BY_PROJECT = { phone: 'dark', tablet: 'light' }
const ALL_SCENARIOS = [AUTH_SCENARIOS, ...Object.values(WORKSPACE_SCENARIOS_BY_AREA)].flat()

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

/** Returns one line for each problem in the views of `scenarios`. */
async function auditScenarios(page, scenarios, idsByName) {
  await setStoredValue(page, 'appearance', COLOR_SCHEMES_BY_PROJECT[test.info().project.name])
  await page.addInitScript(axe.source)
  const problems = []

  async function inspectView(viewName) {
    const violations = await page.evaluate(findSeriousViolations)
    const smallTargets = await page.evaluate(findSmallTargets, MIN_TOUCH_SIZE)
    problems.push(...[...violations, ...smallTargets].map((problem) => `${viewName}, ${problem}`))
  }

  for (const scenario of scenarios) await runScenario(page, scenario, { idsByName, inspectView })
  return problems
}

test.use({ actionTimeout: 60_000 })

test('the scenarios visit every registered screen', () => {
  const visitedScreens = new Set(ALL_SCENARIOS.map((scenario) => scenario.screen))
  expect(visitedScreens).toEqual(new Set(readScreenTitles().keys()))
})

test('the scenarios open every sheet', () => {
  const viewNames = ALL_SCENARIOS.flatMap(({ views = {} }) => Object.keys(views))
  const openedSheets = new Set(viewNames.filter((viewName) => viewName.endsWith('Sheet')))
  expect(openedSheets).toEqual(readSheetNames())
})

test('the screens outside a workspace are accessible', async ({ page, openApp }) => {
  await openApp(page)
  await getField(page, 'E-mail').waitFor()
  expect(await auditScenarios(page, AUTH_SCENARIOS)).toEqual([])
})

test('the first sync and the recovery screens are accessible', async ({ page, owner }) => {
  // Not `openApp`, which fails a test on the errors that this scenario injects.
  await page.goto('/')
  await getField(page, 'E-mail').waitFor()
  await markWalkthroughFinished(page)
  expect(await auditScenarios(page, [createRecoveryScenario(owner.email)])).toEqual([])
})

for (const [areaName, scenarios] of Object.entries(WORKSPACE_SCENARIOS_BY_AREA)) {
  test(`the ${areaName} screens and sheets are accessible`, async ({ page, server, signIn }) => {
    test.slow()
    const idsByName = await seedSampleBusiness(server)
    await signIn(page, SAMPLE_LOGINS[0])
    expect(await auditScenarios(page, scenarios, idsByName)).toEqual([])
  })
}

test('icons are hidden from screen readers', async ({ page, owner, signIn }) => {
  await signIn(page, owner)
  await expect(page.locator('svg').first()).toBeVisible()
  await expect(page.locator('svg:not([aria-hidden="true"])')).toHaveCount(0)
})

test('pressing the title of a switch toggles it', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/event-editor')
  await page.getByText('Set up early').click()
  await expect(page.getByRole('switch', { name: 'Set up early' })).toBeChecked()
})
