import { screen } from '@testing-library/react-native'
import { newOwner } from '../support/apiUser.js'
import { createLocationPath } from '../support/locations.js'
import { waitForResponse } from './support/catalog.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

let owner

beforeEach(async () => {
  owner = await newOwner(server)
})

async function submitName(name) {
  await fillField('Name', name)
  await pressButton('Save')
}

describe('Locations', () => {
  async function openTreeWithItem() {
    const shelf = await createLocationPath(owner, 'A1', 'S2')
    await owner.addItem({ locationId: shelf.id })
    await renderApp(owner, 'locations')
  }

  test('a bin is added under its shelf', async () => {
    await openTreeWithItem()
    await pressButton('Add a bin to A1-S2')
    await submitName('B3')
    expect(
      await screen.findByRole('button', { name: 'Bin B3, 0 items, A1-S2-B3' }),
    ).toBeOnTheScreen()
  })

  test('a duplicate name is reported in the form', async () => {
    await openTreeWithItem()
    await pressButton('New aisle')
    await submitName('a1')
    expect(await screen.findByText('There is already one called a1.')).toBeOnTheScreen()
  })

  test('renaming an aisle changes the paths below it', async () => {
    await openTreeWithItem()
    await pressButton('Menu for A1')
    await pressButton('Rename')
    await submitName('North')
    expect(
      await screen.findByRole('button', { name: 'Shelf S2, 1 item, North-S2' }),
    ).toBeOnTheScreen()
  })

  test('collapsing an aisle hides its shelves', async () => {
    await openTreeWithItem()
    await pressButton('Collapse A1')
    await screen.findByRole('button', { name: 'Expand A1' })
    expect(screen.queryByText('Shelf S2')).toBeNull()
  })

  test('pressing an aisle lists the items below it', async () => {
    await openTreeWithItem()
    await pressButton('Aisle A1, 1 item, A1')
    expect(await screen.findByRole('button', { name: /^Gold arch/ })).toBeOnTheScreen()
  })

  test('a location with items cannot be deleted', async () => {
    await openTreeWithItem()
    await pressButton('Menu for A1-S2')
    await pressButton(/^Delete/)
    expect(await screen.findByText(/can only be deleted when/)).toBeOnTheScreen()
  })

  test('an empty location is deleted after confirmation', async () => {
    await createLocationPath(owner, 'A1')
    await renderApp(owner, 'locations')
    await pressButton('Menu for A1')
    await pressButton('Delete')
    await screen.findByText('Delete Aisle A1?')
    await pressButton('Delete')
    await waitForResponse(owner, '/locations', { rows: [] })
  })
})

describe('Categories', () => {
  async function openCategoriesWithItem() {
    const category = await owner.post('/categories', { name: 'Arches' })
    await owner.addItem({ categoryId: category.id })
    await renderApp(owner, 'categories')
  }

  test('a category is renamed', async () => {
    await openCategoriesWithItem()
    await pressButton('Rename Arches')
    await submitName('Ceremony')
    await waitForResponse(owner, '/categories', { rows: [{ name: 'Ceremony' }] })
  })

  test('deleting a category leaves its items without one', async () => {
    await openCategoriesWithItem()
    await pressButton('Delete Arches')
    await pressButton('Delete')
    await waitForResponse(owner, '/items', { rows: [{ categoryId: null }] })
  })
})
