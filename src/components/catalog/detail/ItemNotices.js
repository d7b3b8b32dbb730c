// Banners for an item that has an unsent edit, is retired, or has units missing or in repair.
import { useNavigation } from '@react-navigation/native'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Wrench from 'lucide-react-native/icons/wrench'
import { totalHeld } from '../../../../rules/availability.js'
import { isRetired } from '../../../../rules/items.js'
import { useConnection, useOutbox } from '../../../hooks/useReplica.js'
import { useStock } from '../../../hooks/useStock.js'
import { isRejected } from '../../../store/outboxStore.js'
import { joinDetails } from '../../../utils/text.js'
import Banner from '../../common/Banner.js'

export default function ItemNotices({ item }) {
  const navigation = useNavigation()
  const holds = useStock().holdsOn(item.id)
  const isOnline = useConnection((state) => state.isOnline)
  const rejectedEntry = useOutbox(({ entries }) =>
    entries.find((entry) => entry.orderingKey === item.id && isRejected(entry)),
  )
  const missingQty = totalHeld(holds.filter((hold) => hold.reason === 'missing'))
  const repairQty = totalHeld(holds.filter((hold) => hold.reason === 'repair'))

  return (
    <>
      {rejectedEntry && (
        <Banner
          color="danger"
          title="Your edit was not saved"
          message={rejectedEntry.errorMessage}
          buttonProps={{ title: 'Review', onPress: () => navigation.navigate('PendingEdits') }}
        />
      )}
      {item.isPending && !isOnline && !rejectedEntry && (
        <Banner
          color="caution"
          icon={CloudUpload}
          title="Not sent yet"
          message="Saved on this device. It is sent when you are back online."
        />
      )}
      {isRetired(item) && (
        <Banner
          title="Retired"
          message="You own none, so it can’t be booked. Give it a quantity to bring it back."
        />
      )}
      {missingQty + repairQty > 0 && (
        <Banner
          color="caution"
          icon={Wrench}
          title={joinDetails(
            missingQty > 0 && `${missingQty} missing`,
            repairQty > 0 && `${repairQty} in repair`,
          )}
          message="Not counted as available."
          buttonProps={{
            title: 'View',
            label: 'View missing and in repair',
            onPress: () => navigation.navigate('Repairs'),
          }}
        />
      )}
    </>
  )
}
