import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter, StyleSheet } from 'react-native'
import { newMember, newOwner } from '../support/apiUser.js'
import { bookArchesAndVases, listReceipts, saveReceipt } from '../support/billing.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

async function createBookedEvent(eventFields) {
  const owner = await newOwner(server)
  return { owner, event: await bookArchesAndVases(owner, eventFields) }
}

async function createBilledEvent() {
  const { owner, event } = await createBookedEvent({ taxPct: 10 })
  return { owner, event, receipt: await saveReceipt(owner, event) }
}

async function openPreview(user, event) {
  await renderApp(user, `events/${event.id}/receipt`)
  await screen.findByLabelText('Discount')
}

const findHeading = (name) => screen.findByRole('heading', { name })

test('a discount above the subtotal is a field error that disables Save', async () => {
  const { owner, event } = await createBookedEvent()
  await openPreview(owner, event)
  await fillField('Discount', '350.01')
  await screen.findByText('The discount can’t be more than the subtotal.')
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('a deposit above the charges shows a refund in the document and the footer', async () => {
  const { owner, event } = await createBookedEvent()
  await openPreview(owner, event)
  await fillField('Deposit', '360')
  expect(await screen.findAllByText('Refund due')).toHaveLength(2)
  expect(screen.getAllByText('$10.00')).toHaveLength(2)
})

test('the keyboard hides Print and keeps Save', async () => {
  const { owner, event } = await createBookedEvent()
  await openPreview(owner, event)
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 }
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }))
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull()
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
})

test('an item renamed after booking is billed under its current name', async () => {
  const { owner, event } = await createBookedEvent()
  await renderApp(owner, `events/${event.id}`)
  await screen.findByRole('button', { name: /^Quote/ })
  await owner.patch(`/items/${event.reservations[0].itemId}`, { name: 'Moon arch' })
  await pressButton(/^Quote/)
  expect(await screen.findByText('Moon arch')).toBeOnTheScreen()
})

test('the Owner can replace the earlier receipt when saving a second one', async () => {
  const { owner, event } = await createBilledEvent()
  await openPreview(owner, event)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await pressButton(/^Replace receipt #1/)
  await findHeading('Receipt #2')
  expect((await listReceipts(owner)).map(({ status }) => status)).toEqual(['replaced', 'issued'])
})

test('a member must confirm a second receipt', async () => {
  const { owner, event } = await createBilledEvent()
  await openPreview(await newMember(server, owner), event)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await pressButton('Save another')
  expect(await findHeading('Receipt #2')).toBeOnTheScreen()
})

test('the Owner can void a receipt', async () => {
  const { owner, receipt } = await createBilledEvent()
  await renderApp(owner, `receipts/${receipt.id}`)
  fireEvent.press(await screen.findByRole('button', { name: 'Void or replace' }))
  await pressButton(/^Mark as void/)
  await pressButton('Mark void')
  expect(await screen.findByText(/This receipt is void/)).toBeOnTheScreen()
})

test('a member has no control for voiding a receipt', async () => {
  const { owner, receipt } = await createBilledEvent()
  await renderApp(await newMember(server, owner), `receipts/${receipt.id}`)
  await findHeading('Receipt #1')
  expect(screen.queryByRole('button', { name: 'Void or replace' })).toBeNull()
})

test('saving a quote stores its deposit on the event', async () => {
  const { owner, event } = await createBookedEvent()
  await renderApp(owner, `events/${event.id}/quote`)
  await fillField('Deposit', '75')
  await pressButton('Save')
  await screen.findByText('Saved to the event')
  expect((await owner.get(`/events/${event.id}`)).deposit).toBe('75.00')
})

test('a service from an earlier event is suggested with its price', async () => {
  const services = [{ name: 'Van delivery', qty: 1, unitPrice: '180.00' }]
  const { owner } = await createBookedEvent({ services })
  const event = await owner.addEvent()
  await renderApp(owner, `events/${event.id}`)
  fireEvent.press(await screen.findByRole('button', { name: 'Add a service' }))
  await pressButton('Van delivery')
  await pressButton('Add')
  expect(await screen.findByText('1 × $180.00')).toBeOnTheScreen()
})

test('the receipt list is searched by client', async () => {
  const { owner } = await createBilledEvent()
  await saveReceipt(owner, await bookArchesAndVases(owner, { clientName: 'Noor Haddad' }))
  await renderApp(owner, 'receipts')
  await fillField('Search receipts', 'noor')
  await waitFor(() => expect(screen.queryByText('Ada Obi')).toBeNull())
  expect(screen.getByText('Noor Haddad')).toBeOnTheScreen()
})

test('the monthly chart draws billed and tax in proportion', async () => {
  const { owner } = await createBilledEvent()
  await renderApp(owner, 'insights')
  await screen.findByLabelText('Billed and tax by month')
  const getLastBarHeight = (testId) =>
    StyleSheet.flatten(screen.getAllByTestId(testId).at(-1).props.style).height
  expect(getLastBarHeight('tax-bar') / getLastBarHeight('billed-bar')).toBeCloseTo(0.1)
})

test('Insights shows an earlier currency only when it is selected', async () => {
  const { owner } = await createBilledEvent()
  await owner.patch('/workspace', { currency: 'EUR' })
  await renderApp(owner, 'insights')
  await screen.findByText('Nothing billed yet')
  await pressButton('USD', 'radio')
  expect(await screen.findByText('$300.00')).toBeOnTheScreen()
})
