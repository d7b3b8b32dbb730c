// Set intersections. Hermes has no JIT, so a built-in callback such as `set.has` is several times
// faster than an arrow function; the second argument of `filter` is the callback's `this`.

/** Returns the values that are in both sets, as an array. It iterates over the smaller set. */
export function intersectSets(first, second) {
  if (first.size > second.size) return intersectSets(second, first)
  return Array.from(first).filter(second.has, second)
}

/** Deletes from `source` the values that are also in `other`, and returns them as an array. */
export function extractIntersection(source, other) {
  const candidates = other.size < source.size ? Array.from(other) : intersectSets(source, other)
  // Set.prototype.delete returns true when the value was present.
  return candidates.filter(source.delete, source)
}
