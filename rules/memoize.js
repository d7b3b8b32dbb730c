// Caches values that are derived from an immutable object, for as long as that object exists.

/** Returns a function that calls `computeValue` once for each object that it is given. */
export function memoizeByObject(computeValue) {
  const valuesByObject = new WeakMap()
  return function getValue(object) {
    if (!valuesByObject.has(object)) valuesByObject.set(object, computeValue(object))
    return valuesByObject.get(object)
  }
}
