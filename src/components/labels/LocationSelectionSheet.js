// Selects the aisles, shelves and bins to print labels for.
import MapPin from 'lucide-react-native/icons/map-pin'
import { useMemo, useState } from 'react'
import { nameKey } from '../../../rules/names.js'
import { listLocationsInWalkingOrder } from '../../../rules/warehouse/walkingOrder.js'
import { useTable } from '../../hooks/useReplica.js'
import { LOCATION_KIND_TITLES } from '../locations/locationKinds.js'
import SelectionSheet from './SelectionSheet.js'

const toOption = ({ id, kind, path }) => ({
  id,
  title: path,
  subtitle: LOCATION_KIND_TITLES[kind],
  icon: MapPin,
})

export default function LocationSelectionSheet(props) {
  const [query, setQuery] = useState('')
  const locations = useTable('locations')
  const allOptions = useMemo(
    () => listLocationsInWalkingOrder(locations).map(toOption),
    [locations],
  )
  const options = allOptions.filter(({ title, subtitle }) =>
    nameKey(`${title} ${subtitle}`).includes(nameKey(query)),
  )
  return (
    <SelectionSheet
      pluralNoun="locations"
      query={query}
      options={options}
      onSearch={setQuery}
      {...props}
    />
  )
}
