// Confirms and undoes a committed import.
import { importRequests } from '../../services/requests/importRequests.js'
import { showToast } from '../../store/toastStore.js'
import { formatCount } from '../../utils/text.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'
import { confirmRequest } from '../common/confirmRequest.js'

function describeUndo({ counts }) {
  const effects = [
    counts.new > 0 && `removes the ${formatCount(counts.new, 'item')} it added`,
    counts.updated > 0 && `restores the ${formatCount(counts.updated, 'item')} it updated`,
  ]
  return `This ${effects.filter(Boolean).join(' and ')}.`
}

/** Returns true when the import was undone. */
export async function confirmUndoImport(replica, summary) {
  const result = await confirmRequest({
    title: 'Undo this import?',
    message: describeUndo(summary),
    submitTitle: 'Undo import',
    isDestructive: true,
    async onSubmit(values, sendRequest) {
      const response = await sendRequest(importRequests.undoImport(summary.id))
      await replica.syncChanges()
      return response
    },
  })
  if (!result) return false
  showToast('The import was undone.')
  showAffectedEvents(replica, result.loweredItemIds)
  return true
}
