// Factories for scenario steps. A step is an async function of the page.
import { plainPicture } from '../../support/uploads.js'
import { getButton, getField, getSheet, getText } from '../fixtures.js'

const PHOTO = await plainPicture(40, 30).jpeg().toBuffer()

const getActiveScope = async (page) => ((await getSheet(page).isVisible()) ? getSheet(page) : page)

export const pressControl =
  (name, role = 'button') =>
  async (page) => {
    const scope = await getActiveScope(page)
    const exact = typeof name === 'string'
    await scope.getByRole(role, { name, exact }).first().click()
  }

/** Presses a control and waits for the sheet that it opens. */
export const openSheetWith = (name, role) => async (page) => {
  await pressControl(name, role)(page)
  await getSheet(page).waitFor()
}

export const fillField = (label, value) => (page) => getField(page, label).first().fill(value)

export const waitForText = (text) => (page) => getText(page, text).first().waitFor()

export const setOffline = (isOffline) => (page) => page.context().setOffline(isOffline)

export const chooseFiles = (buttonName, files) => async (page) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(buttonName)(page),
  ])
  await fileChooser.setFiles(files)
}

export const choosePhotos = (buttonName, fileNames) =>
  chooseFiles(
    buttonName,
    fileNames.map((name) => ({ name, mimeType: 'image/jpeg', buffer: PHOTO })),
  )

/** Closes every open sheet and discards its changes. */
export async function closeSheets(page) {
  const sheet = getSheet(page)
  while (await sheet.isVisible()) {
    const isDiscardPrompt = await getButton(sheet, 'Keep editing').isVisible()
    if (isDiscardPrompt) await getButton(sheet, 'Discard').click()
    else await page.keyboard.press('Escape')
  }
}
