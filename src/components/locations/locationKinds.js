// Display names and icons for the kinds of location.
import Box from 'lucide-react-native/icons/box'
import Rows from 'lucide-react-native/icons/rows-3'
import Warehouse from 'lucide-react-native/icons/warehouse'

export const LOCATION_KIND_TITLES = { aisle: 'Aisle', shelf: 'Shelf', bin: 'Bin' }

export const LOCATION_KIND_ICONS = { aisle: Warehouse, shelf: Rows, bin: Box }

/** Returns "Shelf S2", or only the name when it has several words, as "Top shelf" does. */
export function formatLocationTitle({ kind, name }) {
  return name.includes(' ') ? name : `${LOCATION_KIND_TITLES[kind]} ${name}`
}
