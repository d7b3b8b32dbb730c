import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'
import { runChores } from '../../server/chores.js'
import { resumeWorkspacePurges } from '../../server/workspaces/purgeActions.js'
import {
  deleteRecordBatch,
  markWorkspaceDeleted,
  PURGE_BATCH_SIZES,
} from '../../server/workspaces/purgeQueries.js'
import { deleteAccount } from '../support/accounts.js'
import { newOwner, signUp } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { uploadPhoto } from '../support/uploads.js'

/** The workspace has one event more than a batch deletes. */
async function setUpMultiBatchWorkspace(testContext) {
  const { server, owner } = await openBusiness(testContext, { environment: { BACKUP_KEEP: '0' } })
  const item = await owner.addItem({ qtyOwned: 1000, photoUrls: [await uploadPhoto(owner)] })
  for (let index = 0; index <= PURGE_BATCH_SIZES.events; index += 1) {
    const event = await owner.book(item, 1)
    await owner.post(`/events/${event.id}/receipts`, {})
  }
  return { server, owner }
}

/** Leaves the state of a server that stopped before its purge completed. */
async function setUpInterruptedPurge(testContext) {
  const { server, owner } = await setUpMultiBatchWorkspace(testContext)
  markWorkspaceDeleted({ db: server.services.db, workspaceId: owner.workspace.id })
  return { server, owner }
}

const countRows = (server, table) =>
  server.services.db.get(`SELECT count(*) AS rowCount FROM ${table}`).rowCount

test('one batch deletes a bounded number of events', async (t) => {
  const { server, owner } = await setUpMultiBatchWorkspace(t)
  deleteRecordBatch(server.services.db, owner.workspace.id)
  assert.equal(countRows(server, 'events'), 1)
})

test('a deletion that needs several batches completes by itself', async (t) => {
  const { server, owner } = await setUpMultiBatchWorkspace(t)
  const photoRemoval = new Promise((resolve) =>
    t.mock.method(server.services.files, 'remove', resolve),
  )
  await owner.delete('/workspace')
  await photoRemoval
  assert.equal(countRows(server, 'workspaces'), 0)
})

test('the Owner’s account can be deleted before the purge completes', async (t) => {
  const { server, owner } = await setUpMultiBatchWorkspace(t)
  await deleteAccount(server, owner, { shouldDeleteWorkspace: true })
  assert.equal(countRows(server, 'users'), 0)
})

test('a workspace that awaits its purge cannot be read', async (t) => {
  const { owner } = await setUpInterruptedPurge(t)
  await assert.rejects(owner.get('/events'), /403.*no_workspace/)
})

test('a workspace that awaits its purge cannot be joined', async (t) => {
  const { server, owner } = await setUpInterruptedPurge(t)
  const { inviteCode } = owner.workspace
  await assert.rejects((await signUp(server)).post('/workspaces/join', { inviteCode }), /404/)
})

test('the background jobs complete an interrupted purge', async (t) => {
  const { server } = await setUpInterruptedPurge(t)
  await runChores(server.services)
  assert.equal(countRows(server, 'workspaces'), 0)
})

test('a resumed purge removes the photo files', async (t) => {
  const { server } = await setUpInterruptedPurge(t)
  await resumeWorkspacePurges(server.services)
  assert.deepEqual(readdirSync(server.services.settings.photoFolder), [])
})

test('a purge does not affect another workspace', async (t) => {
  const { server } = await setUpInterruptedPurge(t)
  const otherOwner = await newOwner(server)
  await otherOwner.book(await otherOwner.addItem(), 1)
  const expectedChanges = await otherOwner.get('/changes')
  await resumeWorkspacePurges(server.services)
  assert.deepEqual(await otherOwner.get('/changes'), expectedChanges)
})
