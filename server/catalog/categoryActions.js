// Adding, renaming and deleting categories. Their items' search words follow.
import { newId } from '../db/newId.js'
import { deleteRecord } from '../sync/queries.js'
import { categoryIdNamed, saveCategory } from './categoryQueries.js'
import { itemsInCategory, saveItem } from './itemQueries.js'
import { requireUniqueName } from './uniqueName.js'

export function renameCategory(call, category, changes) {
  const { id, name } = { ...category, ...changes }
  requireUniqueName({ id, name }, categoryIdNamed(call, name))
  for (const item of itemsInCategory(call, id)) saveItem(call, item, name)
  return saveCategory(call, { id, name })
}

export const createCategory = (call, { id, name }) =>
  renameCategory(call, { id: newId(call, 'categories', id) }, { name })

export function deleteCategory(call, { id }) {
  for (const item of itemsInCategory(call, id)) saveItem(call, { ...item, categoryId: null })
  return deleteRecord(call, 'categories', id)
}
