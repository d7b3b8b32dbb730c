// For screens that do not show the result of an earlier write whose response was lost.
import { confirmAction } from '../common/dialogs.js'

const confirmRepeat = () =>
  confirmAction({
    title: 'This is already saved',
    message: 'Your earlier try went through after all. Saving again adds it a second time.',
    confirmTitle: 'Save again',
    cancelTitle: 'Keep one',
    isDestructive: true,
  })

/** Returns `sendRequest`, changed to ask before it applies such a write a second time. */
export const confirmRepeats = (sendRequest) => (request) =>
  sendRequest({ ...request, confirmRepeat })
