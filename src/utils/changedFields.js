// Computes the body of a PATCH request.

/** Returns the entries of `values` that differ from the same field of `record`. */
export const pickChangedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(record[fieldName]),
    ),
  )
