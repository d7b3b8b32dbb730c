// Finds the synonyms of the words and phrases in a query. Synonymy is not transitive across groups.
import { appendToKey } from '../collections.js'
import { BUILT_IN_GROUPS } from './builtInGroups.js'
import { stemWord, tokenizeText } from './tokens.js'
import { createWordList } from './wordList.js'

const parsePhrase = (label) => ({ label, stems: tokenizeText(label).map(stemWord) })

/** `workspaceGroups` is a list of term lists, used in addition to BUILT_IN_GROUPS. */
export function createThesaurus(workspaceGroups) {
  const stemList = createWordList()
  const entriesByFirstStem = new Map()

  for (const terms of [...workspaceGroups, ...BUILT_IN_GROUPS]) {
    const phrases = terms.map(parsePhrase).filter(({ stems }) => stems.length > 0)
    for (const phrase of phrases) {
      const synonyms = phrases.filter((other) => other !== phrase)
      appendToKey(entriesByFirstStem, phrase.stems[0], { stems: phrase.stems, synonyms })
      phrase.stems.forEach(stemList.addWord)
    }
  }

  /**
   * `stemsByWord[n]` lists the candidate stems of query word n. Returns, for each word, the synonyms
   * `{ label, stems }` of every phrase in the query that includes the word.
   */
  function findSynonyms(stemsByWord) {
    const synonymsByWord = stemsByWord.map(() => [])
    stemsByWord.forEach((firstStems, start) => {
      const entries = firstStems.flatMap((stem) => entriesByFirstStem.get(stem) ?? [])
      for (const { stems, synonyms } of entries) {
        const isInQuery = stems.every((stem, offset) => stemsByWord[start + offset]?.includes(stem))
        if (!isInQuery) continue
        for (const list of synonymsByWord.slice(start, start + stems.length)) list.push(...synonyms)
      }
    })
    return synonymsByWord
  }

  return { stemList, findSynonyms }
}
