// Request builders for categories.
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('categories')

export const categoryRequests = {
  addCategory: (body) => buildRequest('post', '', body),
  renameCategory: (categoryId, name) => buildRequest('patch', `/${categoryId}`, { name }),
  deleteCategory: (categoryId) => buildRequest('delete', `/${categoryId}`),
}

export const categoryEdits = {
  /** `category` is `{ id, name }`, with an id generated on the device. */
  createCategory: (category) => ({
    orderingKey: category.id,
    label: `Category ${category.name}`,
    request: categoryRequests.addCategory(category),
    optimisticUpdate: { kind: 'categories', id: category.id, fields: category, isNew: true },
  }),
}
