import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openBusiness } from '../support/business.js'

const MINIMAL_BODIES = {
  '/items': { name: 'Gold arch', qtyOwned: 2 },
  '/categories': { name: 'Arches' },
  '/locations': { kind: 'aisle', name: 'A1' },
  '/backdrops': { name: 'Garden gate', type: 'arch' },
  '/synonyms': { terms: ['arch', 'arbor'] },
}

const omitRevision = (record) => ({ ...record, revision: undefined })

for (const [path, body] of Object.entries(MINIMAL_BODIES)) {
  test(`PATCH ${path}/:id with no fields keeps every field`, async (t) => {
    const { owner } = await openBusiness(t)
    const record = await owner.post(path, body)
    const actual = await owner.patch(`${path}/${record.id}`, {})
    assert.deepEqual(omitRevision(actual), omitRevision(record))
  })

  test(`DELETE ${path}/:id returns the record at the revision of its deletion`, async (t) => {
    const { owner } = await openBusiness(t)
    const record = await owner.post(path, body)
    const expected = { ...record, revision: record.revision + 1, deleted: true }
    assert.deepEqual(await owner.delete(`${path}/${record.id}`), expected)
  })
}
