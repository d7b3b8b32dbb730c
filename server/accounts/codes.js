// Generates the random codes that users type: invite codes and password reset codes.
import { randomInt } from 'node:crypto'
import { CODE_LENGTH } from '../../rules/schemas/accounts.js'

// Excludes 0, O, 1, I and L, which are visually ambiguous.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]

export const generateCode = () => Array.from({ length: CODE_LENGTH }, pickCharacter).join('')
