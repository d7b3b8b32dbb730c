// The options of the location picker. The missing part of a typed path is offered for creation.
import { useMemo } from 'react'
import {
  buildMissingLocations,
  indexLocations,
  parseLocationPath,
} from '../../rules/locationPaths.js'
import { listDescendants, pathOf } from '../../rules/locations.js'
import { memoizeByObject } from '../../rules/memoize.js'
import { locationEdits } from '../services/requests/locationRequests.js'
import { filterOptions } from '../utils/options.js'
import { useDevice } from './useDevice.js'
import { getChildrenByParentId } from './useLocationTree.js'
import { useReplica, useTable } from './useReplica.js'

const NO_LOCATION_OPTION = { id: null, title: 'No location' }

const toOption = (locations, { id }) => ({ id, title: pathOf(locations, id) })

const getAllOptions = memoizeByObject((locations) =>
  listDescendants(getChildrenByParentId(locations), null).map((location) =>
    toOption(locations, location),
  ),
)

const getLocationIndex = memoizeByObject((locations) => indexLocations(locations.values()))

function describeCreation(locations, { location, missingNodes }) {
  const names = missingNodes.map((node) => node.name)
  if (location) names.unshift(pathOf(locations, location.id))
  return {
    title: `Create ${names.join('-')}`,
    subtitle: `Adds ${missingNodes.map(({ kind, name }) => `${kind} ${name}`).join(', ')}`,
  }
}

/** Returns `searchOptions(query)`, which returns `{ options, problem? }`. */
export function useLocationOptions() {
  const { generateId } = useDevice().services
  const replica = useReplica()
  const locations = useTable('locations')

  return useMemo(() => {
    async function createLocations(parsedPath) {
      const { locationId, newLocations } = buildMissingLocations(parsedPath, generateId)
      await replica.enqueueEdits(...newLocations.map(locationEdits.createLocation))
      return locationId
    }

    return function searchOptions(query) {
      const allOptions = getAllOptions(locations)
      if (query.trim() === '') return { options: [NO_LOCATION_OPTION, ...allOptions] }

      const options = filterOptions(allOptions, query)
      const parsedPath = parseLocationPath(getLocationIndex(locations), query)
      if (parsedPath.problem) return { options, problem: parsedPath.problem }
      if (parsedPath.missingNodes.length === 0) {
        const otherOptions = options.filter((option) => option.id !== parsedPath.location.id)
        return { options: [toOption(locations, parsedPath.location), ...otherOptions] }
      }
      const createRecord = () => createLocations(parsedPath)
      const createOption = { ...describeCreation(locations, parsedPath), createRecord }
      // The return key selects the first option, which for "A1-S2-B1" must not be "A1-S2-B10".
      const isCompletePath = parsedPath.location && /\d$/.test(query.trim())
      return { options: isCompletePath ? [createOption, ...options] : [...options, createOption] }
    }
  }, [locations, generateId, replica])
}
