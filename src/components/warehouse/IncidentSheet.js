// A QuantitySheet whose maximum follows the replica, because a colleague may resolve the same units.
import { listEventIncidents } from '../../../rules/warehouse/incidents.js'
import { useLatestRecord } from '../../hooks/useReplica.js'
import QuantitySheet from './QuantitySheet.js'

export default function IncidentSheet({ incident, ...sheetProps }) {
  const event = useLatestRecord('events', incident.event)
  const openQty = listEventIncidents(event).find(({ id }) => id === incident.id)?.qty ?? 0
  return (
    <QuantitySheet
      itemName={incident.itemName}
      initialQty={incident.qty}
      range={{ min: 1, max: openQty }}
      {...sheetProps}
    />
  )
}
