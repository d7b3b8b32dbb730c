// Outbox edits and direct requests for items. Pass an edit to `replica.enqueueEdits`.
import { ITEM_DEFAULTS } from '../../../rules/schemas/catalog.js'

export const itemEdits = {
  /** `id` is generated on the device. `fields.photoUrls` may contain local photo names. */
  createItem: (id, fields) => ({
    orderingKey: id,
    label: fields.name,
    request: { method: 'post', path: '/items', body: { ...fields, id }, kind: 'items' },
    optimisticUpdate: {
      kind: 'items',
      id,
      fields: { ...ITEM_DEFAULTS, searchTokens: [], ...fields },
      isNew: true,
    },
  }),

  /** `changes` must contain only the changed fields, because the last write wins per field. */
  patchItem: (item, changes) => ({
    orderingKey: item.id,
    label: changes.name ?? item.name,
    request: { method: 'patch', path: `/items/${item.id}`, body: changes, kind: 'items' },
    optimisticUpdate: { kind: 'items', id: item.id, fields: changes },
  }),
}

export const itemRequests = {
  deleteItem: (itemId) => ({ method: 'delete', path: `/items/${itemId}`, kind: 'items' }),
  moveItems: (itemIds, locationId) => ({
    method: 'post',
    path: '/items/move',
    body: { itemIds, locationId },
  }),
}
