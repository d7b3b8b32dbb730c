// What a signed-in user does in the simulation. Each action receives the step's context.
import { randomUUID } from 'node:crypto'
import { createLocalPhotoName } from '../../../src/services/placeholders.js'
import { categoryEdits } from '../../../src/services/requests/categoryRequests.js'
import { eventRequests } from '../../../src/services/requests/eventRequests.js'
import { itemEdits, itemRequests } from '../../../src/services/requests/itemRequests.js'
import { isRejected } from '../../../src/store/outboxStore.js'

// Few names, so that devices often create the same category independently.
const CATEGORY_NAMES = ['Arches', 'Linen', 'Lighting', 'Florals']

/** Returns the `fields` to send, the `expectedFields` on the server, and any edits to queue first. */
async function generateFields({ random, simulatedDevice, photoFile }) {
  const fields = {}
  if (random.nextBoolean(0.4)) fields.name = `Item ${random.nextInteger(1, 9999)}`
  if (random.nextBoolean(0.4)) fields.qtyOwned = random.nextInteger(1, 9999)
  const expectedFields = { ...fields }
  const prerequisiteEdits = []
  if (random.nextBoolean(0.15)) {
    const category = { id: randomUUID(), name: random.pickElement(CATEGORY_NAMES) }
    prerequisiteEdits.push(categoryEdits.createCategory(category))
    fields.categoryId = category.id
    expectedFields.categoryName = category.name
  }
  if (random.nextBoolean(0.1)) {
    const photoCount = random.nextInteger(1, 2)
    fields.photoUrls = Array.from({ length: photoCount }, () => createLocalPhotoName(randomUUID()))
    for (const fileName of fields.photoUrls) {
      await simulatedDevice.services.localPhotoStorage.savePhoto(fileName, photoFile)
    }
    expectedFields.photoCount = photoCount
  }
  // The server rejects an unknown location, as it does one that a teammate has deleted.
  if (random.nextBoolean(0.07)) fields.locationId = randomUUID()
  return { fields, expectedFields, prerequisiteEdits }
}

async function saveItemEdit(context, itemId, buildEdit) {
  const { ledger, replica, simulatedDevice } = context
  const { fields, expectedFields, prerequisiteEdits } = await generateFields(context)
  const { userId } = replica
  const edit = ledger.addEdit({ itemId, deviceName: simulatedDevice.name, userId, expectedFields })
  const { description } = edit
  await replica.enqueueEdits(...prerequisiteEdits, buildEdit({ ...fields, description }))
  edit.isAcknowledged = true
}

function pickItem({ random, replica, bookableItem }) {
  const items = [...replica.recordsStore.getState().items.values()]
  return random.pickElement(items.filter(({ id }) => id !== bookableItem.id))
}

export function createItem(context) {
  const itemId = randomUUID()
  return saveItemEdit(context, itemId, (fields) =>
    itemEdits.createItem(itemId, { name: 'New item', qtyOwned: 1, ...fields }),
  )
}

export async function patchItem(context) {
  const item = pickItem(context)
  if (item) await saveItemEdit(context, item.id, (fields) => itemEdits.patchItem(item, fields))
}

export async function deleteItem(context) {
  const item = pickItem(context)
  if (!item) return
  context.ledger.deletedItemIds.add(item.id)
  await context.replica.sendRequest(itemRequests.deleteItem(item.id))
}

/** Like the Retry button, the final phase resends each booking under its original key. */
export async function reserveUnit({ ledger, replica, event, bookableItem }) {
  const request = {
    ...eventRequests.reserveItems(event.id, [{ itemId: bookableItem.id, qty: 1 }]),
    idempotencyKey: randomUUID(),
  }
  ledger.bookings.push({ userId: replica.userId, request })
  await replica.sendRequest(request)
}

export const syncChanges = ({ replica }) => replica.syncChanges()

/** Clears the location of each rejected edit, or discards the edit when its item was deleted. */
export async function resolveRejections({ replica }) {
  const { isReady, items } = replica.recordsStore.getState()
  if (!isReady) return
  for (const entry of replica.outboxStore.getState().entries.filter(isRejected)) {
    const item = items.get(entry.optimisticUpdate.id)
    if (item) await replica.enqueueEdits(itemEdits.patchItem(item, { locationId: null }))
    else await replica.outboxStore.discardEntry(entry)
  }
}
