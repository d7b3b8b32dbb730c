// Caches the results of a function of one string.

const MAX_CACHE_SIZE = 10_000

/** `computeValue` must not return undefined. A full cache is emptied, which bounds its memory. */
export function memoize(computeValue) {
  const cache = new Map()
  return (key) => {
    let value = cache.get(key)
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear()
      value = computeValue(key)
      cache.set(key, value)
    }
    return value
  }
}
