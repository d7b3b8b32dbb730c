// Runs a long loop in short slices, so that bookings are served while a report is computed.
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
