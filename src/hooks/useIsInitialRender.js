// Lets a screen omit the content below the viewport from its first paint.
import { useDeferredValue } from 'react'

/** Returns true on mount. React then re-renders the caller with false, at low priority. */
export const useIsInitialRender = () => useDeferredValue(false, true)
