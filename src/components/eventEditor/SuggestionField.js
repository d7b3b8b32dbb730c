// A text field that suggests values of `eventField` from the workspace's events, latest first.
import { useMemo } from 'react'
import { findSuggestedEvents } from '../../../rules/events/eventSearch.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useEventTimeline } from '../../hooks/useEventTimeline.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import Stack from '../common/Stack.js'
import TextField from '../common/TextField.js'

const MAX_SUGGESTIONS = 4

/** `onSelectSuggestion` receives the event that the selected value came from. */
export default function SuggestionField({ eventField, onSelectSuggestion, ...fieldProps }) {
  const { value, onChange } = fieldProps
  const timeline = useEventTimeline()
  const latestEvents = useMemo(() => timeline.map(({ event }) => event).reverse(), [timeline])
  const suggestedEvents = useMemo(
    () => findSuggestedEvents(latestEvents, eventField, value, MAX_SUGGESTIONS),
    [latestEvents, eventField, value],
  )

  function selectSuggestion(event) {
    onChange(event[eventField])
    onSelectSuggestion?.(event)
  }

  return (
    <Stack gap={2}>
      <TextField {...fieldProps} />
      {suggestedEvents.length > 0 && (
        <ChipRow gutter={FORM_PADDING}>
          {suggestedEvents.map((event) => (
            <Chip
              key={event.id}
              role="button"
              title={event[eventField]}
              label={`Use ${event[eventField]}`}
              onPress={() => selectSuggestion(event)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  )
}
