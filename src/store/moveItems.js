// Moves several items to one location: in one transaction when online, through the outbox otherwise.
import { isOfflineError } from '../services/backendClient.js'
import { itemEdits, itemRequests } from '../services/requests/itemRequests.js'

const enqueueMoves = (replica, items, locationId) =>
  replica.enqueueEdits(...items.map((item) => itemEdits.patchItem(item, { locationId })))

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
