// The `contentWidth` of a Screen with a cover photo. A wider column would crop the photo's top and bottom.
import { use } from 'react'
import { useLayout } from '../../hooks/useLayout.js'
import { DetailPaneContext } from './Screen.js'

export function useCoverContentWidth() {
  const isDetailPane = use(DetailPaneContext)
  return useLayout().isSplitView && !isDetailPane ? 'form' : 'page'
}
