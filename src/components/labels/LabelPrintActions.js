// The Print and Share PDF buttons of the Labels screen.
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import { LIMITS } from '../../../rules/limits.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { printDocument, sharePdf } from '../../services/printing.js'
import { formatCount, joinDetails } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Banner from '../common/Banner.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'
import { buildLabelDocument } from './labelDocument.js'

/** `sheets` is empty when `labelCount` is 0 or above LIMITS.labelsPerPrint. */
export default function LabelPrintActions({ sheets, template, labelCount }) {
  const action = useAsyncAction()
  const canPrint = sheets.length > 0
  const printLabels = async () => printDocument(await buildLabelDocument(sheets, template))
  const shareLabels = async () => sharePdf(await buildLabelDocument(sheets, template), 'Labels.pdf')

  return (
    <>
      <ErrorBanner source={action} />
      {labelCount > LIMITS.labelsPerPrint && (
        <Banner
          color="danger"
          message={`That is ${labelCount} labels. Print up to ${LIMITS.labelsPerPrint} at a time.`}
        />
      )}
      {canPrint && (
        <AppText variant="small" color="muted" align="center">
          {joinDetails(
            `${formatCount(labelCount, 'label')} on ${formatCount(sheets.length, 'sheet')}`,
            'print one-sided, at 100% size',
          )}
        </AppText>
      )}
      <Stack row>
        <ActionButton
          fill
          variant="outlined"
          icon={Share}
          title="Share PDF"
          disabled={!canPrint}
          onPress={() => action.runAction(shareLabels)}
        />
        <ActionButton
          fill
          icon={Printer}
          title="Print"
          isPending={action.isPending}
          disabled={!canPrint}
          onPress={() => action.runAction(printLabels)}
        />
      </Stack>
    </>
  )
}
