// UI steps that use only the keyboard.
import { expect, getButton, getField } from './fixtures.js'

const MAX_TAB_COUNT = 100

export const getTitle = (page, name) => page.getByRole('heading', { name, level: 1, exact: true })

export async function expectVisibleFocus(locator) {
  await expect(locator).toBeFocused()
  await expect(locator).toBeInViewport()
  await expect(locator).toHaveCSS('outline-style', 'solid')
}

// Runs in the page. Returns null once `element` has the focus.
function getKeyTowards(element) {
  if (element === document.activeElement) return null
  const position = document.activeElement.compareDocumentPosition(element)
  return position & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab'
}

export async function tabToControl(locator) {
  await expect(locator).toBeEnabled()
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    const key = await locator.evaluate(getKeyTowards)
    if (!key) break
    await locator.page().keyboard.press(key)
  }
  await expectVisibleFocus(locator)
}

export async function activateControl(locator) {
  await tabToControl(locator)
  await locator.page().keyboard.press('Enter')
}

export const activateButton = (scope, name) => activateControl(getButton(scope, name))

/** Activates a button and expects the focus on the title of the screen or sheet that it opens. */
export async function openWithButton(page, buttonName, expectedTitle) {
  await activateButton(page, buttonName)
  await expectVisibleFocus(getTitle(page, expectedTitle))
}

export async function typeFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await tabToControl(getField(page, label))
    await page.keyboard.press('ControlOrMeta+A')
    await page.keyboard.type(value)
  }
}
