// Step 1 of the import: choosing and uploading a file.
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Eye from 'lucide-react-native/icons/eye'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { LIMITS } from '../../../rules/limits.js'
import ActionButton from '../common/ActionButton.js'
import Banner from '../common/Banner.js'
import ListRow from '../common/ListRow.js'
import ProgressBar from '../common/ProgressBar.js'
import RowGroup from '../common/RowGroup.js'
import Screen from '../common/Screen.js'
import ExampleSheet from './ExampleSheet.js'
import { IMPORT_TITLE } from './importText.js'
import RecentImports from './RecentImports.js'
import StepHeading from './StepHeading.js'

export default function FileStep({ importFlow }) {
  const { action, uploadProgress, chooseFile } = importFlow
  const isUploading = uploadProgress !== null && action.isPending
  const footer = (
    <>
      {action.error && <Banner color="danger" message={action.error.message} />}
      {isUploading && <ProgressBar progress={uploadProgress} label="Uploading the file" />}
      <ActionButton
        icon={FolderOpen}
        title={isUploading ? 'Reading your file…' : 'Choose a file'}
        isPending={isUploading}
        onPress={chooseFile}
      />
    </>
  )
  return (
    <Screen title={IMPORT_TITLE} contentWidth="form" isBodyFocusable footer={footer}>
      <StepHeading
        stepNumber={1}
        title="Bring your list as it is"
        message="One item to a row, in any layout. Only the names are needed."
      />
      <ExampleSheet />
      <RecentImports />
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title="Excel, CSV or TSV"
          subtitle={`Up to ${LIMITS.importRows.toLocaleString()} rows. Titles and totals can stay in.`}
        />
        <ListRow
          icon={ArrowRightLeft}
          title="Coming from another app?"
          subtitle="Use its export: Rentman, Sortly, Booqable, Goodshuffle, Shelf or Homebox."
        />
        <ListRow
          icon={Eye}
          title="You check every row first"
          subtitle="Nothing is saved until you say so."
        />
      </RowGroup>
    </Screen>
  )
}
