import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { newOwner } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import { createLocationPath } from '../support/locations.js'
import { createSignedInDevice } from '../support/testDevice.js'
import {
  disconnectServer,
  findItemScreen,
  searchDropdown,
  selectDropdownOption,
  waitForResponse,
} from './support/catalog.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

let owner

beforeEach(async () => {
  owner = await newOwner(server)
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false)
})

const openEditor = (item) => renderApp(owner, `item-editor?itemId=${item.id}`)

async function saveNewItem(name) {
  await fillField('Name', name)
  await pressButton('Save')
  await findItemScreen(name)
}

test('an item created offline with a new category and location is sent on reconnect', async () => {
  const services = await renderApp(owner, 'item-editor')
  await screen.findByLabelText('Name')
  const reconnectServer = disconnectServer(services)
  await selectDropdownOption('Category', 'Arches', 'Create “Arches”')
  await selectDropdownOption('Location', 'A1-S2-B3', /^Create A1-S2-B3/)
  await screen.findByRole('combobox', { name: 'Location: A1-S2-B3' })
  await saveNewItem('Gold arch')
  screen.unmount()

  reconnectServer()
  await createSignedInDevice(server, owner, services)
  const [item] = (await owner.get('/items')).rows
  expect(await owner.get(`/categories/${item.categoryId}`)).toMatchObject({ name: 'Arches' })
  expect(await owner.get(`/locations/${item.locationId}`)).toMatchObject({ name: 'B3' })
})

test('a new category that a teammate created first is reused', async () => {
  await renderApp(owner, 'item-editor')
  await screen.findByLabelText('Name')
  const category = await owner.post('/categories', { name: 'ARCHES' })
  await selectDropdownOption('Category', 'Arches', /arches/i)
  await screen.findByRole('combobox', { name: 'Category: ARCHES' })
  await saveNewItem('Gold arch')
  await waitForResponse(owner, '/items', { rows: [{ categoryId: category.id }] })
})

test('an item is saved without a location that no longer exists', async () => {
  const aisle = await createLocationPath(owner, 'A1')
  await owner.delete(`/locations/${aisle.id}`)
  await renderApp(owner, `item-editor?locationId=${aisle.id}`)
  await saveNewItem('Gold arch')
  await waitForResponse(owner, '/items', { rows: [{ locationId: null }] })
})

test('a location typed with spaces finds the existing bin', async () => {
  await createLocationPath(owner, 'A1', 'S2', 'B3')
  await renderApp(owner, 'item-editor')
  await selectDropdownOption('Location', 'a1 s2 b3', 'A1-S2-B3')
  expect(await screen.findByRole('combobox', { name: 'Location: A1-S2-B3' })).toBeOnTheScreen()
})

test('the return key creates bin B1 and does not select bin B10', async () => {
  await createLocationPath(owner, 'A1', 'S2', 'B10')
  await renderApp(owner, 'item-editor')
  await searchDropdown('Location', 'A1-S2-B1')
  fireEvent(screen.getByLabelText('Find or create a location'), 'submitEditing')
  expect(await screen.findByRole('combobox', { name: 'Location: A1-S2-B1' })).toBeOnTheScreen()
})

test('with a screen reader, a dropdown opens as a sheet', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
  await owner.post('/categories', { name: 'Arches' })
  await renderApp(owner, 'item-editor')
  await pressButton(/^Category:/, 'combobox')
  await screen.findByRole('heading', { name: 'Category' })
  await pressButton('Arches', 'radio')
  expect(await screen.findByRole('combobox', { name: 'Category: Arches' })).toBeOnTheScreen()
})

test('"Save and add another" clears the form except for its location', async () => {
  const shelf = await createLocationPath(owner, 'A1', 'S2')
  await renderApp(owner, 'item-editor')
  await selectDropdownOption('Location', 'a1/s2', 'A1-S2')
  await fillField('Name', 'Gold arch')
  await pressButton('Save and add another')

  await waitForResponse(owner, '/items', { rows: [{ name: 'Gold arch', locationId: shelf.id }] })
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('')
  expect(screen.getByRole('combobox', { name: 'Location: A1-S2' })).toBeOnTheScreen()
})

test('an edit keeps a teammate’s change to another field', async () => {
  const item = await owner.addItem()
  await openEditor(item)
  await fillField('Description', 'Round')
  await owner.patch(`/items/${item.id}`, { qtyOwned: 9 })
  await pressButton('Save')
  await waitForResponse(owner, `/items/${item.id}`, { description: 'Round', qtyOwned: 9 })
})

test('comma-separated text is saved as separate tags', async () => {
  const item = await owner.addItem({ tags: ['gold'] })
  await openEditor(item)
  await fillField('Tags', 'round, ceremony')
  await pressButton('Save')
  await waitForResponse(owner, `/items/${item.id}`, { tags: ['gold', 'round', 'ceremony'] })
})

test('a failed save keeps the form and succeeds on Retry', async () => {
  const { storage } = await renderApp(owner, 'item-editor')
  await fillField('Name', 'Gold arch')
  const writeSpy = jest.spyOn(storage, 'setValues').mockRejectedValue(new Error('disk full'))
  await pressButton('Save')
  await screen.findByText(/out of space/)
  writeSpy.mockRestore()
  await pressButton('Retry')
  await waitForResponse(owner, '/items', { rows: [{ name: 'Gold arch' }] })
})

test('leaving a changed form asks for confirmation', async () => {
  await renderApp(owner, 'item-editor')
  await fillField('Name', 'Gold arch')
  await pressButton('Back')
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

test('a lower quantity names the event that it leaves short', async () => {
  const item = await owner.addItem()
  await owner.book(item, 2)
  await openEditor(item)
  await fillField('Quantity owned', '1')
  await pressButton('Save')
  expect(await screen.findByRole('button', { name: 'Fix Wedding' })).toBeOnTheScreen()
})

test('a longer turnaround names the event that it leaves short', async () => {
  const item = await owner.addItem()
  await owner.book(item, 2)
  await owner.book(item, 2, { name: 'Gala', startAt: june(13), endAt: june(14) })
  await openEditor(item)
  await fillField('Turnaround hours', '48')
  await pressButton('Save')
  expect(await screen.findByRole('button', { name: 'Fix Gala' })).toBeOnTheScreen()
})

test('deleting a reserved item is blocked', async () => {
  const item = await owner.addItem()
  await owner.book(item, 1)
  await openEditor(item)
  await pressButton('Delete item')
  expect(await screen.findByText('This item can’t be deleted yet')).toBeOnTheScreen()
})

test('the delete confirmation names the backdrops that contain the item', async () => {
  const item = await owner.addItem()
  await owner.post('/backdrops', {
    name: 'Gate',
    type: 'arch',
    lines: [{ itemId: item.id, qty: 1 }],
  })
  await openEditor(item)
  await pressButton('Delete item')
  expect(await screen.findByText(/It will leave 1 backdrop: “Gate”/)).toBeOnTheScreen()
})

test('a confirmed deletion removes the item', async () => {
  await openEditor(await owner.addItem())
  await pressButton('Delete item')
  await pressButton('Delete')
  await waitForResponse(owner, '/items', { rows: [] })
})
