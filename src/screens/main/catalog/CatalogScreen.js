// The Catalog tab: search, filters and the item list, with the selected item beside it when wide.
import Armchair from 'lucide-react-native/icons/armchair'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import AvailabilityNote from '../../../components/catalog/AvailabilityNote.js'
import ItemDetail from '../../../components/catalog/detail/ItemDetail.js'
import CatalogHeaderActions from '../../../components/catalog/list/CatalogHeaderActions.js'
import FilterChips from '../../../components/catalog/list/FilterChips.js'
import ItemList from '../../../components/catalog/list/ItemList.js'
import ResultCountBar from '../../../components/catalog/list/ResultCountBar.js'
import SelectableScreen from '../../../components/catalog/list/SelectableScreen.js'
import ActionButton from '../../../components/common/ActionButton.js'
import EmptyView from '../../../components/common/EmptyView.js'
import SearchField from '../../../components/common/SearchField.js'
import SplitView from '../../../components/common/SplitView.js'
import Stack from '../../../components/common/Stack.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useCatalogFilters } from '../../../hooks/useCatalogFilters.js'
import { useDetailSelection } from '../../../hooks/useDetailSelection.js'
import { useFilteredItems } from '../../../hooks/useFilteredItems.js'
import { useIsGridLayout } from '../../../hooks/useIsGridLayout.js'
import { useItemSelection } from '../../../hooks/useItemSelection.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { useRecords } from '../../../hooks/useReplica.js'

const NO_SELECTION_PROPS = {
  icon: Armchair,
  title: 'Choose an item',
  message: 'Its photos, location and reservations appear here.',
}

function EmptyCatalog({ navigation }) {
  return (
    <ScrollView>
      <EmptyView
        icon={Armchair}
        title="Your catalog is empty"
        message="Add your decor with photos, prices and where it is stored, or bring in the spreadsheet you already keep."
      >
        <ActionButton title="Add first item" onPress={() => navigation.navigate('ItemEditor')} />
        <ActionButton
          variant="outlined"
          title="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyView>
    </ScrollView>
  )
}

function CatalogResults(listProps) {
  const [query, setQuery] = useState('')
  const filters = useCatalogFilters()
  const { categoryId, locationId, hasFilters, clearFilters } = filters
  const results = useFilteredItems({ query, categoryId, locationId })
  const onlyItemId = results?.length === 1 ? results[0].item.id : undefined
  const { hasLargeText } = useLayout()

  const filterControls = (
    <>
      <FilterChips filters={filters} />
      <AvailabilityNote itemId={onlyItemId ?? listProps.activeItemId} />
    </>
  )
  // With large text the filters scroll with the list, which they would otherwise leave no room for.
  const listHeader = (
    <>
      {hasLargeText && filterControls}
      {results && (
        <ResultCountBar
          results={results}
          selection={listProps.selection}
          onClearFilters={hasFilters ? clearFilters : undefined}
        />
      )}
    </>
  )

  return (
    <>
      <Stack gap={6} style={styles.controls}>
        <SearchField
          label="Search catalog"
          placeholder="Search by name, tag or category"
          onSearch={setQuery}
        />
        {!hasLargeText && filterControls}
      </Stack>
      <ItemList
        results={results}
        filterKey={[query, categoryId, locationId].join('/')}
        header={listHeader}
        emptyState={
          <EmptyView
            icon={SearchX}
            title="No items match"
            message={
              hasFilters
                ? 'Clear the filters to look through everything.'
                : 'Try another word, or fewer words.'
            }
          />
        }
        {...listProps}
      />
    </>
  )
}

export default function CatalogScreen({ navigation }) {
  const { selectedId, selectRecord } = useDetailSelection('Item', 'itemId')
  const hasItems = useRecords((state) => state.items.size > 0)
  const activeItemId = useRecords((state) => state.items.get(selectedId)?.id)
  const [isGrid, toggleLayout] = useIsGridLayout()
  const selection = useItemSelection()

  function handleToggleLayout() {
    // Closing the detail pane gives the grid the full width.
    navigation.setParams({ itemId: undefined })
    toggleLayout()
  }

  const list = (
    <SelectableScreen
      isTabRoot
      title="Catalog"
      contentWidth="wide"
      selection={selection}
      headerActions={
        <CatalogHeaderActions
          hasItems={hasItems}
          isGrid={isGrid}
          onToggleLayout={handleToggleLayout}
        />
      }
    >
      {hasItems ? (
        <CatalogResults
          isGrid={isGrid}
          activeItemId={activeItemId}
          selection={selection}
          onOpenItem={selectRecord}
        />
      ) : (
        <EmptyCatalog navigation={navigation} />
      )}
    </SelectableScreen>
  )
  return (
    <SplitView
      list={list}
      detail={activeItemId && <ItemDetail key={activeItemId} itemId={activeItemId} />}
      emptyViewProps={hasItems && !isGrid ? NO_SELECTION_PROPS : undefined}
    />
  )
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER, paddingBottom: 2 } })
