import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'
import { newMember, newOwner, TEST_PASSWORD } from '../support/apiUser.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

async function renderAsOwner(path) {
  const owner = await newOwner(server)
  return { owner, services: await renderApp(owner, path) }
}

async function renderAsMember(path) {
  const member = await newMember(server, await newOwner(server))
  await renderApp(member, path)
  return member
}

async function openMemberMenu() {
  const owner = await newOwner(server)
  const member = await newMember(server, owner)
  await renderApp(owner, 'team')
  await pressButton(new RegExp(member.email))
  return member
}

async function submitPasswordChange(currentPassword) {
  await renderAsOwner('settings')
  await pressButton('Change password')
  await fillField('Current password', currentPassword)
  await fillField('New password', 'a new password')
  await pressButton('Save')
}

async function submitWorkspaceDeletion(confirmation) {
  await pressButton('Delete workspace')
  await fillField('Type DELETE to confirm', confirmation)
  await pressButton('Delete everything')
}

test('the default tax accepts a decimal comma', async () => {
  await renderAsOwner('settings')
  await pressButton(/^Default tax/)
  await fillField('Tax %', '7,7')
  await pressButton('Save')
  expect(await screen.findByText('7.7%')).toBeOnTheScreen()
})

test('the Owner selects a currency by searching', async () => {
  const { owner } = await renderAsOwner('settings')
  await pressButton(/^Currency/)
  await fillField('Search currencies', 'naira')
  await pressButton(/^Nigerian Naira/)
  await waitFor(async () => expect((await owner.get('/workspace')).currency).toBe('NGN'))
})

test('the Owner turns on Reuse stock', async () => {
  const { owner } = await renderAsOwner('settings')
  fireEvent(await screen.findByLabelText('Reuse stock between events'), 'valueChange', true)
  await waitFor(async () => expect((await owner.get('/workspace')).reuseStock).toBe(true))
})

test('a member sees the business settings read-only', async () => {
  await renderAsMember('settings')
  expect(await screen.findByText('Default tax')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Default tax/ })).toBeNull()
})

test('the selected theme is stored on the device', async () => {
  const { services } = await renderAsOwner('settings')
  await pressButton(/^Theme/)
  await pressButton('Light')
  await waitFor(async () => expect(await services.storage.getValue('appearance')).toBe('light'))
})

test('Change password confirms success', async () => {
  await submitPasswordChange(TEST_PASSWORD)
  expect(await screen.findByText('Your password was changed.')).toBeOnTheScreen()
})

test('Change password reports a wrong current password', async () => {
  await submitPasswordChange('incorrect')
  expect(await screen.findByText('That isn’t your password.')).toBeOnTheScreen()
})

test('deleting the workspace requires the confirmation word', async () => {
  await renderAsOwner('settings')
  await submitWorkspaceDeletion('yes')
  expect(await screen.findByText('Type the word DELETE.')).toBeOnTheScreen()
})

test('deleting the workspace opens workspace set-up', async () => {
  await renderAsOwner('settings')
  await submitWorkspaceDeletion('delete')
  expect(await screen.findByText('Start your workspace')).toBeOnTheScreen()
})

test('deleting the workspace removes its data from the device', async () => {
  const { owner, services } = await renderAsOwner('settings')
  const tallyKey = `tallies/${owner.user.id}/${owner.workspace.id}/event`
  await services.storage.setValue(tallyKey, { counts: {}, attempts: [] })
  await submitWorkspaceDeletion('delete')
  await waitFor(() =>
    expect([...services.storage.jsonByKey.keys()].join()).not.toContain(owner.workspace.id),
  )
})

test('leaving opens workspace set-up', async () => {
  await renderAsMember('settings')
  await pressButton('Leave workspace')
  await pressButton('Leave')
  expect(await screen.findByText('Start your workspace')).toBeOnTheScreen()
})

test('a member deletes the account', async () => {
  const member = await renderAsMember('delete-account')
  await fillField('Password', TEST_PASSWORD)
  await pressButton('Delete my account')
  await screen.findByRole('button', { name: 'Sign in' })
  await expect(member.get('/account')).rejects.toThrow('no_session')
})

test('Copy code writes the invite code to the clipboard', async () => {
  const { owner } = await renderAsOwner('team')
  await pressButton('Copy code')
  expect(setStringAsync).toHaveBeenCalledWith(owner.workspace.inviteCode)
})

test('Share invite opens the share sheet with the invite code', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  const { owner } = await renderAsOwner('team')
  await pressButton('Share invite')
  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringContaining(owner.workspace.inviteCode),
  })
})

test('the Owner renews the invite code', async () => {
  const { owner } = await renderAsOwner('team')
  await pressButton('Get a new code')
  await pressButton('Replace the code')
  await waitFor(() => expect(screen.queryAllByText(owner.workspace.inviteCode).length).toBe(0))
  expect(screen.getByText((await owner.get('/workspace')).inviteCode)).toBeOnTheScreen()
})

test('Team says when the server cannot send e-mail', async () => {
  await renderAsOwner('team')
  expect(await screen.findByText(/isn’t set up to send e-mail/)).toBeOnTheScreen()
})

test('the Owner transfers ownership', async () => {
  const member = await openMemberMenu()
  await pressButton('Make Owner')
  await pressButton('Hand over')
  await screen.findByText(`${member.email} is now the Owner.`)
  expect((await member.get('/account')).role).toBe('owner')
})

test('the Owner removes a member', async () => {
  await openMemberMenu()
  await pressButton('Remove from workspace')
  await pressButton('Remove')
  expect(await screen.findByText('1 person')).toBeOnTheScreen()
})
