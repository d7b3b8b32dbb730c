// Derives valid inputs from a zod schema: a minimal one, and one that includes each field.

const GENERIC_VALUES = ['Example', 1, true, '1.00', '0']
const CONTAINER_TYPES = ['object', 'array', 'union', 'record']

/** Strips wrappers and transforms. `listOf` pipes a length check into the typed array. */
function unwrapSchema(schema) {
  const { type, innerType, in: input, out: output } = schema.def
  if (innerType) return unwrapSchema(innerType)
  if (type !== 'pipe') return schema
  const isListOf = input.def.type === 'array' && output.def.type === 'array'
  return isListOf ? output : unwrapSchema(input)
}

function findLeafValue(schema, path, valuesByField) {
  const { entries = {}, values = [] } = unwrapSchema(schema).def
  const fieldName = path.findLast((key) => typeof key === 'string')
  // A generic value would turn an unknown id field into a 404 that proves nothing.
  const genericValues = isReferenceField(fieldName) ? [] : GENERIC_VALUES
  const value = [
    valuesByField[fieldName],
    ...Object.values(entries),
    ...values,
    ...genericValues,
  ].find((candidate) => candidate !== undefined && schema.safeParse(candidate).success)
  if (value === undefined) {
    throw new Error(`No valid value for ${path.join('.')}. Add one to valuesByField in tenant.js.`)
  }
  return value
}

function listObjectExamples({ shape }, path, valuesByField) {
  const examplesByKey = Object.entries(shape).map(([key, fieldSchema]) => [
    key,
    listExamples(fieldSchema, valuesByField, [...path, key]),
  ])
  const requiredFields = Object.fromEntries(
    examplesByKey
      .filter(([key]) => !shape[key].safeParse(undefined).success)
      .map(([key, [minimalExample]]) => [key, minimalExample.value]),
  )
  const fieldExamples = examplesByKey.flatMap(([key, examples]) =>
    examples.map((example) => ({ ...example, value: { ...requiredFields, [key]: example.value } })),
  )
  return [{ path, value: requiredFields }, ...fieldExamples]
}

/** `wrapValue` builds the container around one child value. */
function listContainerExamples(childExamples, path, wrapValue) {
  const examples = childExamples.map((example) => ({ ...example, value: wrapValue(example.value) }))
  return [{ path, value: examples[0].value }, ...examples]
}

export const isReferenceField = (fieldName) => /^id$|(Id|Url)s?$/.test(fieldName)

/**
 * Returns `{ path, value }` for the root and for every nested field, where `value` is a complete
 * input for `schema` that contains `path`. The first example has only the required fields.
 */
export function listExamples(schema, valuesByField, path) {
  const { def } = unwrapSchema(schema)
  if (!CONTAINER_TYPES.includes(def.type)) {
    return [{ path, value: findLeafValue(schema, path, valuesByField) }]
  }
  if (def.type === 'object') return listObjectExamples(def, path, valuesByField)
  if (def.type === 'union') {
    return def.options.flatMap((option) => listExamples(option, valuesByField, path))
  }
  if (def.type === 'array') {
    const elementExamples = listExamples(def.element, valuesByField, [...path, 0])
    return listContainerExamples(elementExamples, path, (value) => [value])
  }
  const key = findLeafValue(def.keyType, path, valuesByField)
  const valueExamples = listExamples(def.valueType, valuesByField, [...path, key])
  return listContainerExamples(valueExamples, path, (value) => ({ [key]: value }))
}
