// The Backdrops tab: a grid of sets with their availability on the selected dates.
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import Theater from 'lucide-react-native/icons/theater'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { byName } from '../../../../rules/names.js'
import { normalizeText } from '../../../../rules/search/tokens.js'
import BackdropTile from '../../../components/backdrops/BackdropTile.js'
import BackdropView from '../../../components/backdrops/BackdropView.js'
import AvailabilityNote from '../../../components/catalog/AvailabilityNote.js'
import DateRangeChip from '../../../components/catalog/DateRangeChip.js'
import ActionButton from '../../../components/common/ActionButton.js'
import Chip from '../../../components/common/Chip.js'
import ChipRow from '../../../components/common/ChipRow.js'
import EmptyView from '../../../components/common/EmptyView.js'
import IconButton from '../../../components/common/IconButton.js'
import Screen from '../../../components/common/Screen.js'
import SearchField from '../../../components/common/SearchField.js'
import SplitView from '../../../components/common/SplitView.js'
import Stack from '../../../components/common/Stack.js'
import VirtualList from '../../../components/common/VirtualList.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { BACKDROP_TYPE_TITLES } from '../../../constants/backdropTypes.js'
import { GAP, GUTTER } from '../../../constants/sizes.js'
import { useDetailSelection } from '../../../hooks/useDetailSelection.js'
import { useLayout } from '../../../hooks/useLayout.js'
import { useTable } from '../../../hooks/useReplica.js'
import { getHintTargetRef } from '../../../store/hintTargetStore.js'

function getColumnCount({ isTablet, isSplitView }, hasDetailPane) {
  if (hasDetailPane || !isTablet) return 1
  return isSplitView ? 3 : 2
}

export default function BackdropsScreen({ navigation }) {
  const backdrops = useTable('backdrops')
  const { selectedId, selectRecord } = useDetailSelection('Backdrop', 'backdropId')
  const [query, setQuery] = useState('')
  const [selectedType, setSelectedType] = useState(null)
  const hasDetailPane = backdrops.has(selectedId)
  const columnCount = getColumnCount(useLayout(), hasDetailPane)
  const openEditor = () => navigation.navigate('BackdropEditor')

  const visibleBackdrops = useMemo(() => {
    const normalizedQuery = normalizeText(query.trim())
    return [...backdrops.values()]
      .filter(({ type }) => !selectedType || type === selectedType)
      .filter(({ name }) => normalizeText(name).includes(normalizedQuery))
      .sort(byName)
  }, [backdrops, query, selectedType])
  const selectedIndex = visibleBackdrops.findIndex(({ id }) => id === selectedId)

  const emptyState = (
    <EmptyView
      icon={Theater}
      title="No backdrops yet"
      message="Group the pieces of an arch, a stage or a theme, then book them all in one tap."
    >
      <ActionButton title="Create first backdrop" onPress={openEditor} />
    </EmptyView>
  )

  const grid = (
    <>
      <Stack gap={4} style={styles.filters}>
        <SearchField label="Search backdrops" onSearch={setQuery} />
        <ChipRow>
          <DateRangeChip />
          {Object.entries(BACKDROP_TYPE_TITLES).map(([type, title]) => (
            <Chip
              key={type}
              title={title}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type === selectedType ? null : type)}
            />
          ))}
        </ChipRow>
        {!hasDetailPane && <AvailabilityNote />}
      </Stack>
      <VirtualList
        key={columnCount}
        initialScrollIndex={selectedIndex}
        scrollKey={`${selectedType}/${query}`}
        data={visibleBackdrops}
        extraData={selectedId}
        numColumns={columnCount}
        keyExtractor={(backdrop) => backdrop.id}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title="No backdrops match"
            message="Try another name or type."
          />
        }
        renderItem={({ item: backdrop }) => (
          <BackdropTile
            backdrop={backdrop}
            isSelected={backdrop.id === selectedId}
            onSelect={selectRecord}
          />
        )}
      />
    </>
  )

  const list = (
    <Screen
      isTabRoot
      title="Backdrops"
      contentWidth="wide"
      scrollable={false}
      headerActions={
        <IconButton
          ref={getHintTargetRef('newBackdrop')}
          variant="filled"
          icon={Plus}
          label="New backdrop"
          onPress={openEditor}
        />
      }
    >
      {backdrops.size === 0 ? emptyState : grid}
    </Screen>
  )

  return (
    <SplitView
      list={list}
      detail={hasDetailPane && <BackdropView key={selectedId} backdropId={selectedId} />}
    />
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  listContent: { paddingHorizontal: GUTTER - GAP / 2, paddingBottom: GUTTER },
})
