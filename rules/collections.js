// Builds Maps from lists. Hermes has no Map.groupBy.

export const indexById = (records) => new Map(records.map((record) => [record.id, record]))

/** Appends `value` to the array at `key`, creating the array if necessary. */
export function appendToKey(map, key, value) {
  const values = map.get(key)
  if (values) values.push(value)
  else map.set(key, [value])
}

/** Returns a Map from each result of `getKey` to its `values`, in their original order. */
export function groupByKey(values, getKey) {
  const valuesByKey = new Map()
  for (const value of values) appendToKey(valuesByKey, getKey(value), value)
  return valuesByKey
}
