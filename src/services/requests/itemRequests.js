// Outbox edits and direct requests for items. Pass an edit to `replica.enqueueEdits`.
import { ITEM_DEFAULTS } from '../../../rules/schemas/catalog.js'
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('items')

export const itemEdits = {
  /** `id` is generated on the device. `fields.photoUrls` may contain local photo names. */
  createItem: (id, fields) => ({
    orderingKey: id,
    label: fields.name,
    request: buildRequest('post', '', { ...fields, id }),
    optimisticUpdate: {
      kind: 'items',
      id,
      fields: { ...ITEM_DEFAULTS, ...fields },
      isNew: true,
    },
  }),

  /** `changes` must contain only the changed fields, because the last write wins per field. */
  patchItem: (item, changes) => ({
    orderingKey: item.id,
    label: changes.name ?? item.name,
    request: buildRequest('patch', `/${item.id}`, changes),
    optimisticUpdate: { kind: 'items', id: item.id, fields: changes },
  }),
}

export const itemRequests = {
  deleteItem: (itemId) => buildRequest('delete', `/${itemId}`),
  moveItems: (itemIds, locationId) => ({
    method: 'post',
    path: '/items/move',
    body: { itemIds, locationId },
  }),
}
