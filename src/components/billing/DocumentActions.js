// The Print and Share PDF buttons of a receipt or quote. `children` is an optional main button.
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet } from 'react-native'
import { getPageSize } from '../../../rules/paperSizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import { printDocument, sharePdf } from '../../services/printing.js'
import { getPaperSize } from '../../utils/paperSize.js'
import ActionButton from '../common/ActionButton.js'
import Banner from '../common/Banner.js'
import Stack from '../common/Stack.js'
import { formatReceiptTitle } from './formatReceipt.js'
import { PAGE_MARGINS } from './receiptCss.js'
import { renderReceiptHtml } from './receiptHtml.js'

// At 4 bytes per character this stays under the 255-byte file name limit.
const MAX_FILE_NAME_LENGTH = 60

function buildFileName(receipt) {
  const description = `${formatReceiptTitle(receipt)} ${receipt.heading.clientName}`
  const slug = description.match(/[\p{L}\p{M}\p{N}]+/gu).join('-')
  return `${[...slug].slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`
}

function buildPrintOptions(receipt, serverUrl) {
  const paperSize = getPaperSize()
  return {
    html: renderReceiptHtml(receipt, { paperSize, serverUrl }),
    ...getPageSize(paperSize),
    margins: PAGE_MARGINS,
  }
}

export default function DocumentActions({ receipt, disabled, children }) {
  const { serverUrl } = useDevice().services.backendClient
  const { error, runAction } = useAsyncAction()
  const handlePrint = () => runAction(() => printDocument(buildPrintOptions(receipt, serverUrl)))
  const handleShare = () =>
    runAction(() => sharePdf(buildPrintOptions(receipt, serverUrl), buildFileName(receipt)))

  return (
    <>
      {error && <Banner color="danger" message={error.message} />}
      <Stack row wrap gap={8}>
        <ActionButton
          variant="outlined"
          icon={Printer}
          title="Print"
          disabled={disabled}
          onPress={handlePrint}
          style={styles.button}
        />
        <ActionButton
          variant={children ? 'outlined' : 'filled'}
          icon={Share}
          title="Share PDF"
          disabled={disabled}
          onPress={handleShare}
          style={styles.button}
        />
        {children && <Stack style={styles.mainButton}>{children}</Stack>}
      </Stack>
    </>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, mainButton: { flexGrow: 4 } })
