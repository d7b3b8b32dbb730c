import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import { deleteAccount, sendSignIn, setUpTeam } from '../support/accounts.js'
import { newMember, newOwner, signUp } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { startDiskServer } from '../support/diskServer.js'
import { uploadPhoto } from '../support/uploads.js'

const MARKER_TEXT = 'Confidential marker'

async function createLinkedRecords(owner) {
  const category = await owner.post('/categories', { name: MARKER_TEXT })
  const aisle = await owner.post('/locations', { kind: 'aisle', name: 'A1' })
  const shelf = await owner.post('/locations', { kind: 'shelf', name: 'S1', parentId: aisle.id })
  const item = await owner.addItem({
    name: MARKER_TEXT,
    categoryId: category.id,
    locationId: shelf.id,
    photoUrls: [await uploadPhoto(owner)],
  })
  await owner.post('/backdrops', {
    name: MARKER_TEXT,
    type: 'arch',
    lines: [{ itemId: item.id, qty: 1 }],
  })
  const event = await owner.book(item, 1, { clientName: MARKER_TEXT })
  await owner.post(`/events/${event.id}/receipts`, {}, { 'Idempotency-Key': 'receipt' })
}

function listNonEmptyTables({ services: { db } }) {
  const tables = db.all("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
  return tables.map(({ name }) => name).filter((name) => db.get(`SELECT 1 FROM ${name}`))
}

function isTextOnDisk({ services: { settings } }, text) {
  const paths = [settings.databaseFile, `${settings.databaseFile}-wal`]
  return paths.some((path) => readFileSync(path).includes(text))
}

test('deleting a workspace returns it', async (t) => {
  const { owner } = await openBusiness(t)
  const workspace = await owner.get('/workspace')
  assert.deepEqual(await owner.delete('/workspace'), { ...workspace, deleted: true })
})

test('a retried workspace deletion succeeds with only the tombstone', async (t) => {
  const { owner } = await openBusiness(t)
  const sendDeletion = () => owner.delete('/workspace', undefined, { 'Idempotency-Key': 'delete' })
  const { id, revision } = await sendDeletion()
  assert.deepEqual(await sendDeletion(), { id, revision, deleted: true })
})

test('a retried request to leave a workspace returns its first response', async (t) => {
  const { member } = await setUpTeam(t)
  const sendLeave = () => member.post('/workspace/leave', undefined, { 'Idempotency-Key': 'leave' })
  const expected = await sendLeave()
  assert.deepEqual(await sendLeave(), expected)
})

test('deleting a workspace leaves only the account’s rows', async (t) => {
  const { server, owner } = await openBusiness(t)
  await createLinkedRecords(owner)
  await owner.delete('/workspace')
  assert.deepEqual(listNonEmptyTables(server), ['sessions', 'users'])
})

test('deleting a workspace erases its text from the database files', async (t) => {
  const server = await startDiskServer(t)
  const owner = await newOwner(server, { name: MARKER_TEXT })
  await createLinkedRecords(owner)
  await owner.delete('/workspace', undefined, { 'Idempotency-Key': 'deletion' })
  assert.equal(isTextOnDisk(server, MARKER_TEXT), false)
})

test('deleting a workspace removes its photo files', async (t) => {
  const { server, owner } = await openBusiness(t)
  await uploadPhoto(owner)
  const removeSpy = t.mock.method(server.services.files, 'remove')
  await owner.delete('/workspace')
  await removeSpy.mock.calls[0].result
  assert.deepEqual(readdirSync(server.services.settings.photoFolder), [])
})

test('deleting a workspace does not affect another workspace', async (t) => {
  const { server, owner } = await openBusiness(t)
  const otherOwner = await newOwner(server)
  await createLinkedRecords(otherOwner)
  const expectedChanges = await otherOwner.get('/changes')
  await owner.delete('/workspace')
  assert.deepEqual(await otherOwner.get('/changes'), expectedChanges)
})

test('a member’s account reports that the workspace was deleted', async (t) => {
  const { owner, member } = await setUpTeam(t)
  await owner.delete('/workspace')
  assert.equal((await member.get('/account')).membershipEndReason, 'workspace_deleted')
})

test('a deleted account cannot sign in', async (t) => {
  const { server, member } = await setUpTeam(t)
  await deleteAccount(server, member)
  assert.equal((await sendSignIn(server, member.email)).status, 401)
})

test('an account with no workspace can be deleted', async (t) => {
  const { server } = await openBusiness(t)
  const apiUser = await signUp(server)
  await deleteAccount(server, apiUser)
  await assert.rejects(apiUser.get('/account'), /401.*no_session/)
})

test('deleting an account requires its password', async (t) => {
  const { server, member } = await setUpTeam(t)
  await assert.rejects(
    deleteAccount(server, member, { password: 'incorrect' }),
    /401.*wrong_credentials/,
  )
})

test('deleting an account erases its address from the database files', async (t) => {
  const server = await startDiskServer(t)
  const member = await newMember(server, await newOwner(server))
  await createLinkedRecords(member)
  await deleteAccount(server, member)
  assert.equal(isTextOnDisk(server, member.email), false)
})

test('deleting an account keeps its event history, without the address', async (t) => {
  const { server, owner, member } = await setUpTeam(t)
  const event = await member.addEvent()
  await deleteAccount(server, member)
  const { rows } = await owner.get(`/events/${event.id}/history`)
  assert.equal(rows[0].email, null)
})

test('deleting an account sends a member tombstone to devices', async (t) => {
  const { server, owner, member } = await setUpTeam(t)
  await deleteAccount(server, member)
  const { kind, deleted } = (await owner.get('/changes')).rows.at(-1)
  assert.deepEqual({ kind, deleted }, { kind: 'members', deleted: true })
})

test('an Owner with members cannot delete the account', async (t) => {
  const { server, owner } = await setUpTeam(t)
  await assert.rejects(
    deleteAccount(server, owner, { shouldDeleteWorkspace: true }),
    /409.*owner_has_members/,
  )
})

test('a sole Owner must confirm that the workspace is deleted too', async (t) => {
  const { server, owner } = await openBusiness(t)
  await assert.rejects(deleteAccount(server, owner), /409.*owns_workspace/)
})

test('deleting a sole Owner with the workspace leaves no rows', async (t) => {
  const { server, owner } = await openBusiness(t)
  await createLinkedRecords(owner)
  await deleteAccount(server, owner, { shouldDeleteWorkspace: true })
  assert.deepEqual(listNonEmptyTables(server), [])
})
