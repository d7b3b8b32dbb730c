import { screen } from '@testing-library/react-native'
import { Refusal } from '../../rules/refusal.js'
import { newOwner } from '../support/apiUser.js'
import { createTestNetwork } from '../support/testNetwork.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

const SERVER_ERROR = new Refusal('server_error', 'The server failed.')

async function startWithFailingServer() {
  const network = createTestNetwork(server)
  network.interceptRequests(() => Promise.reject(SERVER_ERROR))
  await renderApp(await newOwner(server), '', { backendClient: network })
  return network
}

test('a server error during the first sync is shown', async () => {
  await startWithFailingServer()
  expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen()
})

test('Retry completes a failed first sync', async () => {
  const network = await startWithFailingServer()
  await screen.findByText(SERVER_ERROR.message)
  network.connect()
  await pressButton('Retry')
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('a failed first sync can be left by signing out', async () => {
  await startWithFailingServer()
  await pressButton('Sign out')
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen()
})
