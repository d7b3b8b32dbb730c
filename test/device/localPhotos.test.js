import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { PHOTO_URL } from '../../rules/photos.js'
import { sweepOrphans } from '../../src/services/orphanSweep.js'
import { createLocalPhotoName } from '../../src/services/placeholders.js'
import { createOfflineDevice, editItem, restartDevice } from '../support/offlineDevice.js'
import { plainPicture } from '../support/uploads.js'

const GRACE_PERIOD_MS = 1000

async function createDeviceWithPhoto(testContext) {
  const fixture = await createOfflineDevice(testContext)
  const fileName = createLocalPhotoName(randomUUID())
  const file = new Blob([await plainPicture(8, 8).jpeg().toBuffer()])
  await fixture.services.localPhotoStorage.savePhoto(fileName, file)
  return { ...fixture, fileName }
}

async function sweepTwice(services, intervalMs) {
  await sweepOrphans(services, { now: 0, gracePeriodMs: GRACE_PERIOD_MS })
  await sweepOrphans(services, { now: intervalMs, gracePeriodMs: GRACE_PERIOD_MS })
}

test('an offline photo is uploaded after a restart', async (t) => {
  const { owner, services, replica, item, fileName, restoreConnection } =
    await createDeviceWithPhoto(t)
  await editItem(replica, item, { photoUrls: [fileName] })
  await restoreConnection((await restartDevice(services)).replica)
  assert.match((await owner.get(`/items/${item.id}`)).photoUrls[0], PHOTO_URL)
})

test('an uploaded photo is deleted from the device', async (t) => {
  const { services, replica, item, fileName, restoreConnection } = await createDeviceWithPhoto(t)
  await editItem(replica, item, { photoUrls: [fileName] })
  await restoreConnection()
  assert.deepEqual(await services.localPhotoStorage.listFileNames(), [])
})

test('a missing photo file does not block its edit', async (t) => {
  const { owner, replica, item, restoreConnection } = await createOfflineDevice(t)
  await editItem(replica, item, { qtyOwned: 7, photoUrls: [createLocalPhotoName(randomUUID())] })
  await restoreConnection()
  assert.equal((await owner.get(`/items/${item.id}`)).qtyOwned, 7)
})

test('the sweep retains an unreferenced photo during the grace period', async (t) => {
  const { services, fileName } = await createDeviceWithPhoto(t)
  await sweepTwice(services, GRACE_PERIOD_MS - 1)
  assert.deepEqual(await services.localPhotoStorage.listFileNames(), [fileName])
})

test('the sweep deletes an unreferenced photo after the grace period', async (t) => {
  const { services } = await createDeviceWithPhoto(t)
  await sweepTwice(services, GRACE_PERIOD_MS)
  assert.deepEqual(await services.localPhotoStorage.listFileNames(), [])
})

test('the sweep retains a photo that a signed-out user’s edit references', async (t) => {
  const { services, device, replica, item, fileName } = await createDeviceWithPhoto(t)
  await editItem(replica, item, { photoUrls: [fileName] })
  await device.signOut()
  await sweepTwice(services, GRACE_PERIOD_MS)
  assert.deepEqual(await services.localPhotoStorage.listFileNames(), [fileName])
})

test('the sweep retains a photo that a stored tally references', async (t) => {
  const { services, replica, fileName } = await createDeviceWithPhoto(t)
  await services.storage.setValue(`tallies/${replica.scope}/event`, { damagePhotoUrl: fileName })
  await sweepTwice(services, GRACE_PERIOD_MS)
  assert.deepEqual(await services.localPhotoStorage.listFileNames(), [fileName])
})

test('the sweep deletes the placeholder of a photo that has been sent', async (t) => {
  const { services, replica, item, fileName, restoreConnection } = await createDeviceWithPhoto(t)
  await editItem(replica, item, { photoUrls: [fileName] })
  await restoreConnection()
  assert.equal((await services.storage.listKeys('placeholders/')).length, 1)
  await sweepTwice(services, GRACE_PERIOD_MS)
  assert.deepEqual(await services.storage.listKeys('placeholders/'), [])
})
