// Everything that is missing or in repair. With `eventId` it also lists that event's other damage.
import Wrench from 'lucide-react-native/icons/wrench'
import { useMemo } from 'react'
import {
  listEventIncidents,
  listOpenIncidents,
  sumIncidentQty,
} from '../../../../rules/warehouse/incidents.js'
import AppText from '../../../components/common/AppText.js'
import EmptyView from '../../../components/common/EmptyView.js'
import Screen from '../../../components/common/Screen.js'
import StatsCard from '../../../components/common/StatsCard.js'
import GroupedList from '../../../components/warehouse/GroupedList.js'
import { INCIDENT_KINDS } from '../../../components/warehouse/incidentActions.js'
import IncidentCard from '../../../components/warehouse/IncidentCard.js'
import { useIsOwner, useTable } from '../../../hooks/useReplica.js'

const sortByKind = (incidents) =>
  Object.keys(INCIDENT_KINDS).flatMap((kind) =>
    incidents.filter((incident) => incident.kind === kind),
  )

export default function RepairsScreen({ route }) {
  const isOwner = useIsOwner()
  const events = useTable('events')
  const event = events.get(route.params?.eventId)
  const incidents = useMemo(
    () => sortByKind(event ? listEventIncidents(event) : listOpenIncidents([...events.values()])),
    [event, events],
  )
  const stats = ['missing', 'repair'].map((kind) => ({
    label: INCIDENT_KINDS[kind].title,
    value: sumIncidentQty(incidents, kind),
  }))
  const footnote = (
    <AppText variant="small" color="subtle" align="center">
      Units that are missing or in repair can’t be booked.
      {!isOwner && ' Only the Owner can write them off.'}
    </AppText>
  )

  return (
    <Screen
      title="Missing and in repair"
      subtitle={event?.name}
      contentWidth="form"
      scrollable={incidents.length === 0}
    >
      {incidents.length === 0 ? (
        <EmptyView
          icon={Wrench}
          title="Nothing is missing or in repair"
          message="Units show here when a check-in counts them missing or holds them for repair."
        />
      ) : (
        <GroupedList
          rows={incidents}
          getKey={({ id }) => id}
          getGroupTitle={({ kind }) => INCIDENT_KINDS[kind].title}
          renderRow={(incident) => <IncidentCard incident={incident} />}
          header={<StatsCard stats={stats} />}
          footer={footnote}
        />
      )}
    </Screen>
  )
}
