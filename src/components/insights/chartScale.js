// The value axis of a chart. Floating point is acceptable here because it only positions shapes.

const TARGET_INTERVAL_COUNT = 4
const STEP_MULTIPLIERS = [1, 2, 5, 10]
const MAGNITUDE_SUFFIXES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
]

/** Returns round, evenly spaced values from 0 to at least `maxValue`. */
export function getAxisTicks(maxValue) {
  const minStep = Math.max(1, maxValue / TARGET_INTERVAL_COUNT)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep)
  const intervalCount = Math.max(1, Math.ceil(maxValue / step))
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step)
}

// Intl's compact notation is missing from Hermes on iOS.
export function formatTick(value) {
  const [divisor, suffix] = MAGNITUDE_SUFFIXES.find(([threshold]) => value >= threshold) ?? [1, '']
  return `${value / divisor}${suffix}`
}
