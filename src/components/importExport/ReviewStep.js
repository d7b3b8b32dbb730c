// Step 3 of the import: every row with its outcome, before anything is written.
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { countRows, getRowStatus } from '../../../rules/imports/rowStatus.js'
import { GUTTER } from '../../constants/sizes.js'
import { toggleSetElement } from '../../utils/sets.js'
import { formatCount } from '../../utils/text.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'
import { countWrites, IMPORT_TITLE } from './importText.js'
import PreviewRowCard from './PreviewRowCard.js'
import ReviewSummary from './ReviewSummary.js'
import { ROW_FILTERS, sortRowsForReview } from './rowFilters.js'
import StepFooter from './StepFooter.js'
import StepHeading from './StepHeading.js'

export default function ReviewStep({ importFlow }) {
  const { preview, confirmedRowNumbers, setConfirmedRowNumbers } = importFlow
  const [filterIndex, setFilterIndex] = useState(0)
  const rows = useMemo(() => sortRowsForReview(preview.rows), [preview])
  const counts = useMemo(() => countRows(rows, confirmedRowNumbers), [rows, confirmedRowNumbers])
  const rowsByFilter = useMemo(
    () =>
      ROW_FILTERS.map(({ matchesRow }) =>
        rows.filter((row) => matchesRow(row, confirmedRowNumbers)),
      ),
    [rows, confirmedRowNumbers],
  )
  const writeCount = countWrites(counts)

  function renderFilter({ title }, index) {
    const rowCount = rowsByFilter[index].length
    if (rowCount === 0 && index !== filterIndex) return null
    return (
      <Chip
        key={title}
        role="radio"
        title={`${title} · ${rowCount}`}
        isSelected={index === filterIndex}
        onPress={() => setFilterIndex(index)}
      />
    )
  }

  const renderRow = ({ item: row }) => (
    <PreviewRowCard
      row={row}
      status={getRowStatus(row, confirmedRowNumbers)}
      isConfirmed={confirmedRowNumbers.has(row.rowNumber)}
      onToggleQuantity={() => setConfirmedRowNumbers((set) => toggleSetElement(set, row.rowNumber))}
    />
  )

  const header = (
    <Stack style={styles.header}>
      <StepHeading stepNumber={3} title="Does this look right?" message="Nothing is saved yet." />
      <ReviewSummary importFlow={importFlow} counts={counts} />
      <ChipRow>{ROW_FILTERS.map(renderFilter)}</ChipRow>
    </Stack>
  )
  const footer = (
    <>
      <ErrorBanner source={importFlow.commitAction} onRetry={importFlow.submitImport} />
      <StepFooter
        action={importFlow.action}
        title={writeCount > 0 ? `Import ${formatCount(writeCount, 'item')}` : 'Nothing to change'}
        disabled={writeCount === 0 || importFlow.action.isPending}
        onPrevious={() => importFlow.goToStep('columns')}
        onPress={importFlow.submitImport}
      />
    </>
  )
  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={preview.fileName}
      contentWidth="form"
      scrollable={false}
      footer={footer}
    >
      <VirtualList
        data={rowsByFilter[filterIndex]}
        renderItem={renderRow}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 8 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 24 },
})
