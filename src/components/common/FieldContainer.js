// Wraps an input with its label above and its error or hint below.
import AppText from './AppText.js'
import Stack from './Stack.js'

export default function FieldContainer({ label, error, hint, fill, children }) {
  return (
    <Stack gap={7} fill={fill}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {Boolean(error || hint) && (
        <AppText
          variant="small"
          color={error ? 'danger' : 'subtle'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </AppText>
      )}
    </Stack>
  )
}
