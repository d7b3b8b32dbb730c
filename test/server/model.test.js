import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runModel, STEP_WEIGHTS } from '../support/model/run.js'

test('the server and a synced device match the model after every random write', async (t) => {
  const results = await runModel({ seed: 2, sequenceCount: 15 })
  const collectValues = (outcome, fieldName) =>
    new Set(
      results.filter((result) => result.outcome === outcome).map((result) => result[fieldName]),
    )

  await t.test('every step type succeeds at least once', () => {
    assert.deepEqual(collectValues('saved', 'name'), new Set(Object.keys(STEP_WEIGHTS)))
  })

  await t.test('a shortage occurs in both counting modes', () => {
    assert.deepEqual(collectValues('short', 'reuseStock'), new Set([false, true]))
  })
})
