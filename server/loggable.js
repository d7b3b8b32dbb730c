// What may be logged of an error. Its message is left out, since it can quote what a user typed.

export function loggable({ name, code, message = '', stack = '' }) {
  const frames = stack.replace(message, '').match(/(?<=^ {4}at ).*/gm)
  return { type: name, code, frames }
}
