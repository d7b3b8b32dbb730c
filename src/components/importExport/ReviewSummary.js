// The totals of a preview, its notices, and the choices that apply to the whole file.
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import Info from 'lucide-react-native/icons/info'
import { formatCount, joinDetails } from '../../utils/text.js'
import Banner from '../common/Banner.js'
import Card from '../common/Card.js'
import RowGroup from '../common/RowGroup.js'
import Stack from '../common/Stack.js'
import StatsCard from '../common/StatsCard.js'
import CheckboxRow from './CheckboxRow.js'
import { showDecimalMarkMenu } from './columnMenus.js'
import { toCountStats } from './importText.js'
import NoteLine from './NoteLine.js'
import { hasQuantityChange } from './rowFilters.js'

const GROUPING_TITLES = {
  heading: 'Use headings as categories',
  firstRow: 'Fill in blank categories from above',
  sheetName: 'Use the sheet’s name as the category',
}

function describeNewGroups({ newCategoryCount, newLocationCount }) {
  const groups = [
    newCategoryCount > 0 && formatCount(newCategoryCount, 'category'),
    newLocationCount > 0 && formatCount(newLocationCount, 'location'),
  ].filter(Boolean)
  return groups.length > 0 && `Also adds ${groups.join(' and ')}.`
}

function describeDecimalMark(decimalMark) {
  if (!decimalMark) return 'Numbers such as 1,200 can be read two ways. Say which this file means.'
  return `Numbers are read with a ${decimalMark === '.' ? 'point' : 'comma'} before the decimals.`
}

export default function ReviewSummary({ importFlow, counts }) {
  const { preview, confirmedRowNumbers, setConfirmedRowNumbers } = importFlow
  const { grouping } = preview
  const newGroupsText = describeNewGroups(preview)
  const quantityRowNumbers = preview.rows.filter(hasQuantityChange).map((row) => row.rowNumber)
  const areAllConfirmed = confirmedRowNumbers.size === quantityRowNumbers.length

  const chooseDecimalMark = () =>
    showDecimalMarkMenu(preview, (decimalMark) => importFlow.applyCorrections({ decimalMark }))

  return (
    <Stack>
      <StatsCard stats={toCountStats(counts)} />
      {(newGroupsText || preview.notices.length > 0) && (
        <Card>
          {newGroupsText && <NoteLine icon={FolderPlus} text={newGroupsText} />}
          {preview.notices.map((notice) => (
            <NoteLine key={notice} icon={Info} text={notice} />
          ))}
        </Card>
      )}
      {(preview.hasAmbiguousNumbers || preview.decimalMark) && (
        <Banner
          color={preview.decimalMark ? 'muted' : 'caution'}
          message={describeDecimalMark(preview.decimalMark)}
          buttonProps={{
            title: preview.decimalMark ? 'Change' : 'Choose',
            onPress: chooseDecimalMark,
          }}
        />
      )}
      {grouping && (
        <RowGroup>
          <CheckboxRow
            title={GROUPING_TITLES[grouping.source]}
            subtitle={joinDetails(...grouping.samples)}
            isChecked={grouping.isApplied}
            onPress={() =>
              importFlow.applyCorrections({ shouldApplyGrouping: !grouping.isApplied })
            }
          />
        </RowGroup>
      )}
      {quantityRowNumbers.length > 1 && (
        <RowGroup>
          <CheckboxRow
            title={`Change all ${quantityRowNumbers.length} quantities`}
            subtitle="They stay as they are unless you tick them, so an old sheet can’t undo a write-off."
            isChecked={areAllConfirmed}
            onPress={() =>
              setConfirmedRowNumbers(new Set(areAllConfirmed ? [] : quantityRowNumbers))
            }
          />
        </RowGroup>
      )}
    </Stack>
  )
}
