// A react-hook-form form validated by a shared zod schema, with an async action for submitting it.
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useAsyncAction } from './useAsyncAction.js'

/**
 * `createSubmitHandler(onSubmit)` returns a press handler that validates the form and then calls
 * `onSubmit(values, sendRequest)`. Field errors from the server are shown on their fields.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) })
  const action = useAsyncAction()

  async function submitValues(onSubmit, values, sendRequest) {
    try {
      await onSubmit(values, sendRequest)
    } catch (error) {
      const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
        ([fieldName]) => fieldName in values,
      )
      if (fieldErrors.length === 0) throw error
      for (const [fieldName, message] of fieldErrors) {
        form.setError(fieldName, { message }, { shouldFocus: true })
      }
    }
  }

  function createSubmitHandler(onSubmit) {
    const submitForm = form.handleSubmit((values) =>
      action.runAction((sendRequest) => submitValues(onSubmit, values, sendRequest)),
    )
    return () => submitForm()
  }

  return {
    form,
    control: form.control,
    isDirty: form.formState.isDirty,
    action,
    createSubmitHandler,
  }
}
