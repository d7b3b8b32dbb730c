import assert from 'node:assert/strict'
import { test } from 'node:test'
import { searchNames } from '../support/catalogSearch.js'

// The trailing word disables prefix matching of `query`, and three results disable typo matching.
function assertExactMatch(query, name) {
  const otherMatches = [1, 2, 3].map((number) => `${query} kit ${number}`)
  assert.ok(searchNames([`${name} kit`, ...otherMatches], `${query} kit`).includes(`${name} kit`))
}

test('case and accents are ignored', () => {
  assert.deepEqual(searchNames(['Écran doré', 'Vase, tall, gold'], 'ECRAN'), ['Écran doré'])
})

test('words match in any order and in the plural', () => {
  assert.deepEqual(searchNames(['Écran doré', 'Vase, tall, gold'], 'gold vases'), [
    'Vase, tall, gold',
  ])
})

const PLURALS_BY_SINGULAR = {
  arch: 'arches',
  glass: 'glasses',
  leaf: 'leaves',
  box: 'boxes',
  peony: 'peonies',
  knife: 'knives',
  canvas: 'canvases',
  trellis: 'trellises',
  candelabra: 'candelabras',
  cloche: 'cloches',
  dais: 'daises',
  lens: 'lenses',
  niche: 'niches',
  cookie: 'cookies',
  selfie: 'selfies',
  chiavari: 'chiavaris',
  tutu: 'tutus',
  iris: 'irises',
  cactus: 'cactuses',
  menu: 'menus',
  chaise: 'chaises',
  lotus: 'lotuses',
  tipi: 'tipis',
  tiki: 'tikis',
  martini: 'martinis',
  mandap: 'mandaps',
  gazebo: 'gazebos',
  dove: 'doves',
  shoe: 'shoes',
  canoe: 'canoes',
  hibiscus: 'hibiscuses',
  eucalyptus: 'eucalyptuses',
  atlas: 'atlases',
  doily: 'doilies',
}

for (const [singular, plural] of Object.entries(PLURALS_BY_SINGULAR)) {
  test(`"${singular}" and "${plural}" find each other`, () => {
    assertExactMatch(plural, singular)
    assertExactMatch(singular, plural)
  })
}

const NAMES_BY_QUERY = {
  smorrebrod: 'Smørrebrød',
  weiss: 'Weiß',
  lodz: 'Łódź',
  aeble: 'Æble',
  den: 'Đèn',
  isik: 'Işık',
  istanbul: 'İstanbul',
  coeur: 'Cœur',
  'cafe\u0301': 'Café',
  '6 ft': '6ft',
  '8 ft': 'Farm table 8’',
  '120 inch': '120" round',
  '90 x 132': '90” × 132”',
  cakestands: 'Cake stand',
  'candle sticks': 'Candlestick',
  'mr and mrs': 'Mr & Mrs',
  'the stand for cake': 'Cake stand',
  "bride's": 'Bride’s',
  ВАЗА: 'Ваза',
  ΦΑΝΟΣ: 'φανός',
  חופה: 'חוּפָּה',
  كوشة: 'كُوشَة',
  मंडप: 'शादी मंडप',
  花瓶: '金色花瓶',
  led: '金色LED灯',
  アーチ: '白いアーチ',
  화병: '유리화병',
  แจกัน: 'ชุดแจกันทอง',
}

for (const [query, name] of Object.entries(NAMES_BY_QUERY)) {
  test(`"${query}" finds "${name}"`, () => assertExactMatch(query, name))
}

test('an unfinished second word finds its compound', () => {
  assert.deepEqual(searchNames(['Cupcake stand', 'Cup'], 'cup ca'), ['Cupcake stand'])
})

test('a compound does not match its parts when they are apart', () => {
  assert.deepEqual(searchNames(['Cake knife and stand'], 'cakestand'), [])
})

test('two numbers are not joined into one', () => {
  assert.deepEqual(searchNames(['Ref 1020'], '10 20'), [])
})

test('Devanagari vowel signs distinguish words', () => {
  assert.deepEqual(searchNames(['फूल', 'फल'], 'फूल'), ['फूल'])
})

test('the single letter "s" is a word', () => {
  assert.deepEqual(searchNames(['Marquee S', 'Marquee T'], 's marquee'), ['Marquee S'])
})

test('a word that names an Object property is ordinary text', () => {
  assert.deepEqual(searchNames(['Constructor kit', 'Urn'], 'constructor'), ['Constructor kit'])
})

test('regular expression syntax in a query is ignored', () => {
  assert.deepEqual(searchNames(['Easel (large)', 'Urn'], '(large.*'), ['Easel (large)'])
})
