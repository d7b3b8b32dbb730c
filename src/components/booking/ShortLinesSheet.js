// Lists the fixes for a saved event's short lines. Each fix is saved as soon as it is selected.
import { useMemo } from 'react'
import { buildSavedConflict } from '../../../rules/events/conflicts.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useRecord } from '../../hooks/useReplica.js'
import { useStock } from '../../hooks/useStock.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { showToast } from '../../store/toastStore.js'
import { formatCount } from '../../utils/text.js'
import Banner from '../common/Banner.js'
import BookingSheet from './BookingSheet.js'
import OwnReturnOption from './OwnReturnOption.js'
import ShortageCard from './ShortageCard.js'

export default function ShortLinesSheet({ eventId, onClose }) {
  const event = useRecord('events', eventId)
  const stock = useStock()
  const action = useAsyncAction()
  const conflict = useMemo(() => buildSavedConflict(stock, event), [stock, event])
  const { shortages } = conflict

  const submitRequest = (request) =>
    action.runAction(async (sendRequest) => {
      const { reservations } = await sendRequest(request)
      if (reservations.some((line) => line.shortBy > 0)) return
      showToast(`${event.name} is no longer short.`)
      onClose()
    })

  return (
    <BookingSheet
      action={action}
      title={`${formatCount(shortages.length, 'item')} short`}
      subtitle={action.isPending ? 'Saving…' : event.name}
    >
      {shortages.length === 0 && <Banner color="positive" message="Nothing is short any more." />}
      <OwnReturnOption
        conflict={conflict}
        onSelect={(returnDueAt) =>
          submitRequest(eventRequests.patchEvent(eventId, { returnDueAt }))
        }
      />
      {shortages.map((shortage) => (
        <ShortageCard
          key={shortage.itemId}
          conflict={conflict}
          shortage={shortage}
          disabled={action.isPending}
          onSelectFixes={(fixes) => submitRequest(eventRequests.applyFixes(eventId, fixes))}
        />
      ))}
    </BookingSheet>
  )
}
