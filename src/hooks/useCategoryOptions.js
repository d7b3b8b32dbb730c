// The options of the category picker. A name that does not exist is offered for creation.
import { useCallback } from 'react'
import { byName, nameKey } from '../../rules/names.js'
import { newCategorySchema } from '../../rules/schemas/catalog.js'
import { categoryEdits } from '../services/requests/categoryRequests.js'
import { filterOptions } from '../utils/options.js'
import { useDevice } from './useDevice.js'
import { useReplica, useTable } from './useReplica.js'

const NO_CATEGORY_OPTION = { id: null, title: 'No category' }

/** Returns `searchOptions(query)`, which returns `{ options, problem? }`. */
export function useCategoryOptions() {
  const { generateId } = useDevice().services
  const replica = useReplica()
  const categories = useTable('categories')

  return useCallback(
    (query) => {
      const allOptions = [...categories.values()]
        .sort(byName)
        .map(({ id, name }) => ({ id, title: name }))
      if (query.trim() === '') return { options: [NO_CATEGORY_OPTION, ...allOptions] }

      const options = filterOptions(allOptions, query)
      if (options.some(({ title }) => nameKey(title) === nameKey(query))) return { options }
      const { data, error } = newCategorySchema.safeParse({ name: query })
      if (error) return { options, problem: error.issues[0].message }

      async function createRecord() {
        const category = { id: generateId(), name: data.name }
        await replica.enqueueEdits(categoryEdits.createCategory(category))
        return category.id
      }
      return { options: [...options, { title: `Create “${data.name}”`, createRecord }] }
    },
    [categories, generateId, replica],
  )
}
