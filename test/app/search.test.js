import { act, renderHook, screen, waitFor } from '@testing-library/react-native'
import { useFixOptions } from '../../src/hooks/useFixOptions.js'
import { useItemSearch } from '../../src/hooks/useItemSearch.js'
import { ReplicaContext } from '../../src/hooks/useReplica.js'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { newOwner } from '../support/apiUser.js'
import { createTables } from '../support/catalogSearch.js'
import { createConflict, createEvent, createItem } from '../support/conflicts.js'
import { createSignedInDevice } from '../support/testDevice.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

const TERMS_LABEL = 'Words that mean the same'

function renderWithReplica(replica, useHook) {
  const ReplicaProvider = ({ children }) => (
    <ReplicaContext value={replica}>{children}</ReplicaContext>
  )
  return renderHook(useHook, { wrapper: ReplicaProvider }).result
}

const renderItemSearch = (replica, query) => renderWithReplica(replica, () => useItemSearch(query))

async function createReplicaWithItem() {
  const owner = await newOwner(server)
  const item = await owner.addItem()
  const { replica } = await createSignedInDevice(server, owner)
  return { owner, item, replica }
}

async function createReplicaWithLargeCatalog() {
  const { replica } = await createReplicaWithItem()
  replica.recordsStore.setState(createTables([...Array(3000).fill('Vase'), 'Zinc urn']))
  return replica
}

async function renderRelatedWords(terms) {
  const owner = await newOwner(server)
  if (terms) await owner.post('/synonyms', { terms })
  await renderApp(owner, 'related-words')
}

describe('useItemSearch', () => {
  test('finds an item by an edit that has not been sent', async () => {
    const { item, replica } = await createReplicaWithItem()
    const results = renderItemSearch(replica, 'velvet')
    await act(() => replica.outboxStore.addEdits([itemEdits.patchItem(item, { tags: ['velvet'] })]))
    expect(results.current).toMatchObject([{ item: { id: item.id, isPending: true } }])
  })

  test('uses a synonym group that arrives in a sync', async () => {
    const { owner, replica } = await createReplicaWithItem()
    const results = renderItemSearch(replica, 'portal')
    await owner.post('/synonyms', { terms: ['portal', 'arch'] })
    await act(replica.syncChanges)
    expect(results.current).toMatchObject([{ matchedSynonym: 'arch' }])
  })

  test('returns null instead of indexing a large catalog during a render', async () => {
    const results = renderItemSearch(await createReplicaWithLargeCatalog(), 'zinc')
    expect(results.current).toBeNull()
  })

  test('answers a waiting query when indexing completes', async () => {
    const results = renderItemSearch(await createReplicaWithLargeCatalog(), 'zinc')
    await waitFor(() => expect(results.current).toMatchObject([{ item: { name: 'Zinc urn' } }]))
  })

  test('shares the sorted list between components', async () => {
    const { replica } = await createReplicaWithItem()
    expect(renderItemSearch(replica, '').current).toBe(renderItemSearch(replica, '').current)
  })
})

describe('useFixOptions', () => {
  test('returns the quantity fixes while a large catalog is being indexed', async () => {
    const replica = await createReplicaWithLargeCatalog()
    const chair = createItem('chair', 80)
    const proposedEvent = createEvent('wedding', 12, chair, 100)
    const conflict = createConflict({ items: [chair], events: [], proposedEvent })
    const options = renderWithReplica(replica, () => useFixOptions(conflict, conflict.shortage))
    expect(options.current.reduceFix).toMatchObject({ qty: 80 })
  })
})

describe('Related words', () => {
  test('adds a group', async () => {
    await renderRelatedWords()
    await pressButton('Add first group')
    await fillField(TERMS_LABEL, 'riser, block')
    await pressButton('Save')
    expect(await screen.findByLabelText('Edit riser, block')).toBeOnTheScreen()
  })

  test('rejects a group of one word', async () => {
    await renderRelatedWords()
    await pressButton('New group')
    await fillField(TERMS_LABEL, 'riser')
    await pressButton('Save')
    expect(await screen.findByText(/at least two words/)).toBeOnTheScreen()
  })

  test('edits a group', async () => {
    await renderRelatedWords(['riser', 'block'])
    await pressButton('Edit riser, block')
    await fillField(TERMS_LABEL, 'riser, step')
    await pressButton('Save')
    expect(await screen.findByLabelText('Edit riser, step')).toBeOnTheScreen()
  })

  test('deletes a group', async () => {
    await renderRelatedWords(['riser', 'block'])
    await pressButton('Edit riser, block')
    await pressButton('Delete')
    await pressButton('Delete group')
    expect(await screen.findByRole('button', { name: 'Add first group' })).toBeOnTheScreen()
  })

  test('starts a group from a built-in group that a search found', async () => {
    await renderRelatedWords()
    await fillField('Find a word', 'serviettes')
    await pressButton('Add a word to napkin, serviette')
    expect(await screen.findByLabelText(TERMS_LABEL)).toHaveDisplayValue('napkin, serviette, ')
  })
})
