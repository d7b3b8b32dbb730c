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
import OwnReturnOption from './OwnReturnOption.js'
import ReuseStockBanner from './ReuseStockBanner.js'
import ShortageCard from './ShortageCard.js'

function describeProgress({ isPending, error }, event) {
  if (isPending) return 'Saving…'
  // After a lost response, the request may have been saved.
  return error ? event.name : `Nothing has been saved to ${event.name}.`
}

/** `loadConflict(shortages, fixes)` resolves with a conflict like `initialConflict`. */
export default function ConflictSheet({
  request,
  initialConflict,
  loadConflict,
  canChangeDates,
  onClose,
}) {
  const action = useAsyncAction()
  const [conflict, setConflict] = useState(initialConflict)
  // One array of fixes per tap, so that Undo reverts a whole selection.
  const [selections, setSelections] = useState([])
  const { event, shortages } = conflict

  const extendRequest = (bodyChanges) => ({ ...request, body: { ...request.body, ...bodyChanges } })

  async function sendSelections(sendRequest, nextSelections) {
    const fixes = nextSelections.flat()
    try {
      onClose(await sendRequest(extendRequest({ fixes })))
    } catch (error) {
      if (error.code !== 'short') throw error
      setConflict(await loadConflict(error.details.shortages, fixes))
      setSelections(nextSelections)
    }
  }

  const submitSelections = (nextSelections) =>
    action.runAction((sendRequest) => sendSelections(sendRequest, nextSelections))

  const selectFixes = (fixes) => submitSelections([...selections, fixes])

  // A shortage at other times does not describe `event`, so it is only shown as an error.
  const submitTimes = (bodyChanges) =>
    action.runAction(async (sendRequest) => onClose(await sendRequest(extendRequest(bodyChanges))))

  function selectReturnTime(returnDueAt) {
    // A new event has no id for a fix to name.
    if (!conflict.savedEvent) return submitTimes({ returnDueAt, fixes: selections.flat() })
    return selectFixes([{ type: 'returnEarly', eventId: event.id, returnDueAt }])
  }

  const quantityFixes = shortages.map((shortage) => {
    const { reduceFix, revertFix } = findQuantityFixes({ ...conflict, shortage })
    return reduceFix ?? revertFix
  })
  const canReduceAll = shortages.length > 1 && quantityFixes.every(Boolean)

  const footer = (
    <>
      <ErrorBanner source={action} />
      <Stack row>
        <ActionButton
          fill={!canReduceAll}
          variant="outlined"
          title="Cancel"
          disabled={action.isPending}
          onPress={onClose}
        />
        {canReduceAll && (
          <ActionButton
            fill
            title="Book only what’s free"
            disabled={action.isPending}
            onPress={() => selectFixes(quantityFixes)}
          />
        )}
      </Stack>
    </>
  )

  return (
    <Sheet
      title={`${formatCount(shortages.length, 'item')} short`}
      subtitle={describeProgress(action, event)}
      footer={footer}
    >
      {selections.length > 0 && (
        <Banner
          color="positive"
          message={`${formatCount(selections.length, 'fix')} chosen. Fix the rest, and they save together.`}
          buttonProps={{ title: 'Undo', onPress: () => submitSelections(selections.slice(0, -1)) }}
        />
      )}
      <OwnReturnOption conflict={conflict} onSelect={selectReturnTime} />
      {canChangeDates && <AlternativeDates conflict={initialConflict} onSelect={submitTimes} />}
      {shortages.some((shortage) => shortage.fitsWithReuse) && (
        <ReuseStockBanner shortages={shortages} onEnabled={() => submitSelections(selections)} />
      )}
      {shortages.map((shortage) => (
        <ShortageCard
          key={shortage.itemId}
          conflict={conflict}
          shortage={shortage}
          disabled={action.isPending}
          onSelectFixes={selectFixes}
        />
      ))}
    </Sheet>
  )
}
