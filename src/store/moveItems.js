// Moves several items to one location: in one transaction when online, through the outbox otherwise.
import { LIMITS } from '../../rules/limits.js'
import { Refusal } from '../../rules/refusal.js'
import { isOfflineError } from '../services/backendClient.js'
import { itemEdits, itemRequests } from '../services/requests/itemRequests.js'

// The count is limited because each item is a separate outbox write and a separate render.
async function enqueueMoves(replica, items, locationId) {
  if (items.length > LIMITS.offlineMoveItems) {
    const message = `Connect to move more than ${LIMITS.offlineMoveItems} items at a time.`
    throw new Refusal('offline', message)
  }
  await replica.enqueueEdits(...items.map((item) => itemEdits.patchItem(item, { locationId })))
}

export async function moveItems(replica, items, locationId) {
  if (!replica.connectionStore.getState().isOnline) return enqueueMoves(replica, items, locationId)

  try {
    const itemIds = items.map((item) => item.id)
    await replica.sendRequest(itemRequests.moveItems(itemIds, locationId))
    await replica.pullChanges()
  } catch (error) {
    if (!isOfflineError(error)) throw error
    await enqueueMoves(replica, items, locationId)
  }
}
