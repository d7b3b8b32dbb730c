// Discards an event's unsubmitted counts after confirmation.
import { useTallyStore } from '../../hooks/useTally.js'
import { confirmAction } from '../common/dialogs.js'
import LargeButton from './LargeButton.js'

export default function DiscardTallyButton({ eventId }) {
  const { updateCounts } = useTallyStore()

  async function discardTally() {
    const isConfirmed = await confirmAction({
      title: 'Discard your count?',
      message: 'It hasn’t been submitted. Counts that are already saved stay as they are.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep it',
      isDestructive: true,
    })
    if (isConfirmed) await updateCounts(eventId, () => ({}))
  }

  return <LargeButton variant="destructive" title="Discard my count" onPress={discardTally} />
}
