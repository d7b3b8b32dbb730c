// The put-away list of an event whose lines are loaded. Its ticks are stored only on this device.
import { useNavigation } from '@react-navigation/native'
import Warehouse from 'lucide-react-native/icons/warehouse'
import { useMemo } from 'react'
import { listPutAwayRows } from '../../../rules/warehouse/putAway.js'
import { useNow } from '../../hooks/useNow.js'
import { useTable } from '../../hooks/useReplica.js'
import { useStoredState } from '../../hooks/useStoredState.js'
import { useWalkingOrder } from '../../hooks/useWalkingOrder.js'
import { toggleSetElement } from '../../utils/sets.js'
import AppText from '../common/AppText.js'
import EmptyView from '../common/EmptyView.js'
import Screen from '../common/Screen.js'
import Tag from '../common/Tag.js'
import ChecklistCard from './ChecklistCard.js'
import GroupedList from './GroupedList.js'
import LargeButton from './LargeButton.js'
import OpenEventButton from './OpenEventButton.js'
import ProgressSummary from './ProgressSummary.js'
import { formatPutAwayInstruction } from './warehouseText.js'

const MAX_STORED_TICKS = 2000

export default function PutAwayList({ event }) {
  const navigation = useNavigation()
  const now = useNow()
  const events = useTable('events')
  const rows = useWalkingOrder(
    useMemo(() => listPutAwayRows(event, [...events.values()], now), [event, events, now]),
  )
  const [storedTicks, setStoredTicks] = useStoredState('putAwayTicks')
  const ticks = new Set(storedTicks)
  // The key includes `qty`, so that a later check-in of more units clears the tick.
  const getTickKey = (row) => `${event.id}/${row.itemId}/${row.qty}`
  const isChecked = (row) => ticks.has(getTickKey(row))

  function toggleRow(row) {
    const nextTicks = toggleSetElement(ticks, getTickKey(row))
    setStoredTicks([...nextTicks].slice(-MAX_STORED_TICKS))
  }

  function renderRow(row) {
    const instruction = formatPutAwayInstruction(row, now)
    return (
      <ChecklistCard
        row={row}
        label={`${row.itemName}, ${instruction}`}
        isChecked={isChecked(row)}
        onPress={() => toggleRow(row)}
      >
        <AppText color={isChecked(row) ? 'subtle' : 'muted'}>{instruction}</AppText>
        {row.allocations.length > 0 && <Tag title="Goes out again soon" />}
      </ChecklistCard>
    )
  }

  return (
    <Screen
      title="Put away"
      subtitle={event.name}
      scrollable={rows.length === 0}
      footer={rows.length > 0 && <LargeButton title="Done" onPress={navigation.popToTop} />}
    >
      {rows.length === 0 ? (
        <EmptyView
          icon={Warehouse}
          title="Nothing to put away"
          message="Items show here once they are checked in."
        >
          <OpenEventButton eventId={event.id} />
        </EmptyView>
      ) : (
        <>
          <ProgressSummary
            completedCount={rows.filter(isChecked).length}
            totalCount={rows.length}
            suffix="put away"
          />
          <GroupedList rows={rows} renderRow={renderRow} />
        </>
      )}
    </Screen>
  )
}
