import assert from 'node:assert/strict'
import { test } from 'node:test'
import { BUILT_IN_GROUPS } from '../../rules/search/builtInGroups.js'
import { typedSynonymSchema } from '../../rules/search/typedTerms.js'
import {
  createIndexedSearch,
  createTables,
  getNames,
  searchCatalog,
  searchNames,
} from '../support/catalogSearch.js'

test('an empty query lists every item in natural name order', () => {
  const names = ['Urn', 'table 10', 'Table 2', 'Écran']
  assert.deepEqual(searchNames(names, ' '), ['Écran', 'Table 2', 'table 10', 'Urn'])
})

test('every query word must match', () => {
  assert.deepEqual(searchNames(['Gold arch', 'Gold urn', 'Red arch'], 'arch gold'), ['Gold arch'])
})

test('the last word matches as a prefix', () => {
  assert.deepEqual(searchNames(['Gold lantern'], 'gold lan'), ['Gold lantern'])
})

test('an earlier word does not match as a prefix', () => {
  assert.deepEqual(searchNames(['Gold lantern'], 'lan gold'), [])
})

test('exact matches rank before prefixes, and prefixes before synonyms', () => {
  const items = ['Arbor', 'Architect lamp', { name: 'Frame', description: 'Two arches' }]
  assert.deepEqual(searchNames(items, 'arch'), ['Frame', 'Architect lamp', 'Arbor'])
})

test('within a rank, the order is name, tag, category, description', () => {
  const items = [
    { name: 'A', description: 'Brass' },
    { name: 'B', categoryId: 'brass' },
    { name: 'C', tags: ['brass'] },
    { name: 'D brass' },
  ]
  const categories = [{ id: 'brass', name: 'Brass' }]
  assert.deepEqual(searchNames(items, 'brass', { categories }), ['D brass', 'C', 'B', 'A'])
})

test('an item with more query words in its name ranks higher', () => {
  const items = [
    { name: 'Bolster', description: 'Velvet, for the sofa' },
    { name: 'Sofa', description: 'Velvet' },
    { name: 'Velvet sofa' },
  ]
  assert.deepEqual(searchNames(items, 'velvet sofa'), ['Velvet sofa', 'Sofa', 'Bolster'])
})

test('only a synonym match reports matchedSynonym', () => {
  const results = searchCatalog([{ name: 'Panel', tags: ['drape'] }, 'Red curtain'], 'curtain')
  assert.deepEqual(
    results.map((result) => result.matchedSynonym),
    [undefined, 'drape'],
  )
})

test('a phrase in the query finds its synonyms', () => {
  assert.deepEqual(searchNames(['Red drape', 'Blue drape'], 'red backdrop fabric'), ['Red drape'])
})

test('a synonym phrase matches only consecutive words', () => {
  const names = ['Backdrop fabrics', 'Fabric for a backdrop']
  assert.deepEqual(searchNames(names, 'curtain'), ['Backdrop fabrics'])
})

test('one word of a phrase does not find the phrase’s synonyms', () => {
  assert.deepEqual(searchNames(['Red drape'], 'fabric'), [])
})

test('a match without the stop word ranks before a synonym of the whole phrase', () => {
  const names = ['Backdrop stand', 'Pipe & drape']
  assert.deepEqual(searchNames(names, 'pipe and drape'), ['Pipe & drape', 'Backdrop stand'])
})

test('an item that contains the stop word is listed once', () => {
  assert.deepEqual(searchNames(['Mr and Mrs'], 'mr and mrs'), ['Mr and Mrs'])
})

test('a stop word alone is searched as a prefix', () => {
  assert.deepEqual(searchNames(['Fork', 'Urn'], 'for'), ['Fork'])
})

test('a workspace group finds its synonyms', () => {
  assert.deepEqual(searchNames(['Riser'], 'block', { synonymGroups: [['Blocks', 'riser']] }), [
    'Riser',
  ])
})

test('groups that share a term do not chain', () => {
  const synonymGroups = [
    ['block', 'riser'],
    ['riser', 'step'],
  ]
  assert.deepEqual(searchNames(['Riser', 'Step'], 'block', { synonymGroups }), ['Riser'])
})

test('an incomplete word with no matches finds the synonyms of its completion', () => {
  assert.deepEqual(searchNames(['Red drape'], 'curt'), ['Red drape'])
})

for (const typo of ['lantren', 'lanttern', 'lntern', 'kantern', 'lanterm']) {
  test(`the typo "${typo}" finds "Lantern"`, () => {
    assert.deepEqual(searchNames(['Lantern', 'Ladder'], typo), ['Lantern'])
  })
}

test('a misspelled word finds the synonyms of its correction', () => {
  assert.deepEqual(searchNames(['Red drape'], 'curtian'), ['Red drape'])
})

test('a typo match ranks after a synonym match', () => {
  assert.deepEqual(searchNames(['Chandalier', 'Pendant'], 'chandelier'), ['Pendant', 'Chandalier'])
})

test('typos are not matched when there are three other results', () => {
  const names = ['Chandelier 1', 'Chandelier 2', 'Chandelier 3']
  assert.deepEqual(searchNames([...names, 'Chandalier'], 'chandelier'), names)
})

test('a short word with a match is not treated as a typo', () => {
  assert.deepEqual(searchNames(['Vase', 'Base'], 'vase'), ['Vase'])
})

test('a number is not treated as a typo', () => {
  assert.deepEqual(searchNames(['Ref 10001'], '10002'), [])
})

test('there are at least 120 built-in groups', () => {
  assert.ok(BUILT_IN_GROUPS.length >= 120)
})

test('every built-in term finds every term of its group', () => {
  const catalogSearch = createIndexedSearch(createTables(BUILT_IN_GROUPS.flat()))
  for (const terms of BUILT_IN_GROUPS) {
    for (const query of terms) {
      const names = getNames(catalogSearch.searchItems(query))
      assert.deepEqual(
        terms.filter((term) => !names.includes(term)),
        [],
        `query=${query}`,
      )
    }
  }
})

test('typed terms are split, trimmed and deduplicated', () => {
  const { terms } = typedSynonymSchema.parse({ terms: ' Plinth, riser;\nplinth，display block, ,' })
  assert.deepEqual(terms, ['Plinth', 'riser', 'display block'])
})

test('an overlong typed term is reported on the form field', () => {
  const { error } = typedSynonymSchema.safeParse({ terms: `riser, ${'x'.repeat(61)}` })
  assert.deepEqual(error.issues[0].path, ['terms'])
})
