// Items, categories, locations and synonyms.
import {
  itemChangesSchema,
  moveItemsSchema,
  newCategorySchema,
  newItemSchema,
  newLocationSchema,
  renameSchema,
  synonymSchema,
} from '../../rules/schemas/catalog.js'
import { resourceRoutes } from '../http/resourceRoutes.js'
import { deleteRecord } from '../sync/queries.js'
import { createCategory, deleteCategory, renameCategory } from './categoryActions.js'
import { categories } from './categoryQueries.js'
import { changeItem, createItem, deleteItem, moveItems } from './itemActions.js'
import { items } from './itemQueries.js'
import { createLocation, deleteLocation, renameLocation } from './locationActions.js'
import { locations } from './locationQueries.js'
import { saveSynonym, synonyms } from './synonymQueries.js'

export const catalogRoutes = [
  {
    method: 'post',
    path: '/items/move',
    access: 'member',
    body: moveItemsSchema,
    handle: moveItems,
  },
  ...resourceRoutes('/items', {
    reader: items,
    newSchema: newItemSchema,
    create: createItem,
    changesSchema: itemChangesSchema,
    change: changeItem,
    remove: deleteItem,
  }),
  ...resourceRoutes('/categories', {
    reader: categories,
    newSchema: newCategorySchema,
    create: createCategory,
    changesSchema: renameSchema.partial(),
    change: renameCategory,
    remove: deleteCategory,
  }),
  ...resourceRoutes('/locations', {
    reader: locations,
    newSchema: newLocationSchema,
    create: createLocation,
    changesSchema: renameSchema.partial(),
    change: renameLocation,
    remove: deleteLocation,
  }),
  ...resourceRoutes('/synonyms', {
    reader: synonyms,
    newSchema: synonymSchema,
    create: saveSynonym,
    changesSchema: synonymSchema.partial(),
    change: (call, synonym, changes) => saveSynonym(call, { ...synonym, ...changes }),
    remove: (call, { id }) => deleteRecord(call, 'synonyms', id),
  }),
]
