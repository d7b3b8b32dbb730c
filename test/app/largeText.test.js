import { screen, within } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { newOwner } from '../support/apiUser.js'
import { bookArchesAndVases, saveReceipt } from '../support/billing.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

const PHONE_WINDOW = { width: 360, height: 640, scale: 2 }
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2 }
const LARGE_FONT_SCALE = 1.5

let owner
let event

beforeAll(async () => {
  owner = await newOwner(server)
  event = await bookArchesAndVases(owner)
  await saveReceipt(owner, event)
})

function renderAtFontScale(path, window, fontScale = LARGE_FONT_SCALE) {
  Dimensions.set({ window: { ...window, fontScale } })
  return renderApp(owner, path)
}

/** Returns the innermost host view that contains both `element` and `text`. */
function findCommonAncestor(element, text) {
  const isMatch = typeof element.type === 'string' && within(element).queryByText(text)
  return isMatch ? element : findCommonAncestor(element.parent, text)
}

test('a receipt’s total is beside its client at the default font scale', async () => {
  await renderAtFontScale('receipts', PHONE_WINDOW, 1)
  const container = findCommonAncestor(await screen.findByText('$350.00'), event.clientName)
  expect(container).toHaveStyle({ flexDirection: 'row' })
})

test('large text moves a receipt’s total below its client', async () => {
  await renderAtFontScale('receipts', PHONE_WINDOW)
  const container = findCommonAncestor(await screen.findByText('$350.00'), event.clientName)
  expect(container).not.toHaveStyle({ flexDirection: 'row' })
})

test('large text moves a quote’s line total below the item name', async () => {
  await renderAtFontScale(`events/${event.id}/quote`, PHONE_WINDOW)
  const container = findCommonAncestor(await screen.findByText('$300.00'), 'Gold arch')
  expect(container).not.toHaveStyle({ flexDirection: 'row' })
})

test('large text moves the item picker’s stepper below the item name', async () => {
  await renderAtFontScale('backdrop-editor', PHONE_WINDOW)
  await pressButton('Add items')
  await pressButton('Add Gold arch')
  const stepperInput = await screen.findByLabelText('Gold arch quantity')
  expect(findCommonAncestor(stepperInput, 'Gold arch')).not.toHaveStyle({ flexDirection: 'row' })
})

test('large text moves a quote’s fields above the document on a tablet', async () => {
  await renderAtFontScale(`events/${event.id}/quote`, TABLET_WINDOW)
  const container = findCommonAncestor(await screen.findByText('Gold arch'), 'Tax %')
  expect(container).not.toHaveStyle({ flexDirection: 'row' })
})

test('large text stacks the start and end fields on a tablet', async () => {
  await renderAtFontScale('event-editor', TABLET_WINDOW)
  const container = findCommonAncestor(await screen.findByText('Starts'), 'Ends')
  expect(container).not.toHaveStyle({ flexDirection: 'row' })
})
