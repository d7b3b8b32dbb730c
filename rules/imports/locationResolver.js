// Finds the location that a row names, and plans the aisle, shelf and bin that do not exist.
import { LIMITS } from '../limits.js'
import {
  indexLocations,
  normalizeSeparators,
  parseLocationPath,
  splitSegments,
} from '../locationPaths.js'
import { LOCATION_KINDS, pathOf, trailOf } from '../locations.js'
import { getCodeKey, getTextKey, quoteCell, truncateText } from './cellText.js'

const BIN_INDEX = LOCATION_KINDS.indexOf('bin')
// The cost of parseLocationPath grows with the square of the segment count.
const MAX_PARSED_SEGMENTS = 9

const getChildKey = (parentId, name) => `${parentId}/${getTextKey(name)}`

/** Returns `{ names, problem? }`, with one name of a valid length for each level at most. */
function fitLevels(allNames) {
  const binName = allNames.slice(BIN_INDEX).join(' ')
  const fullNames = [...allNames.slice(0, BIN_INDEX), binName].filter(Boolean)
  const names = fullNames.map((name) => truncateText(name, LIMITS.name))
  if (allNames.length > LOCATION_KINDS.length) {
    const problem = `The location has more than three levels, so its bin is ${quoteCell(binName)}.`
    return { names, problem }
  }
  const isShortened = fullNames.some((name) => name.length > LIMITS.name)
  const problem = isShortened && `The location is shortened to ${LIMITS.name} characters.`
  return { names, problem }
}

export function createLocationResolver(locations, generateId) {
  const locationsById = new Map()
  const idsByChildKey = new Map()
  const locationIndex = new Map()
  const resultsByText = new Map()
  const pathsById = new Map()

  function addLocation(location) {
    locationsById.set(location.id, location)
    idsByChildKey.set(getChildKey(location.parentId, location.name), location.id)
    const unpaddedKey = getChildKey(location.parentId, getCodeKey(location.name))
    if (!idsByChildKey.has(unpaddedKey)) idsByChildKey.set(unpaddedKey, location.id)
    indexLocations([location], locationIndex)
    return location.id
  }
  locations.forEach(addLocation)

  function splitPath(path) {
    const segments = splitSegments(path)
    if (segments.length > MAX_PARSED_SEGMENTS) return segments.filter(Boolean)
    const { location, missingNodes, problem } = parseLocationPath(locationIndex, path)
    // A form rejects a path that is too deep or too long. An import keeps it, through fitLevels.
    if (problem) return segments.filter(Boolean)
    return [...trailOf(locationsById, location?.id), ...missingNodes].map((node) => node.name)
  }

  function findOrPlanLocation(path, levels) {
    const { names, problem } = fitLevels([...splitPath(path), ...levels.filter(Boolean)])
    let id
    for (const [index, name] of names.entries()) {
      const node = { parentId: id ?? null, kind: LOCATION_KINDS[index], name, isNew: true }
      id = idsByChildKey.get(getChildKey(node.parentId, name))
      id ??= addLocation({ ...node, id: generateId() })
    }
    return { id, problem }
  }

  /** Returns `{ id?, problem? }`. `path` is parsed; `levels` are literal names below it. */
  function resolveLocation(path = '', levels) {
    const text = [path, ...levels].join('\n')
    if (!resultsByText.has(text)) resultsByText.set(text, findOrPlanLocation(path, levels))
    return resultsByText.get(text)
  }

  function getLocationPath(id) {
    if (!pathsById.has(id)) pathsById.set(id, pathOf(locationsById, id))
    return pathsById.get(id)
  }

  /** Returns the planned locations that `usedIds` need, parents first. */
  function listNewLocations(usedIds) {
    const pathNodes = [...usedIds].flatMap((id) => trailOf(locationsById, id))
    return [...new Set(pathNodes)].filter((location) => location.isNew)
  }

  // "Walk-in" may be one aisle or an aisle and a shelf, depending on the locations that exist.
  const getLocationKey = (id) => normalizeSeparators(getTextKey(getLocationPath(id)))

  /** True when each non-blank name in `levels` is the name that the location `id` has at that level. */
  function matchesLevels(id, levels) {
    const pathNodes = trailOf(locationsById, id)
    return levels.every(
      (name, index) => !name || getCodeKey(name) === getCodeKey(pathNodes[index]?.name),
    )
  }

  return { resolveLocation, matchesLevels, getLocationPath, getLocationKey, listNewLocations }
}
