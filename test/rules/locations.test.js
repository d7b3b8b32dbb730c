import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import {
  buildMissingLocations,
  indexLocations,
  parseLocationPath,
} from '../../rules/locationPaths.js'
import {
  countItemsByLocation,
  groupLocationsByParent,
  kindInside,
  listDescendants,
  pathOf,
} from '../../rules/locations.js'
import { newLocationSchema } from '../../rules/schemas/catalog.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 }

/** Returns a location tree in which every valid path of `initialPaths` has been created. */
function createTree(...initialPaths) {
  const locations = new Map()
  const locationIndex = indexLocations([])
  const parsePath = (text) => parseLocationPath(locationIndex, text)

  function addPath(text) {
    const parsedPath = parsePath(text)
    if (parsedPath.problem) return undefined
    const { locationId, newLocations } = buildMissingLocations(parsedPath, randomUUID)
    for (const location of newLocations) locations.set(location.id, location)
    indexLocations(newLocations, locationIndex)
    return locationId
  }

  for (const path of initialPaths) addPath(path)
  return { locations, locationIndex, parsePath, addPath }
}

const getMissingNames = (parsedPath) => parsedPath.missingNodes.map((node) => node.name)

const arbitraryPathText = fc.string({
  unit: fc.constantFrom('A', 'a', '1', 'é', ' ', '-', '/', '>', ' - ', ' > ', '–'),
  maxLength: 9,
})
const arbitraryPathTexts = fc.array(arbitraryPathText, { maxLength: 12 })

test('a new path lists its aisle, shelf and bin', () => {
  assert.deepEqual(createTree().parsePath('A1-S2-B3').missingNodes, [
    { kind: 'aisle', name: 'A1' },
    { kind: 'shelf', name: 'S2' },
    { kind: 'bin', name: 'B3' },
  ])
})

test('a partly existing path lists only its missing nodes', () => {
  const parsedPath = createTree('A1-S2').parsePath('A1-S2-B3')
  assert.equal(parsedPath.location.name, 'S2')
  assert.deepEqual(parsedPath.missingNodes, [{ kind: 'bin', name: 'B3' }])
})

test('blank text means no location', () => {
  assert.deepEqual(createTree().parsePath('  '), { location: null, missingNodes: [] })
})

test('a trailing separator is ignored', () => {
  assert.equal(createTree('A1-S2').parsePath('A1-S2-').location.name, 'S2')
})

test('an explicit separator keeps a hyphen in a new name', () => {
  assert.deepEqual(getMissingNames(createTree().parsePath('Walk-in > Top')), ['Walk-in', 'Top'])
})

test('an existing name with a hyphen is not split', () => {
  assert.deepEqual(getMissingNames(createTree('Walk-in > Top').parsePath('walk-in-Top-B1')), ['B1'])
})

for (const text of ['A-B-C-D', 'A1--B3', '-', 'A\u0000']) {
  test(`the malformed path ${JSON.stringify(text)} has a problem`, () => {
    assert.match(createTree().parsePath(text).problem, /such as A1-S2-B3/)
  })
}

test('a name over the length limit has a problem', () => {
  assert.match(createTree().parsePath('A'.repeat(81)).problem, /at most 80/)
})

test('case, spacing and the choice of separator do not change the result', () => {
  const arbitraryNames = fc.array(fc.stringMatching(/^[A-Za-z0-9]{1,6}( [a-z]{1,4})?$/), {
    minLength: 1,
    maxLength: 3,
  })
  const arbitrarySeparator = fc.constantFrom('-', '/', '>', '–', ' - ', ' / ', ' > ', '- ')
  const property = fc.property(arbitraryNames, arbitrarySeparator, (names, separator) => {
    const tree = createTree()
    const expectedId = tree.addPath(names.join('-'))
    assert.equal(tree.addPath(` ${names.join(separator).toUpperCase()} `), expectedId)
    assert.equal(tree.locations.size, names.length)
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('any texts create only locations that the server accepts', () => {
  const property = fc.property(arbitraryPathTexts, (texts) => {
    const { locations, locationIndex } = createTree(...texts)
    assert.equal(locationIndex.size, locations.size, 'sibling names must be unique')
    for (const location of locations.values()) {
      assert.deepEqual(newLocationSchema.parse(location), location)
      assert.equal(location.kind, kindInside(locations.get(location.parentId)))
    }
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('adding the same text twice resolves to the same location', () => {
  const property = fc.property(arbitraryPathTexts, arbitraryPathText, (existingTexts, text) => {
    const tree = createTree(...existingTexts)
    assert.equal(tree.addPath(text), tree.addPath(text))
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('every displayed path parses to an existing location with that path', () => {
  const normalizePath = (path) => path.toLowerCase().replace(/\s*[-–/>]\s*/g, '-')
  const property = fc.property(arbitraryPathTexts, (texts) => {
    const { locations, parsePath } = createTree(...texts)
    for (const id of locations.keys()) {
      const expectedPath = pathOf(locations, id)
      const { location, missingNodes } = parsePath(expectedPath)
      assert.deepEqual(missingNodes, [])
      assert.equal(normalizePath(pathOf(locations, location.id)), normalizePath(expectedPath))
    }
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('the tree is listed depth first, with A2 before A10', () => {
  const { locations } = createTree('A10', 'A2-S2', 'A2-S1-B1')
  const descendants = listDescendants(groupLocationsByParent(locations), null)
  assert.deepEqual(
    descendants.map(({ id }) => pathOf(locations, id)),
    ['A2', 'A2-S1', 'A2-S1-B1', 'A2-S2', 'A10'],
  )
})

test('the item count of a location includes its descendants', () => {
  const { locations, addPath } = createTree()
  const items = ['A1', 'A1-S1-B1', 'A2', ''].map((path) => ({ locationId: addPath(path) }))
  assert.equal(countItemsByLocation(locations, items).get(addPath('A1')), 2)
})

const NAMES_BY_SPELLED_PATH = {
  'Aisle 3 Shelf B Bin 4': ['Aisle 3', 'Shelf B', 'Bin 4'],
  'Garage, shelf 2': ['Garage', 'shelf 2'],
  'Top shelf left': ['Top shelf left'],
}

for (const [path, expectedNames] of Object.entries(NAMES_BY_SPELLED_PATH)) {
  test(`"${path}" is split into ${JSON.stringify(expectedNames)}`, () => {
    assert.deepEqual(getMissingNames(createTree().parsePath(path)), expectedNames)
  })
}
