// Finds the synonyms of the words and phrases in a query. Synonymy is not transitive across groups.
import { appendToKey } from '../collections.js'
import { BUILT_IN_GROUPS } from './builtInGroups.js'
import { memoize } from './memoize.js'
import { stemWord, tokenizeText } from './tokens.js'
import { createWordList } from './wordList.js'

function parsePhrase(label) {
  const stems = tokenizeText(label).map(stemWord)
  return { label, stems, stemmedText: stems.join(' ') }
}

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
   * `{ label, stemmedText }` of every phrase in the query that includes the word.
   */
  function findSynonyms(stemsByWord) {
    const synonymsByWord = stemsByWord.map(() => [])
    function addEntrySynonyms({ stems, synonyms }, start) {
      const isInQuery = stems.every((stem, offset) => stemsByWord[start + offset]?.includes(stem))
      if (isInQuery) stems.forEach((_, offset) => synonymsByWord[start + offset].push(...synonyms))
    }
    stemsByWord.forEach((firstStems, start) => {
      firstStems.forEach((stem) => {
        entriesByFirstStem.get(stem)?.forEach((entry) => addEntrySynonyms(entry, start))
      })
    })
    return synonymsByWord
  }

  return {
    findSynonyms,
    findStemsByPrefix: stemList.findByPrefix,
    findStemsByTypo: memoize(stemList.findByTypo),
  }
}
