// Finds the category that a row names, and plans it when it does not exist.
import { indexById } from '../collections.js'
import { LIMITS } from '../limits.js'
import { getTextKey, truncateText } from './cellText.js'

export function createCategoryResolver(categories, generateId) {
  const categoriesById = indexById(categories)
  const idsByKey = new Map(categories.map(({ id, name }) => [getTextKey(name), id]))

  /** Returns `{ id, problem? }`. */
  function resolveCategory(text) {
    const name = truncateText(text, LIMITS.name)
    const key = getTextKey(name)
    if (!idsByKey.has(key)) {
      const id = generateId()
      idsByKey.set(key, id)
      categoriesById.set(id, { id, name, isNew: true })
    }
    const problem = name !== text && `The category is shortened to ${LIMITS.name} characters.`
    return { id: idsByKey.get(key), problem }
  }

  return {
    resolveCategory,
    getCategoryName: (id) => categoriesById.get(id)?.name ?? '',
    /** Returns the planned categories that are in the Set `usedIds`. */
    listNewCategories: (usedIds) =>
      [...categoriesById.values()].filter(({ id, isNew }) => isNew && usedIds.has(id)),
  }
}
