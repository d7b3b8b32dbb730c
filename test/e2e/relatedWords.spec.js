import { expect, getField, getText, openTab, pressButton, test } from './fixtures.js'

test('a word typed into a built-in group finds that group’s items', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.addItem({ name: 'Gold arch' })
  await signIn(page, owner, '/related-words')
  await pressButton(page, /^Add a word to arch,/)
  await expect(getField(page, 'Words that mean the same')).toBeFocused()
  await page.keyboard.type('portal')
  await pressButton(page, 'Save')
  await expect(getText(page, 'Your groups')).toBeVisible()

  await pressButton(page, 'Back')
  await openTab(page, 'Catalog')
  await getField(page, 'Search catalog').fill('portal')
  await expect(getText(page, 'Related word: arch')).toBeVisible()
})
