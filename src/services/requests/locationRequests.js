// Request builders for aisles, shelves and bins.
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('locations')

export const locationRequests = {
  addLocation: (body) => buildRequest('post', '', body),
  renameLocation: (locationId, name) => buildRequest('patch', `/${locationId}`, { name }),
  deleteLocation: (locationId) => buildRequest('delete', `/${locationId}`),
}

export const locationEdits = {
  /** `location` is `{ id, parentId, kind, name }`, with an id generated on the device. */
  createLocation: (location) => ({
    orderingKey: location.id,
    label: `Location ${location.name}`,
    request: locationRequests.addLocation(location),
    optimisticUpdate: { kind: 'locations', id: location.id, fields: location, isNew: true },
  }),
}
