// Shown in place of a receipt or quote for an event with no items and no services.
import { useNavigation } from '@react-navigation/native'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import ActionButton from '../common/ActionButton.js'
import EmptyView from '../common/EmptyView.js'
import Screen from '../common/Screen.js'

export default function NothingToBillScreen({ title, event }) {
  const navigation = useNavigation()
  return (
    <Screen title={title} subtitle={event.name}>
      <EmptyView
        icon={ReceiptText}
        title="Nothing to price yet"
        message="Add items or a service to this event first."
      >
        <ActionButton
          title="Open the event"
          onPress={() => navigation.popTo('Event', { eventId: event.id })}
        />
      </EmptyView>
    </Screen>
  )
}
