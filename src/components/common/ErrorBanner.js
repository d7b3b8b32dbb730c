// Shows the error of an action or a query, with a Retry button when a retry can succeed.
import Banner from './Banner.js'

// The record's current state rules the request out, so a retry would be refused too.
const FINAL_ERROR_CODES = ['wrong_count', 'wrong_status', 'in_use']

/** `source` is the result of useAsyncAction or useServerQuery. A form overrides `onRetry` to resubmit. */
export default function ErrorBanner({ source, onRetry = source.onRetry }) {
  if (!source.error) return null
  const canRetry = !FINAL_ERROR_CODES.includes(source.error.code)
  return (
    <Banner
      color="danger"
      message={source.error.message}
      buttonProps={canRetry && { title: 'Retry', onPress: onRetry }}
    />
  )
}
