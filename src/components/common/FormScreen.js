// An editor screen: the fields, a Save button, and an error banner with Retry.
import { StyleSheet } from 'react-native'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js'
import ActionButton from './ActionButton.js'
import ErrorBanner from './ErrorBanner.js'
import Screen from './Screen.js'
import Stack from './Stack.js'

/** `action` comes from useSchemaForm. `secondaryButtonProps` adds an ActionButton next to Save. */
export default function FormScreen({ action, onSubmit, secondaryButtonProps, ...screenProps }) {
  // While the keyboard is visible, Save moves to the header so that the fields keep the space.
  const isSaveInHeader = useIsKeyboardVisible() && !action.error
  const submitProps = { title: 'Save', isPending: action.isPending, onPress: onSubmit }
  const footer = (
    <>
      <ErrorBanner source={action} onRetry={onSubmit} />
      <Stack row>
        {secondaryButtonProps && (
          <ActionButton
            variant="outlined"
            style={styles.secondaryButton}
            {...secondaryButtonProps}
          />
        )}
        <ActionButton fill {...submitProps} />
      </Stack>
    </>
  )
  return (
    <Screen
      contentWidth="form"
      padding={FORM_PADDING}
      headerActions={isSaveInHeader && <ActionButton small {...submitProps} />}
      footer={!isSaveInHeader && footer}
      {...screenProps}
    />
  )
}

const styles = StyleSheet.create({ secondaryButton: { maxWidth: '62%' } })
