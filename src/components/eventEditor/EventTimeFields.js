// The four time fields of an event. Moving the start or the end moves the dependent times too.
import Truck from 'lucide-react-native/icons/truck'
import { Fragment } from 'react'
import { useWatch } from 'react-hook-form'
import { dateProblems, movedTimes } from '../../../rules/events/dates.js'
import { DAY, toIso } from '../../../rules/time.js'
import { useIsFontEnlarged } from '../../hooks/useIsFontEnlarged.js'
import { useLayout } from '../../hooks/useLayout.js'
import DateTimeField from '../common/DateTimeField.js'
import FieldRow from '../common/FieldRow.js'
import RowGroup from '../common/RowGroup.js'
import SwitchRow from '../common/SwitchRow.js'

export default function EventTimeFields({ form }) {
  const { isTablet } = useLayout()
  const isFontEnlarged = useIsFontEnlarged()
  const [leavesAt, startAt, endAt, returnDueAt] = useWatch({
    control: form.control,
    name: ['leavesAt', 'startAt', 'endAt', 'returnDueAt'],
  })
  const times = { leavesAt, startAt, endAt, returnDueAt }
  const errors = dateProblems(times)
  const isSideBySide = isTablet && !isFontEnlarged
  const Row = isSideBySide ? FieldRow : Fragment

  function changeTime(fieldName, value) {
    for (const [name, time] of Object.entries(movedTimes(times, { [fieldName]: value }))) {
      form.setValue(name, time, { shouldDirty: true })
    }
  }

  const toggleLeavesAt = (isEnabled) =>
    changeTime('leavesAt', isEnabled ? toIso(Date.parse(startAt) - DAY) : null)

  const getFieldProps = (fieldName) => ({
    value: times[fieldName],
    error: errors[fieldName],
    onChange: (value) => changeTime(fieldName, value),
  })

  return (
    <>
      <Row>
        <DateTimeField label="Starts" fill={isSideBySide} {...getFieldProps('startAt')} />
        <DateTimeField label="Ends" fill={isSideBySide} {...getFieldProps('endAt')} />
      </Row>
      <DateTimeField
        label="Return due"
        hint="The decor is held until then."
        {...getFieldProps('returnDueAt')}
      />
      <RowGroup>
        <SwitchRow
          icon={Truck}
          title="Set up early"
          subtitle="Hold the decor from when it leaves the warehouse."
          value={leavesAt !== null}
          onChange={toggleLeavesAt}
        />
      </RowGroup>
      {leavesAt !== null && (
        <DateTimeField label="Leaves the warehouse" {...getFieldProps('leavesAt')} />
      )}
    </>
  )
}
