// A virtualized list or photo grid of search results, with pull to refresh and multi-select.
import { useState } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GAP, GUTTER } from '../../../constants/sizes.js'
import { useAvailabilityWindow } from '../../../hooks/useAvailabilityWindow.js'
import { useIsChangeUnpainted } from '../../../hooks/useIsChangeUnpainted.js'
import VirtualList from '../../common/VirtualList.js'
import SyncRefreshControl from '../../sync/SyncRefreshControl.js'
import ItemCell, { getMinCellHeight } from './ItemCell.js'

const MIN_TILE_WIDTH = 190
const MIN_GRID_COLUMN_COUNT = 2
// FlashList computes a layout for every row of `data`, so it first gets only this many new results.
const MAX_MOUNTED_CELL_COUNT = 100

const getResultKey = ({ item }) => item.id

/** `selection` comes from useItemSelection. A new `filterKey` scrolls the list to the top. */
export default function ItemList({
  results,
  filterKey,
  isGrid = false,
  activeItemId,
  selection,
  onOpenItem,
  header,
  emptyState,
}) {
  const { window } = useAvailabilityWindow()
  const { fontScale } = useWindowDimensions()
  const [listSize, setListSize] = useState({ width: 0, height: Infinity })
  const fittingTileCount = Math.floor(listSize.width / (MIN_TILE_WIDTH * fontScale))
  const columnCount = isGrid ? Math.max(MIN_GRID_COLUMN_COUNT, fittingTileCount) : 1
  const visibleCellCount = Math.ceil(listSize.height / getMinCellHeight(isGrid)) * columnCount
  const isFilterNew = useIsChangeUnpainted(filterKey)
  const activeIndex = activeItemId && results?.findIndex(({ item }) => item.id === activeItemId)

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setListSize(layout)
  }

  const renderResult = ({ item: { item, matchedSynonym }, index }) => (
    <ItemCell
      itemId={item.id}
      matchedSynonym={matchedSynonym}
      window={window}
      isGrid={isGrid}
      isActive={item.id === activeItemId}
      isChecked={selection.selectedIds?.has(item.id)}
      isUpdateDeferred={isFilterNew && index >= visibleCellCount}
      onOpen={onOpenItem}
      onToggle={selection.toggleItem}
    />
  )

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <VirtualList
        // New columns invalidate the scroll offset, so the list remounts at the active item.
        key={columnCount}
        initialScrollIndex={activeIndex}
        scrollKey={filterKey}
        data={isFilterNew && results ? results.slice(0, MAX_MOUNTED_CELL_COUNT) : results}
        numColumns={columnCount}
        renderItem={renderResult}
        keyExtractor={getResultKey}
        // On web any scroll event counts as a drag, which would blur the search field while typing.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER - GAP / 2, paddingBottom: GUTTER },
  header: { paddingHorizontal: GAP / 2 },
})
