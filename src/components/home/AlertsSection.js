// Home's list of short events, started events that were never marked out, and missing units.
import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import PackageSearch from 'lucide-react-native/icons/package-search'
import Truck from 'lucide-react-native/icons/truck'
import { useState } from 'react'
import { ALERT_PAGE_SIZE } from '../../hooks/useDashboardLimits.js'
import { useIsOwner } from '../../hooks/useReplica.js'
import { formatDateTime, formatDay } from '../../utils/dates.js'
import { formatShortLines } from '../../utils/eventText.js'
import { formatCount, joinDetails } from '../../utils/text.js'
import Icon from '../common/Icon.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import TitledSection from '../common/TitledSection.js'
import ShowMoreButton from './ShowMoreButton.js'

const createShortAlert = ({ event, lines }) => ({
  key: `short/${event.id}`,
  icon: CircleAlert,
  color: 'danger',
  title: `${event.name} is short`,
  subtitle: joinDetails(formatDay(event.startAt), formatShortLines(lines)),
  screen: 'Event',
  params: { eventId: event.id },
})

const createNotMarkedOutAlert = (event) => ({
  key: `notMarkedOut/${event.id}`,
  icon: Truck,
  color: 'caution',
  title: `${event.name} isn’t marked out`,
  subtitle: `It started ${formatDateTime(event.startAt)}`,
  screen: 'Event',
  params: { eventId: event.id },
})

const createMissingAlert = (missingCount, isOwner) => ({
  key: 'missing',
  icon: PackageSearch,
  color: 'caution',
  title: `${formatCount(missingCount, 'unit')} missing`,
  subtitle: isOwner
    ? 'Mark them found, or write them off'
    : 'Waiting to be found, or written off by the Owner',
  screen: 'Repairs',
})

/** At most `rowLimit` alerts are rendered. See useDashboardLimits. */
export default function AlertsSection({ dashboard, rowLimit }) {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const [visibleCount, setVisibleCount] = useState(ALERT_PAGE_SIZE)
  const { shortEvents, notMarkedOutEvents, missingCount } = dashboard
  const alerts = [
    ...shortEvents.map(createShortAlert),
    ...(missingCount > 0 ? [createMissingAlert(missingCount, isOwner)] : []),
    ...notMarkedOutEvents.map(createNotMarkedOutAlert).reverse(),
  ]
  if (rowLimit === 0 || alerts.length === 0) return null

  return (
    <TitledSection title="Needs attention" count={alerts.length} badgeColor="caution">
      <RowGroup>
        {alerts
          .slice(0, Math.min(visibleCount, rowLimit))
          .map(({ key, icon, color, title, subtitle, screen, params }) => (
            <ListRow
              key={key}
              leading={<Icon source={icon} color={color} />}
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate(screen, params)}
            />
          ))}
      </RowGroup>
      <ShowMoreButton
        totalCount={alerts.length}
        visibleCount={visibleCount}
        onChangeVisibleCount={setVisibleCount}
      />
    </TitledSection>
  )
}
