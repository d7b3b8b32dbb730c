// Binds a field to react-hook-form. `as` is any component with `value`, `onChange` and `error` props.
import { useController } from 'react-hook-form'
import TextField from './TextField.js'

export default function FormField({ control, name, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange } = field
  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  )
}
