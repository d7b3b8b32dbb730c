// Lists the fixes for a saved event's short lines. Each fix is saved as soon as it is selected.
import { useMemo } from 'react'
import { shortagesOf } from '../../../rules/promises.js'
import { shortLinesOf } from '../../../rules/standing.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useRecord } from '../../hooks/useReplica.js'
import { useStock } from '../../hooks/useStock.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { showToast } from '../../store/toastStore.js'
import { formatCount } from '../../utils/text.js'
import Banner from '../common/Banner.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Sheet from '../common/Sheet.js'
import ShortageCard from './ShortageCard.js'

export default function ShortLinesSheet({ eventId, onClose }) {
  const event = useRecord('events', eventId)
  const stock = useStock()
  const action = useAsyncAction()
  const shortages = useMemo(() => {
    const shortLines = shortLinesOf(stock, event).map(({ line }) => line)
    return shortagesOf({ ...stock, reuseStock: true }, event, shortLines)
  }, [stock, event])

  const applyFix = (fix) =>
    action.runAction(async (sendRequest) => {
      const { reservations } = await sendRequest(eventRequests.applyFixes(eventId, [fix]))
      if (reservations.some((line) => line.shortBy > 0)) return
      showToast(`${event.name} is no longer short.`)
      onClose()
    })

  return (
    <Sheet
      title={`${formatCount(shortages.length, 'item')} short`}
      subtitle={event.name}
      footer={action.error && <ErrorBanner source={action} />}
    >
      {shortages.length === 0 && <Banner color="positive" message="Nothing is short any more." />}
      {shortages.map((shortage) => (
        <ShortageCard
          key={shortage.itemId}
          event={event}
          savedEvent={event}
          shortage={shortage}
          onSelectFix={applyFix}
        />
      ))}
    </Sheet>
  )
}
