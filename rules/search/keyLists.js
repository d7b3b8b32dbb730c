// Operations on arrays of document keys. Hermes has no JIT, so they leave their loops to built-in
// functions; the second argument of `forEach` and `filter` is the callback's `this`.

// Engines limit the number of arguments in a call.
const MAX_SPREAD_LENGTH = 1000

/** Equivalent to `lists.flat()`, which is many times slower because it copies one value at a time. */
export function concatLists(lists) {
  if (lists.length <= MAX_SPREAD_LENGTH) return [].concat(...lists)
  const middle = Math.floor(lists.length / 2)
  return concatLists(lists.slice(0, middle)).concat(concatLists(lists.slice(middle)))
}

/** Returns a copy of each of `lists`, without the keys that occur earlier in it or in another. */
export function removeDuplicates(lists) {
  // A Set keeps insertion order, so each list's new keys form one contiguous range of the union.
  const union = new Set()
  const ranges = lists.map((keys) => {
    const start = union.size
    keys.forEach(union.add, union)
    return { start, end: union.size }
  })
  const allKeys = Array.from(union)
  return ranges.map(({ start, end }) => allKeys.slice(start, end))
}
