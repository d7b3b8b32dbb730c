// The form schema for a synonym group: it splits the typed text and applies the API's schema.
import { z } from 'zod'
import { synonymSchema } from '../schemas/catalog.js'
import { tokenizeText } from './tokens.js'

// Includes the commas of Arabic, Chinese and Japanese keyboards.
const TERM_SEPARATOR = /[,;\n\t،，、]/

/** Drops duplicates, and terms that contain no searchable word. */
function splitTerms(text) {
  const termsByWords = new Map()
  for (const term of text.split(TERM_SEPARATOR)) {
    const words = tokenizeText(term).join(' ')
    if (words && !termsByWords.has(words)) termsByWords.set(words, term)
  }
  return [...termsByWords.values()]
}

export const typedSynonymSchema = z.object({
  terms: z.string().transform((text, context) => {
    const { data, error } = synonymSchema.safeParse({ terms: splitTerms(text) })
    // An issue's own path is `terms.N`, which has no form field.
    if (error) context.addIssue({ code: 'custom', message: error.issues[0].message })
    return data?.terms
  }),
})
