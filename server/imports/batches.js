// Splits CPU-bound work, so that other requests are served between its batches.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

const BATCH_DURATION_MS = 20

export async function mapInBatches(elements, mapElement) {
  const results = []
  let batchEndTime = 0
  for (const element of elements) {
    if (performance.now() > batchEndTime) {
      await yieldToEventLoop()
      batchEndTime = performance.now() + BATCH_DURATION_MS
    }
    results.push(mapElement(element))
  }
  return results
}
