// A sheet with one large stepper. It stays open, with Retry, until `onSubmit` succeeds.
import { useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { isRetryableError } from '../../services/backendClient.js'
import AppText from '../common/AppText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Sheet from '../common/Sheet.js'
import CounterRow from './CounterRow.js'
import LargeButton from './LargeButton.js'

/** Calls `onSubmit(qty, sendRequest)` and closes with true. `range` is `{ min?, max? }`. */
export default function QuantitySheet({
  title,
  itemName,
  message,
  initialQty,
  range = {},
  formatSubmitTitle,
  isDestructive,
  onSubmit,
  onClose,
}) {
  const [enteredQty, setEnteredQty] = useState(initialQty)
  const action = useAsyncAction()
  // An unanswered request may itself have lowered `range.max`, and its retry must be identical.
  const isOutcomeUnknown = action.isPending || (action.error && isRetryableError(action.error))
  const qty = isOutcomeUnknown ? enteredQty : Math.min(enteredQty, range.max ?? Infinity)

  if (qty < range.min) {
    return (
      <Sheet
        title={title}
        subtitle={itemName}
        footer={<LargeButton title="Done" onPress={() => onClose(false)} />}
      >
        <AppText color="muted">These have already been dealt with, so none are left.</AppText>
      </Sheet>
    )
  }

  const submitQty = () =>
    action.runAction(async (sendRequest) => {
      setEnteredQty(qty)
      await onSubmit(qty, sendRequest)
      onClose(true)
    })

  const footer = (
    <>
      <ErrorBanner source={action} onRetry={submitQty} />
      <LargeButton
        variant={isDestructive ? 'destructive' : 'filled'}
        title={formatSubmitTitle(qty)}
        isPending={action.isPending}
        onPress={submitQty}
      />
    </>
  )

  return (
    <Sheet title={title} subtitle={itemName} footer={footer}>
      <AppText color="muted">{message}</AppText>
      <CounterRow
        title="How many"
        itemName={itemName}
        value={qty}
        onChange={setEnteredQty}
        {...range}
      />
    </Sheet>
  )
}
