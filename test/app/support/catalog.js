// Queries and actions shared by the tests of the catalog screens.
import { screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'
import { Refusal } from '../../../rules/refusal.js'
import { fillField, pressButton } from './renderApp.js'

/** Opens the dropdown `fieldLabel` and types `query`. */
export async function searchDropdown(fieldLabel, query) {
  // The dropdown opens only after it has measured its anchor.
  View.prototype.measureInWindow.mockImplementation((callback) => callback(20, 300, 350, 50))
  View.prototype.getBoundingClientRect = () => ({ left: 20, top: 300 })
  await pressButton(new RegExp(`^${fieldLabel}:`), 'combobox')
  await fillField(`Find or create a ${fieldLabel.toLowerCase()}`, query)
}

export async function selectDropdownOption(fieldLabel, query, optionName) {
  await searchDropdown(fieldLabel, query)
  await pressButton(optionName, 'radio')
}

export const findItemScreen = (itemName) => screen.findByRole('heading', { name: itemName })

/** Waits until the response of `GET path` matches `expected`. */
export const waitForResponse = (user, path, expected) =>
  waitFor(async () => expect(await user.get(path)).toMatchObject(expected), { interval: 200 })

/** Makes every request fail as offline. Returns a function that restores the connection. */
export function disconnectServer({ backendClient }) {
  const spy = jest
    .spyOn(backendClient, 'sendRequest')
    .mockRejectedValue(new Refusal('offline', 'Offline'))
  return () => spy.mockRestore()
}
