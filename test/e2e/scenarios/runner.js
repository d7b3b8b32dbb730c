// Runs the scenarios that open every screen and sheet on the sample business.
//
// A scenario is `{ screen, path, steps?, views? }`.
// `{Name}` in `path` is the id of the sample record with that name. `views` maps the name of a sheet
// or a state to the steps that reach it from the previous view, whose sheets have been closed.
import { makeSampleBusiness } from '../../../dev/sample/index.js'
import { apiClient } from '../../support/apiUser.js'
import { expect } from '../fixtures.js'
import { BILLING_SCENARIOS } from './billingScenarios.js'
import { BOOKING_SCENARIOS } from './bookingScenarios.js'
import { CATALOG_SCENARIOS } from './catalogScenarios.js'
import { IMPORT_SCENARIOS } from './importScenarios.js'
import { readScreenTitles } from './registry.js'
import { SETTINGS_SCENARIOS } from './settingsScenarios.js'
import { closeSheets } from './steps.js'
import { WAREHOUSE_SCENARIOS } from './warehouseScenarios.js'

const SCREEN_TITLES = readScreenTitles()

export const WORKSPACE_SCENARIOS_BY_AREA = {
  catalog: CATALOG_SCENARIOS,
  booking: BOOKING_SCENARIOS,
  warehouse: WAREHOUSE_SCENARIOS,
  billing: BILLING_SCENARIOS,
  import: IMPORT_SCENARIOS,
  settings: SETTINGS_SCENARIOS,
}

/** Creates the sample business. Returns a Map from each record's name, or receipt number, to its id. */
export async function seedSampleBusiness(server) {
  const { url, services, setTime } = server
  const { token } = await makeSampleBusiness({ url, now: services.clock(), setTime })
  const idsByName = new Map()
  for (const table of ['items', 'locations', 'backdrops', 'events', 'receipts']) {
    const { rows } = await apiClient(server, token).get(`/${table}`)
    for (const row of rows) idsByName.set(row.name ?? `Receipt ${row.number}`, row.id)
  }
  return idsByName
}

/** Awaits `inspectView(viewName)` on the scenario's screen and then on each of its views. */
export async function runScenario(page, scenario, { idsByName, inspectView }) {
  const { screen, path, steps = [], views = {} } = scenario
  await page.goto(path.replace(/\{(.+?)\}/g, (match, name) => idsByName.get(name)))
  for (const runStep of steps) await runStep(page)
  await expect(page).toHaveTitle(`${SCREEN_TITLES.get(screen)} · Festoon`)

  for (const [viewName, viewSteps] of Object.entries({ [screen]: [], ...views })) {
    for (const runStep of viewSteps) await runStep(page)
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
    await inspectView(viewName)
    await closeSheets(page)
  }
}
