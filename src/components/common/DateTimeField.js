// A date and time field that uses the platform's picker. `value` is an ISO string.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { isInRange } from '../../../rules/events/dates.js'
import { LIMITS } from '../../../rules/limits.js'
import { usePalette } from '../../hooks/usePalette.js'
import { formatDateTime } from '../../utils/dates.js'
import AppText from './AppText.js'
import FieldContainer from './FieldContainer.js'
import Touchable from './Touchable.js'
import { useInputStyle } from './useInputStyle.js'

function IosPicker({ label, value, onSelect }) {
  const { scheme, accent } = usePalette()
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      themeVariant={scheme}
      accentColor={accent}
      value={new Date(value)}
      onValueChange={(event, date) => onSelect(date)}
      style={styles.iosPicker}
    />
  )
}

// Android has no combined picker, so the time dialog opens after the date dialog.
function AndroidPicker({ label, value, onSelect, inputStyle }) {
  function openTimeDialog(date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: new Date(value),
      onValueChange: (event, time) =>
        onSelect(moment(date).set({ hour: time.getHours(), minute: time.getMinutes() })),
    })
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      onValueChange: (event, date) => openTimeDialog(date),
    })
  }

  return (
    <Touchable
      label={`${label}: ${formatDateTime(value)}`}
      onPress={openDateDialog}
      style={inputStyle}
    >
      <AppText>{formatDateTime(value)}</AppText>
    </Touchable>
  )
}

function WebPicker({ label, value, onSelect, inputStyle }) {
  const { scheme } = usePalette()
  // A partially typed year, such as 0002, is kept here and not passed to `onSelect`.
  const [partialText, setPartialText] = useState(null)

  function handleChange({ target }) {
    const date = moment(target.value, moment.HTML5_FMT.DATETIME_LOCAL, true)
    setPartialText(isInRange(date) ? null : target.value)
    if (isInRange(date)) onSelect(date)
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      max={`${LIMITS.lastYear}-12-31T23:59`}
      value={partialText ?? moment(value).format(moment.HTML5_FMT.DATETIME_LOCAL)}
      onChange={handleChange}
      onBlur={() => setPartialText(null)}
      style={{
        ...inputStyle,
        paddingBlock: 12,
        width: '100%',
        boxSizing: 'border-box',
        colorScheme: scheme,
      }}
    />
  )
}

const PlatformPicker = { ios: IosPicker, android: AndroidPicker, web: WebPicker }[Platform.OS]

export default function DateTimeField({ label, value, onChange, error, hint, fill }) {
  const inputStyle = useInputStyle(error)
  const handleSelectDate = (date) => onChange(moment(date).startOf('minute').toISOString())
  return (
    <FieldContainer label={label} error={error} hint={hint} fill={fill}>
      <PlatformPicker
        label={label}
        value={value}
        onSelect={handleSelectDate}
        inputStyle={inputStyle}
      />
    </FieldContainer>
  )
}

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'flex-start' } })
