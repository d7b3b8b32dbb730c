// The five routes of a kind of record that any member may list, read, create, change and delete.
import { pageQuery } from './input.js'

/** `change` and `remove` are given the record that the path names. */
export function resourceRoutes(path, { reader, newSchema, create, changesSchema, change, remove }) {
  const find = (call) => reader.find(call, call.params.id)
  const one = `${path}/:id`
  return [
    { method: 'get', path, query: pageQuery, handle: reader.page },
    {
      method: 'post',
      path,
      status: 201,
      body: newSchema,
      handle: (call) => create(call, call.body),
    },
    { method: 'get', path: one, handle: find },
    {
      method: 'patch',
      path: one,
      body: changesSchema,
      handle: (call) => change(call, find(call), call.body),
    },
    { method: 'delete', path: one, handle: (call) => remove(call, find(call)) },
  ].map((route) => ({ ...route, access: 'member' }))
}
