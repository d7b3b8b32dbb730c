// Lets a screen omit the content below the viewport from its first paint.
import { startTransition, useEffect, useState } from 'react'

/** Returns true until the caller is shown. React then re-renders it with false, at low priority. */
export function useIsInitialRender() {
  const [isInitialRender, setIsInitialRender] = useState(true)
  // Not useDeferredValue, which would already be false when a prerendered tab is shown.
  useEffect(() => startTransition(() => setIsInitialRender(false)), [])
  return isInitialRender
}
