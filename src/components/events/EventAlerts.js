// Live banners for an event's short lines and for its dependence on overdue returns.
import { shortLinesOf, standingOf } from '../../../rules/standing.js'
import { useStock } from '../../hooks/useStock.js'
import { openSheet } from '../../store/sheetStore.js'
import { formatShortLines } from '../../utils/eventText.js'
import ShortLinesSheet from '../booking/ShortLinesSheet.js'
import Banner from '../common/Banner.js'

export default function EventAlerts({ event }) {
  const stock = useStock()
  const shortLines = shortLinesOf(stock, event)
  const overdueEvents = event.reservations.flatMap(
    (line) => standingOf(stock, event, line).lateEvents,
  )
  const overdueEventNames = [...new Set(overdueEvents.map(({ name }) => name))]
  return (
    <>
      {shortLines.length > 0 && (
        <Banner
          color="danger"
          title="There isn’t enough stock for this event"
          message={formatShortLines(shortLines)}
          buttonProps={{
            title: 'Fix',
            onPress: () => openSheet(ShortLinesSheet, { eventId: event.id }),
          }}
        />
      )}
      {overdueEventNames.length > 0 && (
        <Banner
          color="caution"
          title="This depends on a late return"
          message={`Some of its decor is still out with ${overdueEventNames.join(', ')}.`}
        />
      )}
    </>
  )
}
