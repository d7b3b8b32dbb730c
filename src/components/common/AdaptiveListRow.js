// A ListRow whose `trailing` element moves below the text when large text leaves it no room beside it.
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout.js'
import ListRow from './ListRow.js'

/** `isTrailingNarrow` keeps `trailing` beside the text at any font scale. */
export default function AdaptiveListRow({ trailing, isTrailingNarrow, children, ...rowProps }) {
  const { hasLargeText } = useLayout()
  const isStacked = hasLargeText && !isTrailingNarrow
  return (
    <ListRow trailing={!isStacked && trailing} {...rowProps}>
      {children}
      {isStacked && <View style={styles.trailing}>{trailing}</View>}
    </ListRow>
  )
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-start' } })
