import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import {
  assignNewItems,
  createFileNameMatcher,
  planPhotoBatch,
  sortPhotos,
} from '../../rules/imports/photoBatch.js'

const ITEM_NAMES = ['Gold arch', 'Crème drape', 'Bride’s chair', 'Table', 'Table 12', 'Urn', 'Urn']
const findItems = createFileNameMatcher(ITEM_NAMES.map((name) => ({ name })))

const createPhoto = (fileName, target = null) => ({ photoName: randomUUID(), fileName, target })

const MATCH_CASES = [
  ['gold-arch.jpg', ['Gold arch']],
  ['GoldArch.HEIC', ['Gold arch']],
  ['gold_arch_2.jpeg', ['Gold arch']],
  ['Gold arch (3).png', ['Gold arch']],
  ['Gold arch - Copy.jpg', ['Gold arch']],
  ['creme drape.jpg', ['Crème drape']],
  ['brides-chair.jpg', ['Bride’s chair']],
  ['table 12.jpg', ['Table 12']],
  ['table 1-2.jpg', []],
  ['urn.jpg', ['Urn', 'Urn']],
  ['gold arch cover.jpg', []],
  ['', []],
]

for (const [fileName, expectedNames] of MATCH_CASES) {
  test(`"${fileName}" matches ${expectedNames.join(' and ') || 'no item'}`, () => {
    assert.deepEqual(
      findItems(fileName).map((item) => item.name),
      expectedNames,
    )
  })
}

function listNewItemNames(fileNames) {
  const photos = assignNewItems(
    fileNames.map((fileName) => createPhoto(fileName)),
    randomUUID,
  )
  return planPhotoBatch(photos, new Map()).groups.map((group) => group.target.newItem.name)
}

test('a photo and its numbered copy become one new item', () => {
  assert.deepEqual(listNewItemNames(['persian-rug-2.jpg', 'persian-rug.jpg']), ['Persian rug'])
})

test('a photo that is named like several items does not become another one', () => {
  const [photo] = assignNewItems([{ ...createPhoto('urn.jpg'), matchCount: 2 }], randomUUID)
  assert.equal(photo.target, null)
})

test('camera photos and unnamed photos become separate new items', () => {
  assert.equal(listNewItemNames(['IMG_2041.jpg', 'IMG_2042.jpg', '', '']).length, 4)
})

test('photos past an item’s limit are marked and not saved', () => {
  const items = new Map([['urn', { name: 'Urn', photoUrls: Array(5).fill('/photos/a.jpg') }]])
  const photos = ['urn.jpg', 'urn-2.jpg'].map((fileName) => createPhoto(fileName, { id: 'urn' }))
  const { rows, groups } = planPhotoBatch(photos, items)
  assert.deepEqual([rows[1].status, groups[0].photoNames], ['full', [photos[0].photoName]])
})

test('the unnumbered photo sorts before its copies', () => {
  const photos = ['urn-10.jpg', 'urn-2.jpg', 'urn.jpg'].map((fileName) => createPhoto(fileName))
  assert.deepEqual(
    sortPhotos(photos).map((photo) => photo.fileName),
    ['urn.jpg', 'urn-2.jpg', 'urn-10.jpg'],
  )
})
