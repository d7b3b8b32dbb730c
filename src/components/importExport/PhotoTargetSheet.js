// Chooses the item for one photo. Closes with the item's id.
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { pathOf } from '../../../rules/locations.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useItemSearch } from '../../hooks/useItemSearch.js'
import { useTable } from '../../hooks/useReplica.js'
import { formatCount, joinDetails } from '../../utils/text.js'
import EmptyView from '../common/EmptyView.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import SearchField from '../common/SearchField.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'

export default function PhotoTargetSheet({ photo, onClose }) {
  const locations = useTable('locations')
  const [query, setQuery] = useState('')
  const results = useItemSearch(query)

  const renderResult = ({ item: { item } }) => (
    <ListRow
      title={item.name}
      subtitle={joinDetails(
        pathOf(locations, item.locationId),
        item.photoUrls.length > 0 ? formatCount(item.photoUrls.length, 'photo') : 'No photo yet',
      )}
      leading={<Photo url={item.photoUrls[0]} size={46} />}
      onPress={() => onClose(item.id)}
      style={styles.inset}
    />
  )

  return (
    <Sheet title="Which item is this?" subtitle={photo.fileName} scrollable={false}>
      <Stack row style={[styles.inset, styles.search]}>
        <Photo url={photo.photoName} size={46} />
        <Stack fill>
          <SearchField label="Search items" onSearch={setQuery} />
        </Stack>
      </Stack>
      <VirtualList
        key={query}
        data={results}
        renderItem={renderResult}
        keyExtractor={({ item }) => item.id}
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title="No items match"
            message="Try another word, or make this photo a new item."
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
