import { screen } from '@testing-library/react-native'
import { signUp, TEST_PASSWORD } from '../support/apiUser.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

async function openWorkspaceSetup() {
  const apiUser = await signUp(server)
  await renderApp()
  await fillField('E-mail', apiUser.email)
  await fillField('Password', TEST_PASSWORD)
  await pressButton('Sign in')
  return apiUser
}

test('Show password reveals the hidden text', async () => {
  await renderApp()
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)
  await pressButton('Show password')
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

test('Forgot password says when the server cannot send e-mail', async () => {
  await renderApp()
  await pressButton('Forgot password')
  expect(await screen.findByText('This server can’t send e-mail')).toBeOnTheScreen()
})

test('a new workspace uses the selected currency', async () => {
  const apiUser = await openWorkspaceSetup()
  await fillField('Business name', 'Petal & Prop')
  await pressButton(/^Currency/)
  await pressButton(/^Euro/)
  await pressButton('Create workspace')
  await screen.findByRole('button', { name: 'Skip' })
  expect((await apiUser.get('/workspace')).currency).toBe('EUR')
})

test('a user with no workspace deletes the account', async () => {
  const apiUser = await openWorkspaceSetup()
  await pressButton('Delete account')
  await fillField('Password', TEST_PASSWORD)
  await pressButton('Delete my account')
  await screen.findByRole('button', { name: 'Sign in' })
  await expect(apiUser.get('/account')).rejects.toThrow('no_session')
})
