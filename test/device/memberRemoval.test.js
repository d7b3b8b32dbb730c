import assert from 'node:assert/strict'
import { test } from 'node:test'
import { removeMember, setUpTeam } from '../support/accounts.js'
import { createSignedInDevice } from '../support/testDevice.js'

const dumpStorage = ({ services }) => [...services.storage.jsonByKey.values()].join()

test('a removed member’s device erases its cached records on the next sync', async (t) => {
  const { server, owner, member } = await setUpTeam(t)
  await owner.addItem({ name: 'Gold arch' })
  const device = await createSignedInDevice(server, member)
  assert.match(dumpStorage(device), /Gold arch/)

  await removeMember(owner, member)
  await device.replica.syncChanges()
  assert.doesNotMatch(dumpStorage(device), /Gold arch/)
})
