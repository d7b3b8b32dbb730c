// Immutable updates of a Set held in React state.

/** Returns a copy of `set` with `element` added or removed. A null `set` counts as empty. */
export function toggleSetElement(set, element) {
  const nextSet = new Set(set)
  if (nextSet.has(element)) nextSet.delete(element)
  else nextSet.add(element)
  return nextSet
}
