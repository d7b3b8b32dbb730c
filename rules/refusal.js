// The one error that rules throw: a code for programs and a sentence for people.

export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message)
    this.name = 'Refusal'
    this.code = code
    this.details = details
  }
}

export const invalid = (field, message) =>
  new Refusal('invalid', message, { fields: { [field]: message } })

export const notFound = (noun) => new Refusal('not_found', `That ${noun} was not found.`)
