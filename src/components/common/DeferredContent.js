// Omits `children` from the initial render. Use it for content that starts below the viewport.
import { useIsInitialRender } from '../../hooks/useIsInitialRender.js'

export default function DeferredContent({ isEnabled = true, children }) {
  return useIsInitialRender() && isEnabled ? null : children
}
