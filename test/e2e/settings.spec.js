import { removeMember } from '../support/accounts.js'
import { newMember, TEST_PASSWORD } from '../support/apiUser.js'
import { plainPicture } from '../support/uploads.js'
import { expect, getButton, getField, getSheet, getText, pressButton, test } from './fixtures.js'

const LINK_TITLES = [
  /^Members and invite code/,
  /^Unsent edits/,
  'Locations',
  'Categories',
  'Related words',
  'Labels',
  'Missing and in repair',
  'Receipts',
  'Insights',
  'Import a spreadsheet',
  'Add photos in bulk',
  'Export',
  'Calendar feed',
  'Delete account',
]

test('every link in Settings opens a screen', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/settings')
  for (const title of LINK_TITLES) {
    await pressButton(page, title)
    await expect(page, String(title)).not.toHaveTitle(/^Settings/)
    await pressButton(page, 'Back')
    await expect(page).toHaveTitle(/^Settings/)
  }
})

test('the Owner uploads a logo', async ({ page, owner, signIn }) => {
  const buffer = await plainPicture(64, 64).png().toBuffer()
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer }),
  )
  await signIn(page, owner, '/settings')
  await pressButton(page, /^Logo/)
  await pressButton(page, 'Add logo')
  await pressButton(page, 'Choose from gallery')
  await expect(getButton(page, 'Change logo')).toBeVisible()
  await pressButton(page, 'Save')

  await expect(getSheet(page)).toBeHidden()
  expect((await owner.get('/workspace')).logoUrl).toMatch(/^\/photos\//)
})

test('a setting that fails to save offline is saved by Retry', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await signIn(page, owner, '/settings')
  await pressButton(page, /^Address/)
  await getField(page, 'Address').fill('4 Foundry Lane\nRiverside')
  await context.setOffline(true)
  await pressButton(page, 'Save')
  await expect(getButton(getSheet(page), 'Retry')).toBeVisible()
  await context.setOffline(false)
  await pressButton(getSheet(page), 'Retry')

  await expect(getSheet(page)).toBeHidden()
  expect((await owner.get('/workspace')).address).toBe('4 Foundry Lane\nRiverside')
})

test('Replay walkthrough starts the walkthrough', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/settings')
  await pressButton(page, 'Replay walkthrough')
  await expect(getButton(page, 'Skip')).toBeVisible()
})

test('signing in after signing out opens Home', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/settings')
  await pressButton(page, 'Sign out')
  await getField(page, 'E-mail').fill(owner.email)
  await getField(page, 'Password').fill(TEST_PASSWORD)
  await pressButton(page, 'Sign in')
  await expect(page).toHaveTitle(/^Home/)
})

test('a removed member sees an explanation and Join at the next poll', async ({
  page,
  server,
  owner,
  signIn,
}) => {
  const member = await newMember(server, owner)
  await page.setViewportSize({ width: 360, height: 640 })
  await signIn(page, member, '/team')
  await expect(getText(page, '2 people')).toBeVisible()
  await removeMember(owner, member)
  await page.clock.fastForward(10_000)
  await expect(getText(page, 'You were removed from your workspace')).toBeVisible()
  await expect(getButton(page, 'Join workspace')).toBeInViewport({ ratio: 1 })
})

test('the public page deletes a sole Owner’s account', async ({ page, owner, openApp }) => {
  await openApp(page, '/delete-account')
  await getField(page, 'E-mail').fill(owner.email)
  await getField(page, 'Password').fill(TEST_PASSWORD)
  await pressButton(page, 'Delete my account')
  await pressButton(page, 'Delete both')

  await expect(page).toHaveTitle(/^Sign in/)
  await expect(owner.get('/account')).rejects.toThrow('no_session')
})
