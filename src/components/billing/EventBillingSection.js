// The billing part of the Event screen: services, adjustments, the quote and saved receipts.
import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import PackageX from 'lucide-react-native/icons/package-x'
import { getCheckInTotals } from '../../../rules/warehouse/tally.js'
import { joinDetails } from '../../utils/text.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import TitledSection from '../common/TitledSection.js'
import AdjustmentsRow from './AdjustmentsRow.js'
import ReceiptRow from './ReceiptRow.js'
import ServiceLines from './ServiceLines.js'
import { useEventReceipts } from './useEventReceipts.js'

export default function EventBillingSection({ event }) {
  const navigation = useNavigation()
  const receipts = useEventReceipts(event.id)
  const { missingQty, damagedQty } = getCheckInTotals(event.reservations ?? [])
  const openScreen = (screenName) => navigation.navigate(screenName, { eventId: event.id })

  return (
    <>
      <TitledSection title="Services">
        <ServiceLines event={event} />
      </TitledSection>
      <TitledSection title="Billing">
        <RowGroup>
          {event.reservations && <AdjustmentsRow event={event} />}
          <ListRow
            icon={FileText}
            title="Quote"
            subtitle="With photos and your terms"
            onPress={() => openScreen('Quote')}
          />
          {missingQty + damagedQty > 0 && (
            <ListRow
              icon={PackageX}
              title="Bill for damage and loss"
              subtitle={joinDetails(
                missingQty > 0 && `${missingQty} lost`,
                damagedQty > 0 && `${damagedQty} damaged`,
              )}
              onPress={() => openScreen('DamageReceipt')}
            />
          )}
          {receipts.map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </RowGroup>
      </TitledSection>
    </>
  )
}
