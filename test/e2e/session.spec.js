import { TEST_PASSWORD } from '../support/apiUser.js'
import { expect, getField, pressButton, test } from './fixtures.js'

test('a new user signs up and joins with the invite code', async ({ page, owner, openApp }) => {
  await openApp(page)
  await pressButton(page, 'Create an account')
  await getField(page, 'E-mail').fill(' Noor@Example.com ')
  await getField(page, 'Password').fill(TEST_PASSWORD)
  await pressButton(page, 'Sign up')
  await pressButton(page, 'Join with an invite code')
  await getField(page, 'Invite code').fill(owner.workspace.inviteCode.toLowerCase())
  await pressButton(page, 'Join workspace')

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  const { rows: members } = await owner.get('/members')
  expect(members.map((member) => member.email)).toContain('noor@example.com')
})

test('the session survives a reload', async ({ page, owner, signIn }) => {
  await signIn(page, owner)
  await page.reload()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('a deep link opens its screen after sign-in', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/events')
  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible()
})

test('the browser’s Back button returns from Sign up to Sign in', async ({ page, openApp }) => {
  await openApp(page)
  await pressButton(page, 'Create an account')
  await expect(page).toHaveTitle(/^Sign up/)
  await page.goBack()
  await expect(page).toHaveTitle(/^Sign in/)
})
