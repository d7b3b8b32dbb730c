import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember, newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { beginPost } from '../support/slowRequest.js'

const URN = { name: 'Urn', qtyOwned: 1 }

test('a session that goes unused expires', async (t) => {
  const { server, owner } = await openBusiness(t)
  server.setTime('2027-08-24T12:00:00.000Z')
  await assert.rejects(owner.get('/items'), /401.*no_session/)
})

test('a request made in one workspace never lands in another', async (t) => {
  const { server, owner } = await openBusiness(t)
  const rival = await newOwner(server)
  const madeIn = ({ workspace }) => ({ 'X-Workspace-Id': workspace.id })
  await assert.rejects(owner.post('/items', URN, madeIn(rival)), /403.*no_workspace/)
  await assert.rejects(owner.get('/changes', undefined, madeIn(rival)), /403.*no_workspace/)
  assert.equal((await owner.post('/items', URN, madeIn(owner))).name, 'Urn')
})

test('a write is refused if its sender changes workspace while it is on its way', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  const finish = await beginPost(server, member, '/items')
  server.services.db.run('DELETE FROM members WHERE userId = ?', member.user.id)
  await member.post('/workspaces', { name: 'On my own' })

  assert.equal((await finish(URN)).body.error.code, 'no_workspace')
  for (const user of [owner, member]) assert.deepEqual((await user.get('/items')).rows, [])
})

test('a runaway client is told to wait, and its colleagues carry on', async (t) => {
  const { server, owner } = await openBusiness(t, { environment: { REQUESTS_PER_MINUTE: '5' } })
  const member = await newMember(server, owner)
  const replies = await Promise.all(Array.from({ length: 6 }, () => member.send('get', '/items')))
  const refused = replies.filter((reply) => reply.status === 429)

  assert.equal(refused.length, 2)
  assert.equal(refused[0].body.error.code, 'too_fast')
  assert.ok(Number(refused[0].headers['retry-after']) > 0)
  assert.equal((await owner.send('get', '/items')).status, 200)
})
