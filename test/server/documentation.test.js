import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import { LIMITS } from '../../rules/limits.js'
import { routes } from '../../server/routes.js'
import { formatRoute } from '../support/routes/requests.js'

const DOCS_DIRECTORY = new URL('../../docs/', import.meta.url)
const ROUTE_ROW_PATTERN = /^\| `((?:GET|POST|PUT|PATCH|DELETE) \/[^`?]*)/gm
const LIMIT_ROW_PATTERN = /\| ([\d,]+)[^|]*\| `(\w+)` +\|$/gm

const readPage = (path) => readFileSync(new URL(path, DOCS_DIRECTORY), 'utf8')

const topicPaths = readdirSync(new URL('api/', DOCS_DIRECTORY)).map((name) => `api/${name}`)

const apiMarkdown = ['api.md', ...topicPaths].map(readPage).join('\n')
const documentedRoutes = [...apiMarkdown.matchAll(ROUTE_ROW_PATTERN)].map(([, route]) => route)
const implementedRoutes = routes.map(formatRoute)

test('every route has a table row in docs/api.md or docs/api/', () => {
  assert.deepEqual(
    implementedRoutes.filter((route) => !documentedRoutes.includes(route)),
    [],
  )
})

test('every documented route exists', () => {
  assert.deepEqual(
    documentedRoutes.filter((route) => !implementedRoutes.includes(route)),
    [],
  )
})

test('docs/api.md links to every API topic page', () => {
  const markdown = readPage('api.md')
  assert.deepEqual(
    topicPaths.filter((path) => !markdown.includes(`(${path})`)),
    [],
  )
})

test('docs/limits.md states the value of every limit', () => {
  const documentedLimits = [...readPage('limits.md').matchAll(LIMIT_ROW_PATTERN)].map(
    ([, value, key]) => [key, Number(value.replaceAll(',', ''))],
  )
  assert.deepEqual(Object.fromEntries(documentedLimits), LIMITS)
})
