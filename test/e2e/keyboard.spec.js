import { TEST_PASSWORD } from '../support/apiUser.js'
import { getLineRow } from './bookingSteps.js'
import { expect, getButton, test } from './fixtures.js'
import {
  activateButton,
  activateControl,
  expectVisibleFocus,
  getTitle,
  openWithButton,
  tabToControl,
  typeFields,
} from './keyboardSteps.js'

test('the booking workflow is completed with only the keyboard', async ({ page, openApp }) => {
  test.slow()
  await openApp(page)

  await test.step('sign up', async () => {
    await openWithButton(page, 'Create an account', 'Create your account')
    await typeFields(page, { 'E-mail': 'noor@example.com', Password: TEST_PASSWORD })
    await openWithButton(page, 'Sign up', 'Start your workspace')
    await typeFields(page, { 'Business name': 'Petal & Prop' })
    await activateButton(page, 'Create workspace')
    await expectVisibleFocus(page.getByRole('heading', { name: 'Add an item' }))
    await openWithButton(page, 'Skip', 'Home')
  })

  await test.step('add an item', async () => {
    await openWithButton(page, 'New item', 'New item')
    await typeFields(page, { Name: 'Gold arch', 'Quantity owned': '2', 'Rental price': '150' })
    await openWithButton(page, 'Save', 'Item')
    await activateButton(page, 'Back')
    await expectVisibleFocus(getButton(page, 'New item'))
  })

  await test.step('book more than is owned', async () => {
    await openWithButton(page, 'New event', 'New event')
    await typeFields(page, { 'Event name': 'Gala', 'Client name': 'Ada Obi' })
    await openWithButton(page, 'Save', 'Event')
    await openWithButton(page, 'Add items', 'Add items')
    await activateButton(page, 'Add Gold arch')
    await expectVisibleFocus(getButton(page, 'Decrease Gold arch quantity'))
    await typeFields(page, { 'Gold arch quantity': '3' })
    await openWithButton(page, 'Reserve 1 item', '1 item short')
  })

  await test.step('apply a fix in the Conflict sheet', async () => {
    await activateButton(page, 'Reduce to 2')
    await expect(getLineRow(page, 'Gold arch', 2)).toBeVisible()
    await expectVisibleFocus(getButton(page, 'Add items'))
  })

  await test.step('mark out and check in', async () => {
    await activateButton(page, 'Mark out')
    await expectVisibleFocus(getButton(page, 'Check in returns'))
    await openWithButton(page, 'Check in returns', 'Check in')
    await activateButton(page, 'All back')
    await expectVisibleFocus(getButton(page, 'Save'))
    await activateButton(page, 'Save')
    await expectVisibleFocus(getButton(page, 'Put away'))
    await activateButton(page, 'Back')
    await expectVisibleFocus(getButton(page, 'Generate receipt'))
  })

  await test.step('save a receipt', async () => {
    await openWithButton(page, 'Generate receipt', 'Receipt preview')
    await openWithButton(page, 'Save', 'Receipt #1')
  })
})

test('a tab moves the focus to its screen', async ({ page, owner, signIn }) => {
  await signIn(page, owner)
  await activateControl(page.getByRole('tab', { name: 'Events' }))
  await expectVisibleFocus(getTitle(page, 'Events'))
})

test('a list row moves the focus to its details', async ({ page, owner, signIn }) => {
  await owner.addItem({ name: 'Gold arch' })
  await signIn(page, owner, '/catalog')
  await activateButton(page, /^Gold arch/)
  await expectVisibleFocus(getTitle(page, 'Item'))
})

test.describe('a sheet with a changed form', () => {
  test.beforeEach(async ({ page, owner, signIn }) => {
    await signIn(page, owner, '/categories')
    await activateButton(page, 'New category')
    await typeFields(page, { Name: 'Linen' })
    await tabToControl(getButton(page, 'Save'))
  })

  test('wraps the focus from its last control to its title', async ({ page }) => {
    await page.keyboard.press('Tab')
    await expectVisibleFocus(getTitle(page, 'New category'))
  })

  test('gets the focus back from a sheet above it', async ({ page }) => {
    await page.keyboard.press('Escape')
    await expectVisibleFocus(getTitle(page, 'Discard your changes?'))
    await activateButton(page, 'Keep editing')
    await expectVisibleFocus(getButton(page, 'Save'))
  })

  test('returns the focus to the button that opened it', async ({ page }) => {
    await page.keyboard.press('Enter')
    await expectVisibleFocus(getButton(page, 'New category'))
  })
})
