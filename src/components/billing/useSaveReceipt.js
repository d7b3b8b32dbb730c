// Saves a receipt draft, after asking what to do about the event's earlier receipts.
import { StackActions, useNavigation } from '@react-navigation/native'
import Files from 'lucide-react-native/icons/files'
import Replace from 'lucide-react-native/icons/replace'
import { useRef } from 'react'
import { hashReceipt } from '../../../rules/receipts/buildReceipt.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useIsOwner } from '../../hooks/useReplica.js'
import { isRetryableError } from '../../services/backendClient.js'
import { billingRequests } from '../../services/requests/billingRequests.js'
import { showToast } from '../../store/toastStore.js'
import { confirmAction, showMenu } from '../common/dialogs.js'
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard.js'
import { formatReceiptNumbers, formatReceiptTitle } from './formatReceipt.js'

/** Returns the request fields that describe the user's choice, or undefined if they cancel. */
async function promptForReplacement(earlierReceipts, isOwner) {
  const keepChoice = { earlierReceiptCount: earlierReceipts.length, replacesEarlier: false }
  if (earlierReceipts.length === 0) return keepChoice
  const numbers = formatReceiptNumbers(earlierReceipts)
  const title = 'Save another receipt?'
  if (!isOwner) {
    const message = `This event already has ${numbers}. Only the Owner can mark a receipt replaced.`
    const isConfirmed = await confirmAction({ title, message, confirmTitle: 'Save another' })
    return isConfirmed ? keepChoice : undefined
  }
  return showMenu(title, [
    {
      icon: Replace,
      title: `Replace ${numbers}`,
      subtitle: 'Only the new receipt counts in your totals.',
      onPress: () => ({ ...keepChoice, replacesEarlier: true }),
    },
    {
      icon: Files,
      title: `Keep ${numbers} as well`,
      subtitle: 'The client is billed for each of them.',
      onPress: () => keepChoice,
    },
  ])
}

const buildRequestBody = ({ content, receipt, adjustments }) => ({
  ...adjustments,
  kind: content.kind,
  lines: content.kind === 'damage' ? content.lines : undefined,
  utcOffsets: receipt.heading.utcOffsets,
  previewHash: hashReceipt(content),
})

export function useSaveReceipt({ draft, isDirty, earlierReceipts, refreshEvent }) {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const action = useAsyncAction()
  const disableGuard = useUnsavedChangesGuard(isDirty)
  const choiceRef = useRef(undefined)

  async function submitReceipt(sendRequest) {
    const body = { ...buildRequestBody(draft), ...choiceRef.current }
    try {
      const receipt = await sendRequest(billingRequests.saveReceipt(draft.content.eventId, body))
      disableGuard()
      showToast(`${formatReceiptTitle(receipt)} saved`)
      navigation.dispatch(StackActions.replace('Receipt', { receiptId: receipt.id }))
    } catch (error) {
      if (!isRetryableError(error)) await refreshEvent()
      throw error
    }
  }

  async function saveReceipt() {
    // After a lost response, the "earlier" receipt may be this one, so the request must not change.
    const isRetry = Boolean(action.error) && isRetryableError(action.error)
    if (!isRetry) choiceRef.current = await promptForReplacement(earlierReceipts, isOwner)
    if (choiceRef.current) await action.runAction(submitReceipt)
  }

  return { action, saveReceipt }
}
