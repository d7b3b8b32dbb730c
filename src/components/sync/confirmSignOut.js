// Signs out, after a confirmation when the device holds unsent edits or unsubmitted tallies.
import { hasUnsavedCounts } from '../../../rules/warehouse/tally.js'
import { getTallyStore } from '../../store/tallyStoreRegistry.js'
import { formatCount } from '../../utils/text.js'
import { confirmAction } from '../common/dialogs.js'
import { formatTallyCount } from './formatUnsentWork.js'

async function countUnsubmittedTallies(device, replica) {
  const tallyStore = getTallyStore(device, replica)
  if (!tallyStore.getState().isLoaded) await tallyStore.loadTallies()
  const { events } = replica.recordsStore.getState()
  const hasChanges = ([eventId, { counts }]) =>
    hasUnsavedCounts(events.get(eventId)?.reservations ?? [], counts)
  return [...tallyStore.getState().tallies].filter(hasChanges).length
}

/** Returns `[{ title, nextStep }]`, one for each kind of work that the server has not received. */
async function listWarnings(device, replica) {
  const editCount = replica.outboxStore.getState().entries.length
  const tallyCount = await countUnsubmittedTallies(device, replica)
  const warnings = []
  if (editCount > 0) {
    warnings.push({
      title: `${formatCount(editCount, 'edit')} not sent yet`,
      nextStep: 'Edits go out when you next sign in here.',
    })
  }
  if (tallyCount > 0) {
    warnings.push({
      title: `${formatTallyCount(tallyCount)} not submitted`,
      nextStep: 'A count waits until you come back and save it.',
    })
  }
  return warnings
}

const confirmWarnings = (warnings) =>
  confirmAction({
    title: warnings.map(({ title }) => title).join(',\n'),
    message: [
      'Your team can’t see this work. It stays on this device, hidden from anyone else.',
      ...warnings.map(({ nextStep }) => nextStep),
    ].join(' '),
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    isDestructive: true,
  })

export async function confirmSignOut(device) {
  const { replica } = device.sessionStore.getState()
  const warnings = replica ? await listWarnings(device, replica) : []
  if (warnings.length === 0 || (await confirmWarnings(warnings))) await device.signOut()
}
