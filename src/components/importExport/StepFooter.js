// The footer of an import step: its error, Previous and the main action.
import ActionButton from '../common/ActionButton.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'

/** `submitProps` are ActionButton props. */
export default function StepFooter({ action, onPrevious, ...submitProps }) {
  return (
    <>
      <ErrorBanner source={action} />
      <Stack row>
        <ActionButton variant="outlined" title="Previous" onPress={onPrevious} />
        <ActionButton fill isPending={action.isPending} {...submitProps} />
      </Stack>
    </>
  )
}
