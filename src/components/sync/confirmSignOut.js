// Signs out, after a confirmation when the outbox contains unsent edits.
import { formatCount } from '../../utils/text.js'
import { confirmAction } from '../common/dialogs.js'

const confirmUnsentEdits = (unsentCount) =>
  confirmAction({
    title: `${formatCount(unsentCount, 'edit')} not sent yet`,
    message:
      'Your team can’t see unsent edits. They stay on this device, hidden from anyone else, and go out when you next sign in here.',
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    isDestructive: true,
  })

export async function confirmSignOut(device) {
  const { replica } = device.sessionStore.getState()
  const unsentCount = replica?.outboxStore.getState().entries.length ?? 0
  if (unsentCount === 0 || (await confirmUnsentEdits(unsentCount))) await device.signOut()
}
