// Home's links to the screens that span all events.
import { useNavigation } from '@react-navigation/native'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Wrench from 'lucide-react-native/icons/wrench'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import TitledSection from '../common/TitledSection.js'

const LINKS = [
  { screen: 'Receipts', title: 'Receipts', icon: ReceiptText },
  { screen: 'Insights', title: 'Insights', icon: ChartColumn },
  { screen: 'Repairs', title: 'Missing and in repair', icon: Wrench },
]

export default function BusinessLinks() {
  const navigation = useNavigation()
  return (
    <TitledSection title="Your business">
      <RowGroup>
        {LINKS.map(({ screen, title, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  )
}
