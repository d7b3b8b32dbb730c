// Shows the error of an action or a query, with a Retry button.
import Banner from './Banner.js'

/** `source` is the result of useAsyncAction or useServerQuery. A form overrides `onRetry` to resubmit. */
export default function ErrorBanner({ source, onRetry = source.onRetry }) {
  if (!source.error) return null
  return (
    <Banner
      color="danger"
      message={source.error.message}
      buttonProps={{ title: 'Retry', onPress: onRetry }}
    />
  )
}
