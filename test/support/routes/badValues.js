// Invalid and borderline values for a request field, as JSON text.

const NESTING_DEPTH = 20_000
const NESTED_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)
const NESTED_OBJECT = `${'{"key":'.repeat(NESTING_DEPTH)}7${'}'.repeat(NESTING_DEPTH)}`

const SAMPLES_BY_TYPE = {
  string: '"text"',
  number: '7',
  boolean: 'true',
  array: '[7]',
  object: '{"key":7}',
}

// These exceed a limit of every field. JSON.parse reads 1e999 as Infinity.
const OVERSIZED_VALUES_BY_TYPE = {
  string: [JSON.stringify('x'.repeat(100_000)), JSON.stringify('9'.repeat(100_000))],
  number: ['1e999', '1e308', '-1e308', '9007199254740993'],
  boolean: [],
  array: [JSON.stringify(Array(100_000).fill(null))],
  object: [],
}

export const BORDERLINE_STRINGS = [
  '',
  ' ',
  '\u0000',
  'a\r\nb',
  '\u202e💐e\u0301',
  '__proto__',
  'constructor',
  "'; DROP TABLE items; --",
  '<script>"&%s%',
  '999999999999.99',
  '-1',
  'NaN',
  '1990-01-01T00:00:00Z',
  '2199-12-31T23:59:59.999Z',
  '0000-01-01T00:00:00+23:59',
  '2027-02-30T10:00:00Z',
]

const convertToJson = (values) => values.map((value) => JSON.stringify(value))

const BORDERLINE_VALUES_BY_TYPE = {
  string: convertToJson([...BORDERLINE_STRINGS, 'a\ud800']),
  number: convertToJson([0, -1, 0.5, 1e-7, 1_000_000, -1_000_000]),
  boolean: ['false'],
  array: ['[]', '[null]'],
  object: ['{}', '{"__proto__":{"isPolluted":true},"toString":7}', NESTED_OBJECT],
}

const getJsonType = (value) => (Array.isArray(value) ? 'array' : typeof value)

/** Returns values that a field may accept or reject, given one value that it accepts. */
export const listBorderlineValues = (validValue) => [
  'null',
  ...BORDERLINE_VALUES_BY_TYPE[getJsonType(validValue)],
]

/** Returns values that a field must reject, given one value that it accepts. */
export function listInvalidValues(validValue) {
  const validType = getJsonType(validValue)
  const wrongTypes = Object.keys(SAMPLES_BY_TYPE).filter((type) => type !== validType)
  return [
    ...wrongTypes.map((type) => SAMPLES_BY_TYPE[type]),
    ...OVERSIZED_VALUES_BY_TYPE[validType],
    NESTED_ARRAY,
  ]
}
