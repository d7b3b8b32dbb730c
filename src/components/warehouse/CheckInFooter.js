// The actions of a check-in: All back and Save while counting, then the damage bill and put-away.
import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { countAllAsReturned } from '../../../rules/warehouse/tally.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js'
import { useTallyStore } from '../../hooks/useTally.js'
import Banner from '../common/Banner.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'
import LargeButton from './LargeButton.js'
import TallyWarning from './TallyWarning.js'

/** `totals` is the result of getCheckInTotals, including the unsubmitted counts. */
export default function CheckInFooter({ event, totals, hasTally }) {
  const navigation = useNavigation()
  const { updateCounts, submitTally } = useTallyStore()
  const saveAction = useAsyncAction()
  const isCounting = hasTally || totals.remainingQty > 0
  const isKeyboardVisible = useIsKeyboardVisible()
  const hasNextSteps = !hasTally && !isKeyboardVisible && totals.remainingQty < totals.qty
  const savedTitle = isCounting
    ? `Saved, with ${totals.remainingQty} left to count`
    : 'Event returned'

  const countAllBack = () =>
    updateCounts(event.id, (counts) => countAllAsReturned(event.reservations, counts))

  async function saveCheckIn() {
    Keyboard.dismiss()
    await submitTally(event.id)
    AccessibilityInfo.announceForAccessibility('Check-in saved')
  }

  return (
    <>
      {hasTally && !saveAction.isPending && <TallyWarning event={event} />}
      <ErrorBanner source={saveAction} />
      {hasNextSteps && <Banner color="positive" title={savedTitle} />}
      {hasNextSteps && (
        <Stack row>
          {totals.damagedQty + totals.missingQty > 0 && (
            <LargeButton
              fill
              variant="outlined"
              title="Bill for damage"
              onPress={() => navigation.navigate('DamageReceipt', { eventId: event.id })}
            />
          )}
          <LargeButton
            fill
            variant={isCounting ? 'outlined' : 'filled'}
            title="Put away"
            onPress={() => navigation.navigate('PutAway', { eventId: event.id })}
          />
        </Stack>
      )}
      {isCounting && (
        <Stack row>
          <LargeButton
            fill
            variant="outlined"
            icon={CheckCheck}
            title="All back"
            disabled={totals.remainingQty === 0}
            onPress={countAllBack}
          />
          <LargeButton
            fill
            title="Save"
            disabled={!hasTally}
            isPending={saveAction.isPending}
            onPress={() => saveAction.runAction(saveCheckIn)}
          />
        </Stack>
      )}
    </>
  )
}
