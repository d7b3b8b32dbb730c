// Imports a spreadsheet in steps: file, columns, review and result.
import { useIsFocused } from '@react-navigation/native'
import { useUnsavedChangesGuard } from '../../../components/common/useUnsavedChangesGuard.js'
import ColumnsStep from '../../../components/importExport/ColumnsStep.js'
import DoneStep from '../../../components/importExport/DoneStep.js'
import FileStep from '../../../components/importExport/FileStep.js'
import ProgressStep from '../../../components/importExport/ProgressStep.js'
import ReviewStep from '../../../components/importExport/ReviewStep.js'
import { useSpreadsheetImport } from '../../../components/importExport/useSpreadsheetImport.js'
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton.js'

const COMPONENTS_BY_STEP = {
  file: FileStep,
  columns: ColumnsStep,
  review: ReviewStep,
  saving: ProgressStep,
  syncing: ProgressStep,
  done: DoneStep,
}

export default function ImportScreen() {
  const importFlow = useSpreadsheetImport()
  const isFocused = useIsFocused()
  useUnsavedChangesGuard(importFlow.step === 'columns' || importFlow.step === 'review')
  useAndroidBackButton(isFocused && importFlow.step === 'review', () =>
    importFlow.goToStep('columns'),
  )
  const Step = COMPONENTS_BY_STEP[importFlow.step]
  return <Step importFlow={importFlow} />
}
