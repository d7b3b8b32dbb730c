// Every saved receipt, newest first, with search and filters.
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { filterReceipts } from '../../../../rules/receipts/filterReceipts.js'
import ReceiptRow from '../../../components/billing/ReceiptRow.js'
import ActionButton from '../../../components/common/ActionButton.js'
import Card from '../../../components/common/Card.js'
import Chip from '../../../components/common/Chip.js'
import ChipRow from '../../../components/common/ChipRow.js'
import EmptyView from '../../../components/common/EmptyView.js'
import Screen from '../../../components/common/Screen.js'
import SearchField from '../../../components/common/SearchField.js'
import Stack from '../../../components/common/Stack.js'
import VirtualList from '../../../components/common/VirtualList.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useTable } from '../../../hooks/useReplica.js'

const FILTERS = [
  { title: 'All', predicate: () => true },
  { title: 'Rental', predicate: (receipt) => receipt.kind === 'rental' },
  { title: 'Damage', predicate: (receipt) => receipt.kind === 'damage' },
  { title: 'Void or replaced', predicate: (receipt) => receipt.status !== 'issued' },
]

const renderReceipt = ({ item }) => (
  <Card noPadding style={styles.card}>
    <ReceiptRow receipt={item} showsEvent />
  </Card>
)

export default function ReceiptsScreen({ navigation }) {
  const receipts = useTable('receipts')
  const [query, setQuery] = useState('')
  const [selectedFilter, setSelectedFilter] = useState(FILTERS[0])
  const visibleReceipts = useMemo(
    () => filterReceipts([...receipts.values()].filter(selectedFilter.predicate), query),
    [receipts, selectedFilter, query],
  )

  if (receipts.size === 0) {
    return (
      <Screen title="Receipts">
        <EmptyView
          icon={ReceiptText}
          title="No receipts yet"
          message="Open an event and generate its receipt. Every one you save is kept here."
        >
          <ActionButton
            title="Go to events"
            onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
          />
        </EmptyView>
      </Screen>
    )
  }

  return (
    <Screen title="Receipts" scrollable={false}>
      <Stack gap={6} style={styles.filters}>
        <SearchField
          label="Search receipts"
          placeholder="Client, event or number"
          onSearch={setQuery}
        />
        <ChipRow>
          {FILTERS.map((filter) => (
            <Chip
              key={filter.title}
              role="radio"
              title={filter.title}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </Stack>
      <VirtualList
        key={`${selectedFilter.title}/${query}`}
        data={visibleReceipts}
        keyExtractor={(receipt) => receipt.id}
        renderItem={renderReceipt}
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title="No receipts match"
            message="Try another name, number or filter."
          />
        }
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  card: { marginBottom: 8 },
})
