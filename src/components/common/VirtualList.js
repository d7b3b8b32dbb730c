// FlashList with the app's defaults. Use it for any list that can be long.
import { FlashList } from '@shopify/flash-list'
import { useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'
import { useIsInitialRender } from '../../hooks/useIsInitialRender.js'
import PlaceholderCards from './PlaceholderCards.js'

// When enabled, a row inserted at index 0 is rendered above the viewport.
const SCROLL_ANCHORING = { disabled: true }

// Each batch of the first render costs a commit and a layout. The default batch is 2 rows.
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 }

// FlashList computes a layout for every row of `data`, so the initial render gets only this many.
const MAX_VISIBLE_ROW_COUNT = 30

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

function PendingRows() {
  return (
    <View style={styles.pendingRows}>
      <PlaceholderCards />
    </View>
  )
}

/**
 * A null `data` renders PlaceholderCards. A new `scrollKey` scrolls to the top; unlike a new `key`,
 * it recycles the mounted rows.
 */
export default function VirtualList({
  data,
  scrollKey,
  initialScrollIndex,
  numColumns = 1,
  ListEmptyComponent,
  ListFooterComponent,
  ...props
}) {
  // FlashList would also scroll to an `initialScrollIndex` that is first set after the mount.
  const [mountScrollIndex] = useState(initialScrollIndex > 0 ? initialScrollIndex : undefined)
  const initialCellCount = MAX_VISIBLE_ROW_COUNT * numColumns
  const isTruncated = useIsInitialRender() && !mountScrollIndex && data?.length > initialCellCount
  const listRef = useRef(null)
  useLayoutEffect(() => {
    if (scrollKey !== undefined) listRef.current.scrollToTop({ animated: false })
  }, [scrollKey])

  return (
    <FlashList
      ref={listRef}
      data={isTruncated ? data.slice(0, initialCellCount) : data}
      initialScrollIndex={mountScrollIndex}
      numColumns={numColumns}
      ListEmptyComponent={data === null ? PendingRows : ListEmptyComponent}
      ListFooterComponent={isTruncated ? null : ListFooterComponent}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      CellRendererComponent={ListCell}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pendingRows: { padding: GAP } })
