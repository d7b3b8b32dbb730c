import { screen } from '@testing-library/react-native'
import { newOwner, TEST_PASSWORD } from '../support/apiUser.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

async function submitSignIn(email, password) {
  await renderApp()
  await fillField('E-mail', email)
  await fillField('Password', password)
  await pressButton('Sign in')
}

test('an incorrect password shows an error', async () => {
  const owner = await newOwner(server)
  await submitSignIn(owner.email, 'incorrect password')
  expect(await screen.findByText(/don’t match/)).toBeOnTheScreen()
})

test('the correct password opens Home', async () => {
  const owner = await newOwner(server)
  await submitSignIn(owner.email, TEST_PASSWORD)
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected()
})
