// Renders the whole app under a native preset, connected to the test server.
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import App from '../../../App.js'
import { useSheetStore } from '../../../src/store/sheetStore.js'
import { saveWalkthroughStep } from '../../../src/store/walkthroughStore.js'
import { createSignedInDevice, createTestServices } from '../../support/testDevice.js'

export const server = { url: process.env.TEST_SERVER_URL }

/** Opens the deep link `path` as `user`, or signed out when `user` is omitted. Returns the services. */
export async function renderApp(user, path = '', serviceOverrides = {}) {
  const services = { ...createTestServices(server), ...serviceOverrides }
  if (user) await createSignedInDevice(server, user, services)
  await saveWalkthroughStep(services.storage, null)
  useSheetStore.setState({ sheets: [] })
  Linking.getInitialURL.mockResolvedValue(`festoon://${path}`)
  render(<App services={services} />)
  await screen.findAllByRole('heading')
  return services
}

// The handler's result is not returned, because it may be a promise that resolves when a sheet closes.
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)
