// Moves several items to one location: in one transaction when online, through the outbox otherwise.
import { isOfflineError } from '../services/backendClient.js'
import { itemEdits, itemRequests } from '../services/requests/itemRequests.js'

export async function moveItems(replica, items, locationId) {
  const enqueueMoves = () =>
    replica.enqueueEdits(...items.map((item) => itemEdits.patchItem(item, { locationId })))
  if (!replica.connectionStore.getState().isOnline) return enqueueMoves()

  try {
    const itemIds = items.map((item) => item.id)
    await replica.sendRequest(itemRequests.moveItems(itemIds, locationId))
    await replica.pullChanges()
  } catch (error) {
    if (!isOfflineError(error)) throw error
    await enqueueMoves()
  }
}
