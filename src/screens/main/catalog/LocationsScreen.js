// The tree of aisles, shelves and bins, with item counts.
import Plus from 'lucide-react-native/icons/plus'
import Warehouse from 'lucide-react-native/icons/warehouse'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { listDescendants, pathOf } from '../../../../rules/locations.js'
import ActionButton from '../../../components/common/ActionButton.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import IconButton from '../../../components/common/IconButton.js'
import Screen from '../../../components/common/Screen.js'
import VirtualList from '../../../components/common/VirtualList.js'
import LocationTreeRow from '../../../components/locations/LocationTreeRow.js'
import {
  promptForNewLocation,
  useLocationActions,
} from '../../../components/locations/useLocationActions.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useLocationItemCounts, useLocationTree } from '../../../hooks/useLocationTree.js'
import { toggleSetElement } from '../../../utils/sets.js'

export default function LocationsScreen({ navigation }) {
  const { locations, childrenByParentId } = useLocationTree()
  const itemCounts = useLocationItemCounts()
  const { openLocationMenu, deleteAction } = useLocationActions()
  const [collapsedIds, setCollapsedIds] = useState(() => new Set())
  const visibleLocations = useMemo(
    () => listDescendants(childrenByParentId, null, collapsedIds),
    [childrenByParentId, collapsedIds],
  )

  function renderLocation({ item: location, index }) {
    const { id } = location
    const itemCount = itemCounts.get(id) ?? 0
    const hasChildren = childrenByParentId.has(id)
    const nextLocation = visibleLocations[index + 1]
    const toggleCollapsed = () => setCollapsedIds(toggleSetElement(collapsedIds, id))

    function addChild() {
      if (collapsedIds.has(id)) toggleCollapsed()
      promptForNewLocation(location)
    }

    return (
      <LocationTreeRow
        location={location}
        path={pathOf(locations, id)}
        itemCount={itemCount}
        hasChildren={hasChildren}
        isCollapsed={collapsedIds.has(id)}
        isLastInAisle={!nextLocation || nextLocation.kind === 'aisle'}
        onToggle={toggleCollapsed}
        onOpen={() => navigation.navigate('Location', { locationId: id })}
        onAddChild={addChild}
        onOpenMenu={() => openLocationMenu(location, { isEmpty: itemCount === 0 && !hasChildren })}
      />
    )
  }

  return (
    <Screen
      title="Locations"
      contentWidth="form"
      scrollable={false}
      headerActions={
        <IconButton variant="filled" icon={Plus} label="New aisle" onPress={promptForNewLocation} />
      }
      footer={deleteAction.error && <ErrorBanner source={deleteAction} />}
    >
      <VirtualList
        data={visibleLocations}
        renderItem={renderLocation}
        keyExtractor={(location) => location.id}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyView
            icon={Warehouse}
            title="Map your warehouse"
            message="Aisles hold shelves, and shelves hold bins. You can also type A1-S2-B3 as an item’s location to create all three."
          >
            <ActionButton title="Add first aisle" onPress={promptForNewLocation} />
          </EmptyView>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingTop: 4 } })
