// A virtualized list of cards, with a heading above each run of rows that share a group title.
import { StyleSheet, View } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import GroupHeading from '../common/GroupHeading.js'
import VirtualList from '../common/VirtualList.js'
import SyncRefreshControl from '../sync/SyncRefreshControl.js'

const getItemId = (row) => row.itemId

function getAisleTitle({ aisleName }) {
  if (!aisleName) return 'No location'
  return /aisle/i.test(aisleName) ? aisleName : `Aisle ${aisleName}`
}

/** By default `rows` come from useWalkingOrder and are grouped by aisle. */
export default function GroupedList({
  rows,
  renderRow,
  getKey = getItemId,
  getGroupTitle = getAisleTitle,
  header,
  footer,
}) {
  function renderItem({ item: row, index }) {
    const title = getGroupTitle(row)
    const previousRow = rows[index - 1]
    return (
      <View style={styles.row}>
        {(!previousRow || getGroupTitle(previousRow) !== title) && (
          <GroupHeading style={styles.title}>{title}</GroupHeading>
        )}
        {renderRow(row)}
      </View>
    )
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  row: { paddingBottom: 8 },
  title: { paddingHorizontal: 4, paddingTop: 12, paddingBottom: 8 },
})
