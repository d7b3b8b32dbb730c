import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getMemberPath, removeMember, setUpTeam } from '../support/accounts.js'
import { newOwner, signUp } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

const transferOwnership = async (owner, member) =>
  owner.post(`${await getMemberPath(member)}/ownership`)

const joinWorkspace = (apiUser, { inviteCode }) => apiUser.post('/workspaces/join', { inviteCode })

test('an invite code ignores case, whitespace and hyphens', async (t) => {
  const { server, owner } = await openBusiness(t)
  const code = owner.workspace.inviteCode.toLowerCase()
  const inviteCode = ` ${code.slice(0, 4)} - ${code.slice(4)}\n`
  const workspace = await joinWorkspace(await signUp(server), { inviteCode })
  assert.equal(workspace.id, owner.workspace.id)
})

test('an account is in one workspace at a time', async (t) => {
  const { server, owner } = await openBusiness(t)
  await assert.rejects(joinWorkspace(await newOwner(server), owner.workspace), /409.*in_workspace/)
})

test('a currency must be in ISO 4217', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(owner.patch('/workspace', { currency: 'ABC' }), /400.*currency/)
})

test('renewing the invite code invalidates the old code', async (t) => {
  const { server, owner } = await openBusiness(t)
  await owner.post('/workspace/invite-code')
  await assert.rejects(joinWorkspace(await signUp(server), owner.workspace), /404/)
})

test('a member cannot remove another member', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await assert.rejects(removeMember(member, owner), /403.*owner_only/)
})

test('a removed member loses access on the next request', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await removeMember(owner, member)
  await assert.rejects(member.get('/items'), /403.*no_workspace/)
})

test('a removed member cannot rejoin with the old invite code', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await removeMember(owner, member)
  await assert.rejects(joinWorkspace(member, member.workspace), /404/)
})

test('the account of a removed member reports the reason', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await removeMember(owner, member)
  assert.equal((await member.get('/account')).membershipEndReason, 'removed')
})

test('a new membership clears membershipEndReason', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await removeMember(owner, member)
  await joinWorkspace(member, await owner.get('/workspace'))
  assert.equal((await member.get('/account')).membershipEndReason, null)
})

test('event history still names a removed member', async (t) => {
  const { owner, member } = await setUpTeam(t)
  const event = await member.addEvent()
  await removeMember(owner, member)
  const { rows } = await owner.get(`/events/${event.id}/history`)
  assert.equal(rows[0].email, member.email)
})

test('a member who leaves is no longer listed', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await member.post('/workspace/leave')
  const { rows } = await owner.get('/members')
  assert.deepEqual(
    rows.map((row) => row.email),
    [owner.email],
  )
})

test('the Owner cannot leave', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(owner.post('/workspace/leave'), /409.*owner_cannot_leave/)
})

test('the Owner cannot be removed', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(removeMember(owner, owner), /409.*owner_cannot_leave/)
})

test('an ownership transfer sends both new roles to devices', async (t) => {
  const { owner, member } = await setUpTeam(t)
  const { cursor } = await owner.get('/changes')
  await transferOwnership(owner, member)
  const { rows } = await owner.get(`/changes?after=${cursor}`)
  const roles = rows
    .filter((row) => row.kind === 'members')
    .map(({ record }) => [record.email, record.role])
  assert.deepEqual(Object.fromEntries(roles), { [owner.email]: 'member', [member.email]: 'owner' })
})

test('an ownership transfer moves the Owner’s permissions', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await transferOwnership(owner, member)
  await assert.rejects(owner.patch('/workspace', { taxPct: 5 }), /403.*owner_only/)
  assert.equal((await member.patch('/workspace', { taxPct: 5 })).ownerId, member.user.id)
})

test('ownership cannot go to a member of another workspace', async (t) => {
  const { server, owner } = await openBusiness(t)
  await assert.rejects(transferOwnership(owner, await newOwner(server)), /404/)
})
