// A GroupedList of item rows that gains a name filter when it is long.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { normalizeText } from '../../../rules/search/tokens.js'
import { GUTTER } from '../../constants/sizes.js'
import Banner from '../common/Banner.js'
import SearchField from '../common/SearchField.js'
import GroupedList from './GroupedList.js'

const MIN_SEARCHABLE_ROW_COUNT = 6

/** `header` and `footer` are hidden while a query is active. */
export default function SearchableList({ rows, renderRow, header, footer }) {
  const [query, setQuery] = useState('')
  const queryWords = normalizeText(query).split(' ').filter(Boolean)
  const matchingRows = rows.filter((row) =>
    queryWords.every((word) => normalizeText(row.itemName).includes(word)),
  )
  const isSearching = queryWords.length > 0
  const searchHeader =
    matchingRows.length === 0 ? (
      <Banner message="Nothing on this event has that name. Try another word." />
    ) : null

  return (
    <>
      {rows.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <View style={styles.search}>
          <SearchField label="Find an item" onSearch={setQuery} />
        </View>
      )}
      <GroupedList
        key={query}
        rows={matchingRows}
        renderRow={renderRow}
        header={isSearching ? searchHeader : header}
        footer={isSearching ? null : footer}
      />
    </>
  )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: 8 } })
