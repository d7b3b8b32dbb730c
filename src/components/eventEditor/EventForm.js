// The event editor's fields. `children` are rendered above them.
import { eventFormSchema } from '../../../rules/schemas/eventForms.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { confirmRepeats } from '../booking/confirmRepeats.js'
import OfflineBookingBanner from '../booking/OfflineBookingBanner.js'
import FormField from '../common/FormField.js'
import FormScreen from '../common/FormScreen.js'
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard.js'
import EventTimeFields from './EventTimeFields.js'
import SuggestionField from './SuggestionField.js'

const FIELD_NAMES = Object.keys(eventFormSchema.shape)

/** `onSubmit(values, sendRequest)` returns the saved event, or undefined to stay on the form. */
export default function EventForm({ title, initialEvent, onSubmit, onSaved, children }) {
  const defaultValues = Object.fromEntries(FIELD_NAMES.map((name) => [name, initialEvent[name]]))
  const { form, control, isDirty, action, createSubmitHandler } = useSchemaForm(
    eventFormSchema,
    defaultValues,
  )
  const disableGuard = useUnsavedChangesGuard(isDirty)

  const handleSubmit = createSubmitHandler(async (values, sendRequest) => {
    const savedEvent = await onSubmit(values, confirmRepeats(sendRequest))
    if (!savedEvent) return
    disableGuard()
    onSaved(savedEvent)
  })

  function fillClientContact(pastEvent) {
    if (!form.getValues('clientContact')) {
      form.setValue('clientContact', pastEvent.clientContact, { shouldDirty: true })
    }
  }

  return (
    <FormScreen title={title} action={action} onSubmit={handleSubmit}>
      {!action.error && <OfflineBookingBanner />}
      {children}
      <FormField
        control={control}
        name="name"
        label="Event name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('clientName')}
      />
      <FormField
        control={control}
        as={SuggestionField}
        name="clientName"
        eventField="clientName"
        label="Client name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('clientContact')}
        onSelectSuggestion={fillClientContact}
      />
      <FormField
        control={control}
        name="clientContact"
        label="Client contact"
        placeholder="Phone or e-mail"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('venue')}
      />
      <FormField
        control={control}
        as={SuggestionField}
        name="venue"
        eventField="venue"
        label="Venue"
        autoCapitalize="words"
      />
      <EventTimeFields form={form} />
      <FormField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  )
}
