import { screen } from '@testing-library/react-native'
import { useWalkthroughStore } from '../../src/store/walkthroughStore.js'
import { newOwner } from '../support/apiUser.js'
import { pressAndroidBackButton, testOnAndroid } from './support/androidBackButton.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

beforeEach(async () => {
  await renderApp(await newOwner(server), 'settings')
  await pressButton('Replay walkthrough')
  await screen.findByText('Step 1 of 4')
})

test('Next shows the following hint', async () => {
  await pressButton('Next')
  expect(await screen.findByText('Create a backdrop')).toBeOnTheScreen()
})

testOnAndroid('the back button skips the walkthrough', async () => {
  await pressAndroidBackButton()
  expect(useWalkthroughStore.getState().stepIndex).toBeNull()
})
