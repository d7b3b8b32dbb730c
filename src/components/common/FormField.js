// Binds a field to react-hook-form. `as` is any component with `value`, `onChange` and `error` props.
import { memo } from 'react'
import { useController } from 'react-hook-form'
import TextField from './TextField.js'

/** The error of an array or object value is a tree, with a message at each invalid element. */
function findErrorMessage(error) {
  if (!error) return undefined
  return error.message ?? Object.values(error).map(findErrorMessage).find(Boolean)
}

function FormField({ control, name, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange } = field
  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      error={findErrorMessage(fieldState.error)}
      {...props}
    />
  )
}

// useForm re-renders its owner once after the mount, and again on each change of the form's state.
export default memo(FormField)
