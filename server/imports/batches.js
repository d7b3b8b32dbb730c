// Splits CPU-bound work, so that other requests are served between its batches.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

const BATCH_SIZE = 250

export async function mapInBatches(elements, mapElement) {
  const results = []
  for (const element of elements) {
    if (results.length % BATCH_SIZE === 0) await yieldToEventLoop()
    results.push(mapElement(element))
  }
  return results
}
