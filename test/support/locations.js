// Creates locations through the API.
import { LOCATION_KINDS } from '../../rules/locations.js'

/** Creates an aisle, a shelf and a bin from as many `names` as are given. Returns the deepest. */
export async function createLocationPath(user, ...names) {
  let location
  for (const [depth, name] of names.entries()) {
    location = await user.post('/locations', {
      name,
      kind: LOCATION_KINDS[depth],
      parentId: location?.id,
    })
  }
  return location
}
