// A sheet with one large stepper. It stays open, with Retry, until `onSubmit` succeeds.
import { useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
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
  range,
  formatSubmitTitle,
  isDestructive,
  onSubmit,
  onClose,
}) {
  const [qty, setQty] = useState(initialQty)
  const action = useAsyncAction()
  const submitQty = () =>
    action.runAction(async (sendRequest) => {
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
      <CounterRow title="How many" itemName={itemName} value={qty} onChange={setQty} {...range} />
    </Sheet>
  )
}
