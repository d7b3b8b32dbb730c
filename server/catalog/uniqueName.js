// Refuses a name that another record has. `existingId` lets an offline device adopt that record.
import { Refusal } from '../../rules/refusal.js'

export function requireUniqueName({ id, name }, existingId) {
  if (!existingId || existingId === id) return
  const message = `There is already one called ${name}.`
  throw new Refusal('name_taken', message, { fields: { name: message }, existingId })
}
