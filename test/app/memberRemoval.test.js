import { screen, waitFor } from '@testing-library/react-native'
import { EMPTY_COUNT } from '../../rules/warehouse/tally.js'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { createTallyStore } from '../../src/store/tallyStore.js'
import { newMember, newOwner } from '../support/apiUser.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'
import { createTestNetwork } from '../support/testNetwork.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

const UNSENT_WORK_TEXT = /1 edit and 1 check\u2011in/

/** Returns a member whose stored `services` hold one unsent edit and one unsubmitted tally. */
async function setUpUnsentWork() {
  const owner = await newOwner(server)
  const item = await owner.addItem({ description: 'Current' })
  const event = await owner.setStatus(await owner.book(item, 2), 'out')
  const member = await newMember(server, owner)
  const services = createTestServices(server)
  const { replica } = await createSignedInDevice(server, member, services)
  await replica.closeReplica()
  await replica.enqueueEdits(itemEdits.patchItem(item, { description: 'Unsent' }))
  await createTallyStore(services, replica).updateCounts(event.id, () => ({
    [event.reservations[0].id]: { ...EMPTY_COUNT, returnedQty: 1 },
  }))
  return { owner, member, item, services }
}

async function renderRemovedMember() {
  const { owner, member, item, services } = await setUpUnsentWork()
  const { rows: members } = await owner.get('/members')
  await owner.delete(`/members/${members.find(({ email }) => email === member.email).id}`)
  await renderApp(undefined, '', services)
  await screen.findByText(UNSENT_WORK_TEXT)
  return { owner, item, services }
}

test('a removed member is told that rejoining sends the unsent edits', async () => {
  await renderRemovedMember()
  expect(screen.getByText(/Rejoining sends your edits/)).toBeOnTheScreen()
})

test('a removed member discards the unsent work', async () => {
  const { services } = await renderRemovedMember()
  await pressButton('Discard unsent work')
  await pressButton('Discard all')
  await waitFor(() => expect(screen.queryByText(UNSENT_WORK_TEXT)).toBeNull())
  expect([...services.storage.jsonByKey.keys()].join()).not.toMatch(/outbox|tallies/)
})

test('an edit that a removed member keeps is sent on rejoining', async () => {
  const { owner, item } = await renderRemovedMember()
  await fillField('Invite code', (await owner.get('/workspace')).inviteCode)
  await pressButton('Join workspace')
  await waitFor(async () =>
    expect((await owner.get(`/items/${item.id}`)).description).toBe('Unsent'),
  )
})

test('leaving warns about the unsent work', async () => {
  const { services } = await setUpUnsentWork()
  const network = createTestNetwork(server)
  network.disconnect()
  await renderApp(undefined, 'settings', { ...services, backendClient: network })
  await pressButton('Leave workspace')
  expect(await screen.findByText(UNSENT_WORK_TEXT)).toBeOnTheScreen()
})
