// Flattens the workspace's and the built-in synonym groups into list rows, filtered by a query.
import { compareNames } from '../../../rules/names.js'
import { BUILT_IN_SUBJECTS } from '../../../rules/search/builtInGroups.js'
import { stemWord, tokenizeText } from '../../../rules/search/tokens.js'

function matchesQuery(terms, queryWords) {
  const words = tokenizeText(terms.join(' '))
  return queryWords.every((queryWord) => {
    const stem = stemWord(queryWord)
    return words.some((word) => word.startsWith(queryWord) || word === stem)
  })
}

/** A row is `{ type: 'heading', key, title }` or `{ type: 'group', key, terms, groupId? }`. */
export function buildSynonymRows(workspaceGroups, query) {
  const queryWords = tokenizeText(query)
  const sortedGroups = [...workspaceGroups].sort((a, b) => compareNames(a.terms[0], b.terms[0]))
  const sections = [
    { title: 'Your groups', groups: sortedGroups },
    ...BUILT_IN_SUBJECTS.map(({ name, groups }) => ({
      title: `Built in · ${name}`,
      groups: groups.map((terms) => ({ terms })),
    })),
  ]
  return sections.flatMap(({ title, groups }) => {
    const rows = groups
      .filter(({ terms }) => matchesQuery(terms, queryWords))
      .map(({ id, terms }) => ({ type: 'group', key: id ?? terms.join(), terms, groupId: id }))
    return rows.length > 0 ? [{ type: 'heading', key: title, title }, ...rows] : []
  })
}
