// FlashList with the app's defaults. Use it for any list that can be long.
import { FlashList } from '@shopify/flash-list'
import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

// When enabled, a row inserted at index 0 is rendered above the viewport.
const SCROLL_ANCHORING = { disabled: true }

// Each batch of the first render costs a commit and a layout. The default batch is 2 rows.
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 }

// FlashList throws on a layout event for an index that has since been removed from `data`.
function ListCell({ ref, onLayout, style, children }) {
  const isMountedRef = useRef(false)
  useLayoutEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  function handleLayout(event) {
    if (isMountedRef.current) onLayout(event)
  }

  return (
    <View ref={ref} onLayout={handleLayout} style={style}>
      {children}
    </View>
  )
}

export default function VirtualList(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      CellRendererComponent={ListCell}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  )
}
