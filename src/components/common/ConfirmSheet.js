// A confirmation dialog, opened by `confirmAction`.
import ActionButton from './ActionButton.js'
import AppText from './AppText.js'
import Sheet from './Sheet.js'
import Stack from './Stack.js'

export default function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  onClose,
}) {
  const footer = (
    <Stack row>
      <ActionButton fill variant="outlined" title={cancelTitle} onPress={() => onClose(false)} />
      <ActionButton
        fill
        variant={isDestructive ? 'destructive' : 'filled'}
        title={confirmTitle}
        onPress={() => onClose(true)}
      />
    </Stack>
  )
  return (
    <Sheet title={title} footer={footer}>
      <AppText color="muted">{message}</AppText>
    </Sheet>
  )
}
