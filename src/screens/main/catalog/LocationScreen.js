// One aisle, shelf or bin: its child locations and every item stored in or below it.
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import PackageOpen from 'lucide-react-native/icons/package-open'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback } from 'react'
import { pathOf } from '../../../../rules/locations.js'
import AvailabilityNote from '../../../components/catalog/AvailabilityNote.js'
import ItemList from '../../../components/catalog/list/ItemList.js'
import ResultCountBar from '../../../components/catalog/list/ResultCountBar.js'
import SelectableScreen from '../../../components/catalog/list/SelectableScreen.js'
import ActionButton from '../../../components/common/ActionButton.js'
import Chip from '../../../components/common/Chip.js'
import ChipRow from '../../../components/common/ChipRow.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import IconButton from '../../../components/common/IconButton.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import Stack from '../../../components/common/Stack.js'
import {
  formatLocationTitle,
  LOCATION_KIND_ICONS,
} from '../../../components/locations/locationKinds.js'
import { useLocationActions } from '../../../components/locations/useLocationActions.js'
import { useFilteredItems } from '../../../hooks/useFilteredItems.js'
import { useItemSelection } from '../../../hooks/useItemSelection.js'
import { useLocationTree } from '../../../hooks/useLocationTree.js'

export default function LocationScreen({ navigation, route }) {
  const { locationId } = route.params
  const { locations, childrenByParentId } = useLocationTree()
  const results = useFilteredItems({ locationId })
  const selection = useItemSelection()
  const { openLocationMenu, deleteAction } = useLocationActions({ onDeleted: navigation.goBack })
  const openItem = useCallback((itemId) => navigation.navigate('Item', { itemId }), [navigation])
  const location = locations.get(locationId)
  if (!location) return <NotFoundScreen recordName="location" />

  const childLocations = childrenByParentId.get(locationId) ?? []
  const isEmpty = results.length === 0 && childLocations.length === 0
  const addItem = () => navigation.navigate('ItemEditor', { locationId })

  const headerActions = (
    <>
      <IconButton
        icon={Ellipsis}
        label="Location menu"
        onPress={() => openLocationMenu(location, { isEmpty })}
      />
      <IconButton variant="filled" icon={Plus} label="New item here" onPress={addItem} />
    </>
  )
  const listHeader = (
    <Stack gap={4}>
      {childLocations.length > 0 && (
        <ChipRow>
          {childLocations.map((child) => (
            <Chip
              key={child.id}
              role="button"
              title={formatLocationTitle(child)}
              icon={LOCATION_KIND_ICONS[child.kind]}
              onPress={() => navigation.push('Location', { locationId: child.id })}
            />
          ))}
        </ChipRow>
      )}
      <AvailabilityNote />
      {results.length > 0 && <ResultCountBar results={results} selection={selection} />}
    </Stack>
  )
  const emptyState = (
    <EmptyView
      icon={PackageOpen}
      title="Nothing is stored here"
      message="Add an item, or select items in the Catalog and move them here."
    >
      <ActionButton title="Add an item here" onPress={addItem} />
    </EmptyView>
  )

  return (
    <SelectableScreen
      title={formatLocationTitle(location)}
      subtitle={location.parentId && pathOf(locations, locationId)}
      selection={selection}
      headerActions={headerActions}
      footer={deleteAction.error && <ErrorBanner source={deleteAction} />}
    >
      <ItemList
        results={results}
        selection={selection}
        onOpenItem={openItem}
        header={listHeader}
        emptyState={emptyState}
      />
    </SelectableScreen>
  )
}
