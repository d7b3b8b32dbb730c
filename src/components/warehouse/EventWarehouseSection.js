// The warehouse entries on the Event screen: pull list, check-in, put-away, and damage or loss.
import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Warehouse from 'lucide-react-native/icons/warehouse'
import Wrench from 'lucide-react-native/icons/wrench'
import { canCheckIn } from '../../../rules/events/returns.js'
import { DAY } from '../../../rules/time.js'
import { listEventIncidents, sumIncidentQty } from '../../../rules/warehouse/incidents.js'
import { isPulled } from '../../../rules/warehouse/pullList.js'
import { getCheckInTotals } from '../../../rules/warehouse/tally.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { useNow } from '../../hooks/useNow.js'
import { usePullRows } from '../../hooks/usePullRows.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Tag from '../common/Tag.js'
import TitledSection from '../common/TitledSection.js'
import { describeOutcomes } from './countFields.js'
import { INCIDENT_KINDS } from './incidentActions.js'
import { formatPullDifferences } from './warehouseText.js'

const PUT_AWAY_VISIBILITY_MS = 7 * DAY

function formatIncidents(incidents) {
  const phrases = Object.entries(INCIDENT_KINDS).map(([kind, { suffix }]) => {
    const qty = sumIncidentQty(incidents, kind)
    return qty > 0 && `${qty} ${suffix}`
  })
  return joinDetails(...phrases)
}

export default function EventWarehouseSection({ event }) {
  const navigation = useNavigation()
  const hasTally = useHasUnsubmittedTally(event.id)
  const pullRows = usePullRows(event)
  const lines = event.reservations ?? []
  const totals = getCheckInTotals(lines)
  const incidents = listEventIncidents(event)
  const pullDifferences = formatPullDifferences(pullRows)
  const hasPullList = pullRows.length > 0 && !['returned', 'closed'].includes(event.status)
  const hasCheckIn = hasTally || (canCheckIn(event) && Boolean(event.checkedInAt))
  const isRecentCheckIn = useNow() - Date.parse(event.checkedInAt) < PUT_AWAY_VISIBILITY_MS
  const hasPutAway = isRecentCheckIn && totals.returnedQty + totals.damagedQty > 0
  const openScreen = (name) => navigation.navigate(name, { eventId: event.id })

  if (!hasPullList && !hasCheckIn && !hasPutAway && incidents.length === 0) return null
  return (
    <TitledSection title="Warehouse">
      <RowGroup>
        {hasPullList && (
          <ListRow
            icon={ClipboardList}
            title="Pull list"
            subtitle={`${pullRows.filter(isPulled).length} of ${pullRows.length} ticked`}
            onPress={() => openScreen('PullList')}
          >
            {pullDifferences !== '' && (
              <AppText variant="smallStrong" color="caution" numberOfLines={3}>
                {pullDifferences}
              </AppText>
            )}
          </ListRow>
        )}
        {hasCheckIn && (
          <ListRow
            icon={PackageCheck}
            title="Return count"
            subtitle={joinDetails(
              describeOutcomes(lines).join(', '),
              totals.remainingQty > 0 && `${totals.remainingQty} left to count`,
            )}
            onPress={() => openScreen('CheckIn')}
          >
            {hasTally && <Tag title="Not submitted" color="caution" />}
          </ListRow>
        )}
        {hasPutAway && (
          <ListRow
            icon={Warehouse}
            title="Put-away list"
            subtitle="What to shelve, and what to keep out"
            onPress={() => openScreen('PutAway')}
          />
        )}
        {incidents.length > 0 && (
          <ListRow
            icon={Wrench}
            title="Missing and in repair"
            subtitle={formatIncidents(incidents)}
            onPress={() => openScreen('Repairs')}
          />
        )}
      </RowGroup>
    </TitledSection>
  )
}
