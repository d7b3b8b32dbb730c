// Lists the shortages of a rejected request with their fixes. Each selection resends the request
// with all fixes so far; the server saves nothing until no shortage remains.
import { useState } from 'react'
import { findQuantityFixes } from '../../../rules/events/fixOptions.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { formatCount } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import Banner from '../common/Banner.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import AlternativeDates from './AlternativeDates.js'
import ReuseStockBanner from './ReuseStockBanner.js'
import ShortageCard from './ShortageCard.js'

export default function ConflictSheet({
  request,
  savedEvent,
  proposedEvent,
  initialShortages,
  canChangeDates,
  onClose,
}) {
  const action = useAsyncAction()
  const [shortages, setShortages] = useState(initialShortages)
  const [selectedFixes, setSelectedFixes] = useState([])

  const resendRequest = (bodyChanges) =>
    action.runAction(async (sendRequest) => {
      try {
        onClose(await sendRequest({ ...request, body: { ...request.body, ...bodyChanges } }))
      } catch (error) {
        // A shortage on an alternative date does not describe `proposedEvent`, so it is only reported.
        if (error.code !== 'short' || !bodyChanges.fixes) throw error
        setShortages(error.details.shortages)
        setSelectedFixes(bodyChanges.fixes)
      }
    })

  const addFixes = (fixes) => resendRequest({ fixes: [...selectedFixes, ...fixes] })

  const quantityFixes = shortages.map((shortage) => {
    const { reduceFix, revertFix } = findQuantityFixes(proposedEvent, savedEvent, shortage)
    return reduceFix ?? revertFix
  })
  const canReduceAll = shortages.length > 1 && quantityFixes.every(Boolean)

  const footer = (
    <>
      <ErrorBanner source={action} />
      <Stack row>
        <ActionButton fill={!canReduceAll} variant="outlined" title="Cancel" onPress={onClose} />
        {canReduceAll && (
          <ActionButton
            fill
            title="Book only what’s free"
            isPending={action.isPending}
            onPress={() => addFixes(quantityFixes)}
          />
        )}
      </Stack>
    </>
  )

  return (
    <Sheet
      title={`${formatCount(shortages.length, 'item')} short`}
      subtitle={`Nothing has been saved to ${proposedEvent.name}.`}
      footer={footer}
    >
      {selectedFixes.length > 0 && (
        <Banner
          color="positive"
          message={`${formatCount(selectedFixes.length, 'fix')} chosen. Fix the rest, and they save together.`}
          buttonProps={{
            title: 'Undo',
            onPress: () => resendRequest({ fixes: selectedFixes.slice(0, -1) }),
          }}
        />
      )}
      {canChangeDates && (
        <AlternativeDates event={proposedEvent} savedEvent={savedEvent} onSelect={resendRequest} />
      )}
      {shortages.some((shortage) => shortage.fitsWithReuse) && (
        <ReuseStockBanner shortages={shortages} onEnabled={() => addFixes([])} />
      )}
      {shortages.map((shortage) => (
        <ShortageCard
          key={shortage.itemId}
          event={proposedEvent}
          savedEvent={savedEvent}
          shortage={shortage}
          selectedFixes={selectedFixes}
          onSelectFix={(fix) => addFixes([fix])}
        />
      ))}
    </Sheet>
  )
}
