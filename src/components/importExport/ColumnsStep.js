// Step 2 of the import: the sheet, the header row and the field of each column.
import Layers from 'lucide-react-native/icons/layers'
import TableProperties from 'lucide-react-native/icons/table-properties'
import { assignField } from '../../../rules/imports/fields.js'
import Banner from '../common/Banner.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Screen from '../common/Screen.js'
import { formatHeaderRow, showHeaderRowMenu, showSheetMenu } from './columnMenus.js'
import ColumnRow from './ColumnRow.js'
import { IMPORT_TITLE } from './importText.js'
import StepFooter from './StepFooter.js'
import StepHeading from './StepHeading.js'

export default function ColumnsStep({ importFlow }) {
  const { preview, fields, setFields, applyCorrections } = importFlow
  const isBlocked = preview.blockingProblem && !importFlow.areFieldsEdited

  const chooseSheet = () => showSheetMenu(preview, (sheetIndex) => applyCorrections({ sheetIndex }))
  const chooseHeaderRow = () =>
    showHeaderRowMenu(preview, (headerRowNumber) => applyCorrections({ headerRowNumber }))

  function renderColumn(column, index) {
    if (!column.header && column.samples.length === 0) return null
    return (
      <ColumnRow
        key={column.letter}
        column={column}
        field={fields[index]}
        onChangeField={(field) => setFields(assignField(fields, index, field))}
      />
    )
  }

  const footer = (
    <>
      {isBlocked && <Banner color="caution" message={preview.blockingProblem} />}
      <StepFooter
        action={importFlow.action}
        title="Review the rows"
        disabled={Boolean(isBlocked)}
        onPrevious={() => importFlow.goToStep('file')}
        onPress={importFlow.submitColumns}
      />
    </>
  )
  return (
    <Screen title={IMPORT_TITLE} subtitle={preview.fileName} contentWidth="form" footer={footer}>
      <StepHeading
        stepNumber={2}
        title="Which column is which?"
        message="Tap any column to change what it becomes."
      />
      <RowGroup>
        {preview.sheets.length > 1 && (
          <ListRow
            icon={Layers}
            title="Sheet"
            value={preview.sheets[preview.sheetIndex].name}
            onPress={chooseSheet}
          />
        )}
        <ListRow
          icon={TableProperties}
          title="Column names"
          value={formatHeaderRow(preview.headerRowNumber)}
          onPress={chooseHeaderRow}
        />
      </RowGroup>
      <RowGroup label="Columns in your file">{preview.columns.map(renderColumn)}</RowGroup>
    </Screen>
  )
}
