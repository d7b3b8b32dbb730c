// The Settings rows that open other screens.
import { useNavigation } from '@react-navigation/native'
import BookA from 'lucide-react-native/icons/book-a'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Download from 'lucide-react-native/icons/download'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Images from 'lucide-react-native/icons/images'
import QrCode from 'lucide-react-native/icons/qr-code'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Shapes from 'lucide-react-native/icons/shapes'
import Warehouse from 'lucide-react-native/icons/warehouse'
import Wrench from 'lucide-react-native/icons/wrench'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'

const LINKS_BY_GROUP = {
  'Catalog and warehouse': [
    { screenName: 'Locations', title: 'Locations', icon: Warehouse },
    { screenName: 'Categories', title: 'Categories', icon: Shapes },
    { screenName: 'RelatedWords', title: 'Related words', icon: BookA },
    { screenName: 'Labels', title: 'Labels', icon: QrCode },
    { screenName: 'Repairs', title: 'Missing and in repair', icon: Wrench },
  ],
  Money: [
    { screenName: 'Receipts', title: 'Receipts', icon: ReceiptText },
    { screenName: 'Insights', title: 'Insights', icon: ChartColumn },
  ],
  'Your data': [
    { screenName: 'Import', title: 'Import a spreadsheet', icon: FileSpreadsheet },
    { screenName: 'BulkPhotos', title: 'Add photos in bulk', icon: Images },
    { screenName: 'Export', title: 'Export', icon: Download },
    { screenName: 'CalendarFeed', title: 'Calendar feed', icon: CalendarSync },
  ],
}

export default function ScreenLinks() {
  const navigation = useNavigation()
  return Object.entries(LINKS_BY_GROUP).map(([label, links]) => (
    <RowGroup key={label} label={label}>
      {links.map(({ screenName, ...rowProps }) => (
        <ListRow key={screenName} {...rowProps} onPress={() => navigation.navigate(screenName)} />
      ))}
    </RowGroup>
  ))
}
