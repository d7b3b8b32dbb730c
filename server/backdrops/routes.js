// Backdrop sets.
import { backdropChangesSchema, newBackdropSchema } from '../../rules/schemas/catalog.js'
import { resourceRoutes } from '../http/resourceRoutes.js'
import { deleteRecord } from '../sync/queries.js'
import { changeBackdrop, createBackdrop } from './actions.js'
import { backdrops } from './queries.js'

export const backdropRoutes = resourceRoutes('/backdrops', {
  reader: backdrops,
  newSchema: newBackdropSchema,
  create: createBackdrop,
  changesSchema: backdropChangesSchema,
  change: changeBackdrop,
  remove: (call, { id }) => deleteRecord(call, 'backdrops', id),
})
