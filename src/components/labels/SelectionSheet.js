// A searchable checklist in a sheet. Closes with the selected ids.
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { FORM_PADDING } from '../../constants/sizes.js'
import ActionButton from '../common/ActionButton.js'
import CheckIndicator from '../common/CheckIndicator.js'
import EmptyView from '../common/EmptyView.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import SearchField from '../common/SearchField.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'

/** `options` is `[{ id, title, subtitle, photoUrl?, icon? }]`, or null while a search is pending. */
export default function SelectionSheet({
  pluralNoun,
  query,
  options,
  initialIds,
  onSearch,
  onClose,
}) {
  const [ids, setIds] = useState(initialIds)
  const selectedIds = new Set(ids)
  const areAllSelected = options?.length > 0 && options.every(({ id }) => selectedIds.has(id))

  function setSelected(changedOptions, isSelected) {
    const changedIds = new Set(changedOptions.map(({ id }) => id))
    const otherIds = ids.filter((id) => !changedIds.has(id))
    setIds(isSelected ? [...otherIds, ...changedIds] : otherIds)
  }

  function renderItem({ item: option }) {
    const isSelected = selectedIds.has(option.id)
    return (
      <ListRow
        role="checkbox"
        label={option.title}
        aria-checked={isSelected}
        title={option.title}
        subtitle={option.subtitle}
        leading={<Photo url={option.photoUrl} icon={option.icon} size={44} />}
        trailing={<CheckIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={() => setSelected([option], !isSelected)}
        style={styles.inset}
      />
    )
  }

  const footer = (
    <Stack row>
      <ActionButton
        fill
        variant="outlined"
        title={areAllSelected ? 'Select none' : 'Select all'}
        disabled={!options?.length}
        onPress={() => setSelected(options, !areAllSelected)}
      />
      <ActionButton fill title="Done" onPress={() => onClose(ids)} />
    </Stack>
  )

  return (
    <Sheet
      title={`Choose ${pluralNoun}`}
      subtitle={`${ids.length} chosen`}
      scrollable={false}
      isDirty={ids !== initialIds}
      footer={footer}
    >
      <Stack style={[styles.inset, styles.search]}>
        <SearchField label={`Search ${pluralNoun}`} onSearch={onSearch} />
      </Stack>
      <VirtualList
        scrollKey={query}
        data={options}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title={`No ${pluralNoun} match`}
            message="Try another word, or add them in the Catalog first."
          />
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: FORM_PADDING },
  search: { paddingTop: 2, paddingBottom: 8 },
})
