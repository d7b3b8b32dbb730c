// An event whose lines are loaded: its summary, alerts, lines and actions.
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import { isLive } from '../../../rules/holds.js'
import { GUTTER } from '../../constants/sizes.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { formatEventTotal } from '../../utils/totalText.js'
import EventBillingSection from '../billing/EventBillingSection.js'
import ActionBar from '../common/ActionBar.js'
import ActionButton from '../common/ActionButton.js'
import { showMenu } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import IconButton from '../common/IconButton.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import TitledSection from '../common/TitledSection.js'
import EventWarehouseSection from '../warehouse/EventWarehouseSection.js'
import EventAlerts from './EventAlerts.js'
import EventLineList from './EventLineList.js'
import EventSummary from './EventSummary.js'
import { useEventActions } from './useEventActions.js'

export default function EventContent({ event }) {
  const total = formatEventTotal(event, useWorkspace())
  const { action, primaryAction, lineActions, menuActions, openEditor, removeBackdrop } =
    useEventActions(event)

  const headerActions = (
    <>
      <IconButton icon={Pencil} label="Edit event" onPress={openEditor} />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => showMenu(event.name, menuActions)}
      />
    </>
  )

  const footer = (
    <>
      <ErrorBanner source={action} />
      <ActionBar label={total.label} amount={total.value}>
        <ActionButton
          fill
          isPending={action.isPending}
          title={primaryAction.title}
          onPress={primaryAction.onPress}
        />
      </ActionBar>
    </>
  )

  const listHeader = (
    <Stack gap={GUTTER}>
      <EventSummary event={event}>
        <EventAlerts event={event} />
      </EventSummary>
      <TitledSection title="Decor" count={event.reservations.length}>
        {isLive(event) && (
          <Stack row>
            {lineActions.map((lineAction) => (
              <ActionButton key={lineAction.title} fill small variant="outlined" {...lineAction} />
            ))}
          </Stack>
        )}
      </TitledSection>
    </Stack>
  )

  const listFooter = (
    <Stack gap={GUTTER}>
      <EventWarehouseSection event={event} />
      <EventBillingSection event={event} />
    </Stack>
  )

  return (
    <Screen title="Event" scrollable={false} headerActions={headerActions} footer={footer}>
      <EventLineList
        event={event}
        header={listHeader}
        footer={listFooter}
        onRemoveBackdrop={removeBackdrop}
      />
    </Screen>
  )
}
