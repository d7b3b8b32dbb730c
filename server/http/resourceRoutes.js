// The five routes of a kind of record that any member may list, read, create, change and delete.
import { pageQuery } from './input.js'

/** `change` and `remove` receive the record with the path's `id`. `remove` returns its tombstone. */
export function resourceRoutes(path, { reader, newSchema, create, changesSchema, change, remove }) {
  const findRecord = (call) => reader.find(call, call.params.id)
  const recordPath = `${path}/:id`

  function removeRecord(call) {
    const record = findRecord(call)
    return { ...record, ...remove(call, record) }
  }

  return [
    { method: 'get', path, query: pageQuery, handle: reader.page },
    {
      method: 'post',
      path,
      status: 201,
      body: newSchema,
      handle: (call) => create(call, call.body),
    },
    { method: 'get', path: recordPath, handle: findRecord },
    {
      method: 'patch',
      path: recordPath,
      body: changesSchema,
      handle: (call) => change(call, findRecord(call), call.body),
    },
    { method: 'delete', path: recordPath, handle: removeRecord },
  ].map((route) => ({ ...route, access: 'member' }))
}
