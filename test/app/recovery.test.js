import { render, screen } from '@testing-library/react-native'
import App from '../../App.js'
import { openSheet } from '../../src/store/sheetStore.js'
import { newOwner } from '../support/apiUser.js'
import { createTestServices } from '../support/testDevice.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

const RENDER_ERROR = new Error('Render failed')

const createCrashReporter = () => ({ reportError: jest.fn(), setUserId: jest.fn() })

function BrokenSheet() {
  throw RENDER_ERROR
}

async function causeRenderError() {
  const crashReporter = createCrashReporter()
  await renderApp(await newOwner(server), '', { crashReporter })
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  openSheet(BrokenSheet)
  await screen.findByText('Something went wrong')
  consoleError.mockRestore()
  return crashReporter
}

async function startWithLockedKeychain() {
  const { tokenStorage } = createTestServices(server)
  jest.spyOn(tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Keychain is locked'))
  await renderApp(await newOwner(server), '', {
    tokenStorage,
    crashReporter: createCrashReporter(),
  })
  await screen.findByText('Festoon can’t read its data')
}

test('a render error is reported', async () => {
  const crashReporter = await causeRenderError()
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR)
})

test('the app reopens after a render error', async () => {
  await causeRenderError()
  await pressButton('Reopen Festoon')
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('the session is restored on a retry after a failed keychain read', async () => {
  await startWithLockedKeychain()
  await pressButton('Try again')
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('a failed start can be left by signing in again', async () => {
  await startWithLockedKeychain()
  await pressButton('Sign in again')
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen()
})

test('the crash reporter receives the user id', async () => {
  const owner = await newOwner(server)
  const crashReporter = createCrashReporter()
  await renderApp(owner, '', { crashReporter })
  expect(crashReporter.setUserId).toHaveBeenLastCalledWith(owner.user.id)
})

test('a build without a server address shows the reason', async () => {
  render(<App services={createTestServices(server)} configErrorMessage="No address was set." />)
  expect(await screen.findByText('No address was set.')).toBeOnTheScreen()
})
