// The text inside a QR label: "FESTOON", a letter for the record kind, and the UUID in ModHex.
//
// A handheld scanner types the code as keystrokes. ModHex letters are on the same keys in QWERTY,
// QWERTZ and AZERTY layouts, and a code without digits cannot change a focused numeric field.

const HEX_DIGITS = '0123456789abcdef'
const MODHEX_DIGITS = 'CBDEFGHIJKLNRTUV'
const KIND_LETTERS = { items: 'I', locations: 'L' }
const CODE_PATTERN = new RegExp(`^FESTOON([IL])([${MODHEX_DIGITS}]{32})$`)
const UUID_GROUPS_PATTERN = /^(.{8})(.{4})(.{4})(.{4})/

export const LABEL_CODE_LENGTH = 40

const translateDigits = (digits, sourceAlphabet, targetAlphabet) =>
  [...digits].map((digit) => targetAlphabet[sourceAlphabet.indexOf(digit)]).join('')

/** `kind` is 'items' or 'locations', and `id` is a UUID. */
export function encodeLabelCode(kind, id) {
  const hexDigits = id.replaceAll('-', '').toLowerCase()
  return `FESTOON${KIND_LETTERS[kind]}${translateDigits(hexDigits, HEX_DIGITS, MODHEX_DIGITS)}`
}

/** Returns `{ kind, id }`, or null when `code` is not a label code. Case is ignored. */
export function parseLabelCode(code) {
  const match = CODE_PATTERN.exec(code.trim().toUpperCase())
  if (!match) return null
  const [, kindLetter, modhexDigits] = match
  const hexDigits = translateDigits(modhexDigits, MODHEX_DIGITS, HEX_DIGITS)
  return {
    kind: kindLetter === KIND_LETTERS.items ? 'items' : 'locations',
    id: hexDigits.replace(UUID_GROUPS_PATTERN, '$1-$2-$3-$4-'),
  }
}
