// Checks a request's body or query against a schema, naming each field that is wrong.
import { z } from 'zod'
import { Refusal } from '../../rules/refusal.js'

const MOST_FIELDS_NAMED = 20

export function parseInput(schema, input = {}) {
  if (!schema) return undefined
  const { data, error } = schema.safeParse(input)
  if (!error) return data
  const fields = {}
  for (const issue of error.issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message
  }
  const [[field, message]] = Object.entries(fields)
  throw new Refusal('invalid', `${field}: ${message}`, { fields })
}

const CURSOR_MESSAGE = 'Pass the value that the last page gave.'

export const pageQuery = z.object({
  after: z
    .string(CURSOR_MESSAGE)
    .regex(/^\d{0,15}$/, CURSOR_MESSAGE)
    .transform(Number)
    .default(0),
})
