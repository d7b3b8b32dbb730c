import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runSimulation } from '../support/simulation/runSimulation.js'

for (const seed of [1, 2, 3]) {
  test(`three faulty devices converge with no edit lost or applied twice (seed ${seed})`, async () => {
    const counters = await runSimulation({ seed, stepCount: 300 })
    for (const counterName of ['edits', 'droppedResponses', 'restarts', 'unauthorizedResponses']) {
      assert.ok(counters[counterName] > 0, `The run had no ${counterName}`)
    }
  })
}
