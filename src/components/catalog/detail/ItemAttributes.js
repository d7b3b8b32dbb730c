// An item's location, turnaround and tags, and the backdrops that contain it.
import { useNavigation } from '@react-navigation/native'
import MapPin from 'lucide-react-native/icons/map-pin'
import Tags from 'lucide-react-native/icons/tags'
import Theater from 'lucide-react-native/icons/theater'
import Timer from 'lucide-react-native/icons/timer'
import { useMemo } from 'react'
import { listBackdropsWithItem } from '../../../../rules/backdrops.js'
import { pathOf, trailOf } from '../../../../rules/locations.js'
import { byName } from '../../../../rules/names.js'
import { useTable } from '../../../hooks/useReplica.js'
import { formatCount } from '../../../utils/text.js'
import ListRow from '../../common/ListRow.js'
import RowGroup from '../../common/RowGroup.js'
import { formatLocationTitle } from '../../locations/locationKinds.js'

export default function ItemAttributes({ item }) {
  const navigation = useNavigation()
  const locations = useTable('locations')
  const backdrops = useTable('backdrops')
  const { id: itemId, locationId, turnaroundHours, tags } = item
  const containingBackdrops = useMemo(
    () => listBackdropsWithItem(backdrops, itemId).sort(byName),
    [backdrops, itemId],
  )

  return (
    <RowGroup>
      {locations.has(locationId) ? (
        <ListRow
          icon={MapPin}
          title={pathOf(locations, locationId)}
          subtitle={trailOf(locations, locationId).map(formatLocationTitle).join(' › ')}
          onPress={() => navigation.navigate('Location', { locationId })}
        />
      ) : (
        <ListRow
          icon={MapPin}
          title="No location"
          subtitle="Say where it is stored"
          onPress={() => navigation.navigate('ItemEditor', { itemId })}
        />
      )}
      {turnaroundHours > 0 && (
        <ListRow icon={Timer} title="Turnaround" value={formatCount(turnaroundHours, 'hour')} />
      )}
      {tags.length > 0 && <ListRow icon={Tags} title="Tags" subtitle={tags.join(', ')} />}
      {containingBackdrops.map((backdrop) => (
        <ListRow
          key={backdrop.id}
          icon={Theater}
          title={backdrop.name}
          subtitle={`Backdrop that uses ${backdrop.lines.find((line) => line.itemId === itemId).qty}`}
          onPress={() => navigation.navigate('Backdrop', { backdropId: backdrop.id })}
        />
      ))}
    </RowGroup>
  )
}
