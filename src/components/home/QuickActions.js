// Home's buttons for a new item and a new event.
import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Plus from 'lucide-react-native/icons/plus'
import ActionButton from '../common/ActionButton.js'
import Stack from '../common/Stack.js'

export default function QuickActions() {
  const navigation = useNavigation()
  return (
    <Stack row>
      <ActionButton
        fill
        variant="outlined"
        icon={Plus}
        title="New item"
        onPress={() => navigation.navigate('ItemEditor')}
      />
      <ActionButton
        fill
        icon={CalendarPlus}
        title="New event"
        onPress={() => navigation.navigate('EventEditor')}
      />
    </Stack>
  )
}
