import { TEST_PASSWORD } from '../support/apiUser.js'
import { fillFields } from './bookingSteps.js'
import { expect, getButton, getText, pressButton, test } from './fixtures.js'

const getWalkthrough = (page) => page.getByRole('region', { name: 'Walkthrough' })

test.beforeEach(async ({ page, openApp }) => {
  await openApp(page)
  await pressButton(page, 'Create an account')
  await fillFields(page, { 'E-mail': 'noor@example.com', Password: TEST_PASSWORD })
  await pressButton(page, 'Sign up')
  await fillFields(page, { 'Business name': 'Petal & Prop' })
  await pressButton(page, 'Create workspace')
  await expect(getWalkthrough(page)).toBeVisible()
})

test('acceptance check 1: a new account sees the walkthrough, and Skip leads to an empty Home', async ({
  page,
}) => {
  await expect(getWalkthrough(page)).toContainText('Step 1 of 4')
  await pressButton(page, 'Skip')

  await expect(getWalkthrough(page)).toBeHidden()
  await expect(getText(page, 'No events today.')).toBeVisible()
  await expect(getText(page, 'Nothing is overdue.')).toBeVisible()
})

test('each step leaves its real control pressable', async ({ page }) => {
  for (const controlName of ['New item', 'New backdrop', 'New event']) {
    await getButton(page, controlName).click({ trial: true })
    await pressButton(getWalkthrough(page), 'Next')
  }
  await pressButton(page, 'Returns')
  await expect(getText(page, 'Nothing is out')).toBeVisible()
})

test('progress survives a reload', async ({ page }) => {
  await pressButton(page, 'Next')
  await expect(getWalkthrough(page)).toContainText('Step 2 of 4')
  await page.reload()
  await expect(getWalkthrough(page)).toContainText('Step 2 of 4')
})

test('returning from a step’s editor advances to the next step', async ({ page }) => {
  await pressButton(page, 'Next')
  await pressButton(page, 'New backdrop')
  await pressButton(page, 'Back')
  await expect(getWalkthrough(page)).toContainText('Step 3 of 4')
})
