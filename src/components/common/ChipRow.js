// A horizontally scrolling row of chips that extends into `gutter`, its parent's padding.
import { ScrollView, StyleSheet } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'

export default function ChipRow({ gutter = GUTTER, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8 },
})
