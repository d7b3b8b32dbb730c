// A receipt or quote as a virtualized page. `children` sit above it, or beside it on a wide window.
import { ScrollView, StyleSheet, View } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import { useIsFontEnlarged } from '../../hooks/useIsFontEnlarged.js'
import { useLayout } from '../../hooks/useLayout.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'
import DocumentHeader from './DocumentHeader.js'
import DocumentLine from './DocumentLine.js'
import DocumentTotals from './DocumentTotals.js'
import { formatReceipt } from './formatReceipt.js'

const SIDEBAR_WIDTH = 350

export default function DocumentPreview({ receipt, children }) {
  const { isSplitView } = useLayout()
  const isFontEnlarged = useIsFontEnlarged()
  const hasSidebar = isSplitView && !isFontEnlarged
  const text = formatReceipt(receipt)
  const listHeader = (
    <Stack gap={GUTTER}>
      {!hasSidebar && children}
      <DocumentHeader text={text} status={receipt.status} />
    </Stack>
  )
  return (
    <View style={styles.container}>
      <View style={styles.document}>
        <VirtualList
          tabIndex={0}
          data={receipt.lines}
          renderItem={({ item }) => <DocumentLine line={item} currency={receipt.currency} />}
          ListHeaderComponent={listHeader}
          ListFooterComponent={<DocumentTotals text={text} />}
          contentContainerStyle={styles.content}
        />
      </View>
      {hasSidebar && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sidebar}
          contentContainerStyle={[styles.content, styles.sidebarContent]}
        >
          {children}
        </ScrollView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  document: { flex: 1, minWidth: 0 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 32 },
  sidebar: { width: SIDEBAR_WIDTH, flexGrow: 0 },
  sidebarContent: { gap: GUTTER, paddingLeft: 4 },
})
