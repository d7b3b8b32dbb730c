// Shown until a server query has data: placeholder cards, or the error with Retry.
import ErrorBanner from './ErrorBanner.js'
import PlaceholderCards from './PlaceholderCards.js'

/** `query` is the result of useServerQuery. */
export default function QueryPlaceholder({ query }) {
  return query.error ? <ErrorBanner source={query} /> : <PlaceholderCards />
}
