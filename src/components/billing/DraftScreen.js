// The layout of an unsaved receipt or quote: the preview, its total, Print, Share PDF and Save.
import { StyleSheet } from 'react-native'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js'
import { formatTotal } from '../../utils/totalText.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import { ADJUSTMENT_FIELDS } from './adjustmentFields.js'
import DocumentActions from './DocumentActions.js'
import DocumentPreview from './DocumentPreview.js'

function DraftTotal({ receipt, errors }) {
  const total = formatTotal(receipt)
  const invalidField = ADJUSTMENT_FIELDS.find(({ name }) => errors[name])
  return (
    <Stack row accessible aria-live="polite" style={styles.total}>
      <AppText variant="label" color="subtle">
        {total.label}
      </AppText>
      {invalidField ? (
        <AppText variant="smallStrong" color="danger">
          Check the {invalidField.label.toLowerCase()}
        </AppText>
      ) : (
        <AppText variant="headline">{total.value}</AppText>
      )}
    </Stack>
  )
}

/** `action` is the save's useAsyncAction. Without `onSave` there is no Save button. */
export default function DraftScreen({
  title,
  draft,
  receipt = draft.receipt,
  action,
  onSave,
  children,
}) {
  const disabled = !draft.isValid || receipt.lines.length === 0
  // While the keyboard is visible, Save moves to the header and the footer shows only the total.
  const isKeyboardVisible = useIsKeyboardVisible()
  const saveButton = onSave && (
    <ActionButton
      title="Save"
      small={isKeyboardVisible}
      isPending={action.isPending}
      disabled={disabled}
      onPress={onSave}
    />
  )
  const footer = (
    <>
      {!disabled && onSave && <ErrorBanner source={action} onRetry={onSave} />}
      <DraftTotal receipt={receipt} errors={draft.errors} />
      {!isKeyboardVisible && (
        <DocumentActions receipt={receipt} disabled={disabled}>
          {saveButton}
        </DocumentActions>
      )}
    </>
  )
  return (
    <Screen
      title={title}
      subtitle={receipt.heading.eventName}
      headerActions={isKeyboardVisible && saveButton}
      scrollable={false}
      footer={footer}
    >
      <DocumentPreview receipt={receipt}>{children}</DocumentPreview>
    </Screen>
  )
}

const styles = StyleSheet.create({ total: { minHeight: 26, justifyContent: 'space-between' } })
