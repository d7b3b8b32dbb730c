import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { newOwner } from '../support/apiUser.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

function submitAndroidDialog(expectedMode, date) {
  const [{ mode, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall
  expect(mode).toBe(expectedMode)
  act(() => onValueChange({}, date))
}

async function selectStartTime(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, date)
  } else {
    await pressButton(/^Starts:/)
    submitAndroidDialog('date', date)
    submitAndroidDialog('time', date)
  }
}

test('the native picker sets an event’s start', async () => {
  const owner = await newOwner(server)
  await renderApp(owner, 'event-editor')
  await fillField('Event name', 'Gala')
  await fillField('Client name', 'Ada Obi')
  await selectStartTime(new Date('2027-06-12T18:30:00Z'))
  await pressButton('Save')

  await screen.findByRole('button', { name: 'Edit event' })
  const { rows: events } = await owner.get('/events')
  expect(events[0].startAt).toBe('2027-06-12T18:30:00.000Z')
})

test('the Conflict sheet opens over the item picker and applies a fix', async () => {
  const owner = await newOwner(server)
  await owner.book(await owner.addItem({ name: 'Gold arch', qtyOwned: 2 }), 1, { name: 'Gala' })
  const event = await owner.addEvent()
  await renderApp(owner, `events/${event.id}`)
  await pressButton('Add items')
  await pressButton('Add Gold arch')
  await pressButton('Increase Gold arch quantity')
  await pressButton('Reserve 1 item')
  await pressButton('Reduce to 1')
  expect(await screen.findByText('1 × $150.00')).toBeOnTheScreen()
})

test('a backdrop is deployed to the selected event', async () => {
  const owner = await newOwner(server)
  const arch = await owner.addItem()
  await owner.addEvent({ name: 'Gala' })
  const backdrop = await owner.post('/backdrops', {
    name: 'Golden hour',
    type: 'arch',
    lines: [{ itemId: arch.id, qty: 1 }],
  })
  await renderApp(owner, `backdrops/${backdrop.id}`)
  await pressButton('Deploy to event')
  await pressButton(/Gala/)
  expect(await screen.findByText('Saved to Gala.')).toBeOnTheScreen()
})

test('the Event screen shows a deposit above the charges as a refund', async () => {
  const owner = await newOwner(server)
  const event = await owner.book(await owner.addItem(), 1, { deposit: '200.00' })
  await renderApp(owner, `events/${event.id}`)
  expect(await screen.findByText('Refund due')).toBeOnTheScreen()
  expect(screen.getByText('$50.00')).toBeOnTheScreen()
})
