// A ListRow whose `trailing` element moves below the text when large text leaves it no room beside it.
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout.js'
import ListRow from './ListRow.js'

export default function AdaptiveListRow({ trailing, children, ...rowProps }) {
  const { hasLargeText } = useLayout()
  return (
    <ListRow trailing={!hasLargeText && trailing} {...rowProps}>
      {children}
      {hasLargeText && <View style={styles.trailing}>{trailing}</View>}
    </ListRow>
  )
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-start' } })
