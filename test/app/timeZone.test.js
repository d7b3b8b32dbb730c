import { act, screen } from '@testing-library/react-native'
import { reloadAppAsync } from 'expo'
import { AppState } from 'react-native'
import { getDeviceTimeZone } from '../../src/utils/timeZone.js'
import { newOwner } from '../support/apiUser.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))
jest.mock('../../src/utils/timeZone.js', () => ({
  ...jest.requireActual('../../src/utils/timeZone.js'),
  getDeviceTimeZone: jest.fn(() => 'America/New_York'),
}))

const RESTART_LABEL = 'Your time zone changed · Restart'

async function resumeInTimeZone(timeZone) {
  AppState.addEventListener.mockClear()
  await renderApp(await newOwner(server))
  getDeviceTimeZone.mockReturnValue(timeZone)
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active')
  })
}

test('resuming in the same time zone offers no restart', async () => {
  await resumeInTimeZone('America/New_York')
  expect(screen.queryByText(RESTART_LABEL)).toBeNull()
})

test('resuming in another time zone offers a restart', async () => {
  await resumeInTimeZone('America/Chicago')
  await pressButton(RESTART_LABEL)
  expect(reloadAppAsync).toHaveBeenCalled()
})
