// Adding, renaming and deleting aisles, shelves and bins.
import { kindInside } from '../../rules/locations.js'
import { invalid, Refusal } from '../../rules/refusal.js'
import { newId } from '../db/newId.js'
import { deleteRecord } from '../sync/queries.js'
import { isLocationInUse, locationIdNamed, locations, saveLocation } from './locationQueries.js'
import { requireUniqueName } from './uniqueName.js'

export function renameLocation(call, location, { name = location.name }) {
  const renamed = { ...location, name }
  requireUniqueName(renamed, locationIdNamed(call, location.parentId, name))
  return saveLocation(call, renamed)
}

export function createLocation(call, { id, parentId, kind, name }) {
  const parent = parentId ? locations.find(call, parentId) : undefined
  if (kind !== kindInside(parent)) {
    throw invalid(
      'parentId',
      'An aisle stands alone, a shelf is in an aisle, and a bin is on a shelf.',
    )
  }
  return renameLocation(call, { id: newId(call, 'locations', id), parentId, kind }, { name })
}

export function deleteLocation(call, { id, name }) {
  if (isLocationInUse(call, id)) {
    throw new Refusal('in_use', `${name} can only be deleted when nothing is stored in it.`)
  }
  return deleteRecord(call, 'locations', id)
}
