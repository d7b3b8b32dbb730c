// Exports the catalog as CSV, or the whole workspace as a workbook.
import Armchair from 'lucide-react-native/icons/armchair'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Banner from '../../../components/common/Banner.js'
import Screen from '../../../components/common/Screen.js'
import ExportCard from '../../../components/importExport/ExportCard.js'
import { useOutbox, useRecords } from '../../../hooks/useReplica.js'
import { formatCount, joinDetails } from '../../../utils/text.js'
import { getDeviceTimeZone } from '../../../utils/timeZone.js'

export default function ExportScreen() {
  const itemCount = useRecords((state) => state.items.size)
  const eventCount = useRecords((state) => state.events.size)
  const receiptCount = useRecords((state) => state.receipts.size)
  const unsentEditCount = useOutbox((state) => state.entries.length)

  return (
    <Screen title="Export" contentWidth="form">
      {unsentEditCount > 0 && (
        <Banner
          color="caution"
          message={`An export won’t include the ${formatCount(unsentEditCount, 'edit')} that this device hasn’t sent yet.`}
        />
      )}
      <ExportCard
        icon={FileSpreadsheet}
        title="Everything"
        subtitle={joinDetails(
          formatCount(itemCount, 'item'),
          formatCount(eventCount, 'event'),
          formatCount(receiptCount, 'receipt'),
        )}
        description="One Excel workbook with your items, locations, backdrops, events, their lines and your receipts. Photos are included as links."
        file={{
          name: 'workspace',
          extension: 'xlsx',
          query: `?timeZone=${encodeURIComponent(getDeviceTimeZone())}`,
        }}
        buttonProps={{ title: 'Export workbook' }}
      />
      <ExportCard
        icon={Armchair}
        title="Catalog only"
        subtitle={formatCount(itemCount, 'item')}
        description="A CSV file for changing many items at once. Edit prices or add rows in any spreadsheet, then import it again."
        file={{ name: 'items', extension: 'csv' }}
        buttonProps={{ title: 'Export CSV', variant: 'outlined' }}
      />
    </Screen>
  )
}
