// Adding, renaming and deleting categories. Their items' search words follow.
import { newId } from '../db/newId.js'
import { deleteRecord, writeInBulk } from '../sync/queries.js'
import { categoryIdNamed, saveCategory } from './categoryQueries.js'
import { clearItemCategory, updateCategoryTokens } from './itemQueries.js'
import { requireUniqueName } from './uniqueName.js'

export function renameCategory(call, category, changes) {
  const { id, name } = { ...category, ...changes }
  requireUniqueName({ id, name }, categoryIdNamed(call, name))
  writeInBulk(call, (bulkCall) => updateCategoryTokens(bulkCall, id, name))
  return saveCategory(call, { id, name })
}

export const createCategory = (call, { id, name }) =>
  renameCategory(call, { id: newId(call, 'categories', id) }, { name })

export function deleteCategory(call, { id }) {
  writeInBulk(call, (bulkCall) => updateCategoryTokens(bulkCall, id))
  clearItemCategory(call, id)
  return deleteRecord(call, 'categories', id)
}
