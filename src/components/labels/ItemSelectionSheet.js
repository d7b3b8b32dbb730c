// Selects the items to print labels for.
import { useMemo, useState } from 'react'
import { pathOf } from '../../../rules/locations.js'
import { useItemSearch } from '../../hooks/useItemSearch.js'
import { useTable } from '../../hooks/useReplica.js'
import SelectionSheet from './SelectionSheet.js'

export default function ItemSelectionSheet(props) {
  const [query, setQuery] = useState('')
  const results = useItemSearch(query)
  const locations = useTable('locations')
  const options = useMemo(() => {
    if (!results) return null
    const pathsById = new Map([...locations.keys()].map((id) => [id, pathOf(locations, id)]))
    return results.map(({ item }) => ({
      id: item.id,
      title: item.name,
      subtitle: pathsById.get(item.locationId),
      photoUrl: item.photoUrls[0],
    }))
  }, [results, locations])
  return (
    <SelectionSheet
      pluralNoun="items"
      query={query}
      options={options}
      onSearch={setQuery}
      {...props}
    />
  )
}
