// Builds catalog tables and searches them, for the search tests.
import { indexById } from '../../rules/collections.js'
import { createCatalogSearch } from '../../rules/search/catalogSearch.js'

/** `fields` is an item's name, or its fields. */
export const createItem = (fields, index) => ({
  id: `item-${index}`,
  description: '',
  tags: [],
  categoryId: null,
  ...(typeof fields === 'string' ? { name: fields } : fields),
})

export const createTables = (items, { categories = [], synonymGroups = [] } = {}) => ({
  items: indexById(items.map(createItem)),
  categories: indexById(categories),
  synonyms: indexById(synonymGroups.map((terms, id) => ({ id, terms }))),
})

export function createIndexedSearch(tables) {
  const catalogSearch = createCatalogSearch()
  catalogSearch.setTables(tables)
  catalogSearch.indexNextBatch(Infinity)
  return catalogSearch
}

export const getNames = (results) => results.map(({ item }) => item.name)

export const searchCatalog = (items, query, options) =>
  createIndexedSearch(createTables(items, options)).searchItems(query)

export const searchNames = (items, query, options) => getNames(searchCatalog(items, query, options))
