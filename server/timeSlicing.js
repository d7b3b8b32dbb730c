// Runs a long loop in short slices, so that other requests are served in between.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

const SLICE_DURATION_MS = 3

export async function forEachInSlices(iterable, callback) {
  let sliceEnd = 0
  for (const element of iterable) {
    if (performance.now() > sliceEnd) {
      await yieldToEventLoop()
      sliceEnd = performance.now() + SLICE_DURATION_MS
    }
    callback(element)
  }
}

export async function mapInSlices(iterable, mapElement) {
  const results = []
  await forEachInSlices(iterable, (element) => results.push(mapElement(element)))
  return results
}
