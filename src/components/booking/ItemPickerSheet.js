// Selects several items, each with a quantity. With `event`, each row shows what is free for it.
import Armchair from 'lucide-react-native/icons/armchair'
import SearchX from 'lucide-react-native/icons/search-x'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { byName } from '../../../rules/names.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useFilteredItems } from '../../hooks/useFilteredItems.js'
import { useLatestRecord, useTable } from '../../hooks/useReplica.js'
import { formatCount } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import EmptyView from '../common/EmptyView.js'
import ErrorBanner from '../common/ErrorBanner.js'
import SearchField from '../common/SearchField.js'
import Sheet from '../common/Sheet.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'
import ItemPickerRow from './ItemPickerRow.js'
import OfflineBookingBanner from './OfflineBookingBanner.js'

const NO_ITEMS = {
  icon: Armchair,
  title: 'No items yet',
  message: 'Add your decor in the Catalog first.',
}
const NO_MATCHES = {
  icon: SearchX,
  title: 'No items match',
  message: 'Try another word or category.',
}

/** Closes when `onSubmit(lines, sendRequest)` returns a truthy value. `lines` are `{ itemId, qty }`. */
export default function ItemPickerSheet({ event: initialEvent, submitVerb, onSubmit, onClose }) {
  const event = useLatestRecord('events', initialEvent)
  const action = useAsyncAction()
  const items = useTable('items')
  const categories = useTable('categories')
  const [query, setQuery] = useState('')
  const [categoryId, setCategoryId] = useState(null)
  const [quantities, setQuantities] = useState({})
  const results = useFilteredItems({ query, categoryId })

  const sortedCategories = useMemo(() => [...categories.values()].sort(byName), [categories])
  const setQuantity = useCallback(
    (itemId, qty) => setQuantities((previous) => ({ ...previous, [itemId]: qty })),
    [],
  )
  // A teammate may delete a selected item, which leaves no row to deselect it with.
  const lines = Object.entries(quantities)
    .filter(([itemId, qty]) => qty > 0 && items.has(itemId))
    .map(([itemId, qty]) => ({ itemId, qty }))

  const handleSubmit = () =>
    action.runAction(async (sendRequest) => {
      const result = await onSubmit(lines, sendRequest)
      if (result) onClose(result)
    })

  const footer = (
    <>
      {event && !action.error && <OfflineBookingBanner />}
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton
        title={lines.length > 0 ? `${submitVerb} ${formatCount(lines.length, 'item')}` : submitVerb}
        disabled={lines.length === 0}
        isPending={action.isPending}
        onPress={handleSubmit}
      />
    </>
  )

  return (
    <Sheet
      title="Add items"
      subtitle={event?.name}
      isDirty={lines.length > 0}
      scrollable={false}
      footer={footer}
    >
      <Stack gap={4} style={styles.filters}>
        <SearchField label="Search items" onSearch={setQuery} />
        <ChipRow gutter={FORM_PADDING}>
          {sortedCategories.map(({ id, name }) => (
            <Chip
              key={id}
              title={name}
              isSelected={id === categoryId}
              onPress={() => setCategoryId(id === categoryId ? null : id)}
            />
          ))}
        </ChipRow>
      </Stack>
      <VirtualList
        scrollKey={`${query}/${categoryId}`}
        data={results}
        extraData={quantities}
        keyExtractor={({ item }) => item.id}
        ListEmptyComponent={<EmptyView {...(query || categoryId ? NO_MATCHES : NO_ITEMS)} />}
        renderItem={({ item: result }) => (
          <ItemPickerRow
            {...result}
            event={event}
            qty={quantities[result.item.id]}
            onChangeQty={setQuantity}
          />
        )}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: FORM_PADDING } })
