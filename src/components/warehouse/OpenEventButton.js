// The next step of a warehouse screen that has nothing to list.
import { useNavigation } from '@react-navigation/native'
import LargeButton from './LargeButton.js'

export default function OpenEventButton({ eventId }) {
  const navigation = useNavigation()
  return (
    <LargeButton title="Open the event" onPress={() => navigation.popTo('Event', { eventId })} />
  )
}
