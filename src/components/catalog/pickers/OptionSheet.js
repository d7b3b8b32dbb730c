// A sheet that closes with the selected option. See utils/options.js for an option's shape.
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { FORM_PADDING } from '../../../constants/sizes.js'
import AppText from '../../common/AppText.js'
import RowGroup from '../../common/RowGroup.js'
import SearchField from '../../common/SearchField.js'
import Sheet from '../../common/Sheet.js'
import VirtualList from '../../common/VirtualList.js'
import OptionRow from './OptionRow.js'

/** Without `searchLabel` the list is neither searchable nor virtualized, so it must be short. */
export default function OptionSheet({ title, searchLabel, searchOptions, selectedId, onClose }) {
  const [query, setQuery] = useState('')
  const { options, problem } = useMemo(() => searchOptions(query), [searchOptions, query])
  const getRowProps = (option) => ({ option, selectedId, onPress: () => onClose(option) })

  if (!searchLabel) {
    return (
      <Sheet title={title}>
        <RowGroup>
          {options.map((option) => (
            <OptionRow key={option.id} {...getRowProps(option)} />
          ))}
        </RowGroup>
      </Sheet>
    )
  }

  return (
    <Sheet title={title} scrollable={false}>
      <View style={styles.search}>
        <SearchField label={searchLabel} onSearch={setQuery} />
      </View>
      <VirtualList
        key={query}
        data={options}
        renderItem={({ item: option }) => <OptionRow {...getRowProps(option)} style={styles.row} />}
        ListEmptyComponent={
          <AppText color="muted" style={styles.message}>
            {problem ?? 'Nothing matches. Try another name.'}
          </AppText>
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: FORM_PADDING, paddingTop: 2, paddingBottom: 8 },
  row: { paddingHorizontal: FORM_PADDING },
  message: { padding: FORM_PADDING },
})
