// A list with a detail pane beside it on wide windows. See useDetailSelection.
import { StyleSheet, View } from 'react-native'
import { LIST_PANE_WIDTH } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import EmptyView from './EmptyView.js'
import { DetailPaneContext } from './Screen.js'

/** `emptyViewProps` fill the pane while `detail` is falsy. Without them `list` takes the full width. */
export default function SplitView({ list, detail, emptyViewProps }) {
  const palette = usePalette()
  const hasDetailPane = useLayout().isSplitView && Boolean(detail || emptyViewProps)
  const listStyle = hasDetailPane
    ? [styles.listPane, { borderColor: palette.separator }]
    : styles.fill
  return (
    <View style={styles.container}>
      <View style={listStyle}>{list}</View>
      {hasDetailPane && (
        <View style={[styles.fill, styles.detailPane]}>
          <DetailPaneContext value>{detail || <EmptyView {...emptyViewProps} />}</DetailPaneContext>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1 },
  fill: { flex: 1, minWidth: 0 },
  detailPane: { justifyContent: 'center' },
})
