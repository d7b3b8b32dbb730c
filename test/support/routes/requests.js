// Builds requests from the route table. A request is `{ params, query?, body? }`.
import { randomUUID } from 'node:crypto'
import { listExamples } from './schemaExamples.js'

const PATH_PARAMETER_PATTERN = /([\w-]+)\/:(\w+)/g

export const formatRoute = ({ method, path }) => `${method.toUpperCase()} ${path}`

export const getAtPath = (request, path) => path.reduce((parent, key) => parent[key], request)

export function replaceAtPath(request, path, value) {
  const copy = structuredClone(request)
  getAtPath(copy, path.slice(0, -1))[path.at(-1)] = value
  return copy
}

function buildPathParameters(route, { idsBySegment }) {
  const params = {}
  for (const [, segment, name] of route.path.matchAll(PATH_PARAMETER_PATTERN)) {
    params[name] = idsBySegment[segment]
    if (!params[name]) {
      throw new Error(`No id for /${segment}. Add one to idsBySegment in tenant.js.`)
    }
  }
  return params
}

/**
 * Returns the minimal valid `request`, and `fieldRequests`: `{ path, request }` for every path
 * parameter, query field and body field. `path` starts with 'params', 'query' or 'body'.
 */
export function buildRequests(route, tenant, { bodyOverrides, newRecordId = randomUUID() } = {}) {
  const valuesByField = { ...tenant.valuesByField, id: newRecordId }
  const params = buildPathParameters(route, tenant)
  const queryExamples = route.query ? listExamples(route.query, valuesByField, ['query']) : []
  const bodyExamples = route.body ? listExamples(route.body, valuesByField, ['body']) : []
  const buildBody = (example) => example && { ...example.value, ...bodyOverrides }
  const request = { params, query: queryExamples[0]?.value, body: buildBody(bodyExamples[0]) }

  const fieldRequests = [
    ...Object.keys(params).map((name) => ({ path: ['params', name], request })),
    ...queryExamples
      .slice(1)
      .map(({ path, value }) => ({ path, request: { ...request, query: value } })),
    ...bodyExamples.slice(1).map((example) => ({
      path: example.path,
      request: { ...request, body: buildBody(example) },
    })),
  ]
  return { request, fieldRequests }
}

export function buildUrlPath(route, { params, query }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))
  return query ? `${path}?${new URLSearchParams(query)}` : path
}
