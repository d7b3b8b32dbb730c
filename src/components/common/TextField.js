// A labelled TextInput. Remaining props go to the TextInput.
import { StyleSheet, TextInput } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import FieldContainer from './FieldContainer.js'
import { useInputStyle } from './useInputStyle.js'

export default function TextField({ label, error, hint, fill, onChange, ...inputProps }) {
  const palette = usePalette()
  const inputStyle = useInputStyle(error)
  return (
    <FieldContainer label={label} error={error} hint={hint} fill={fill}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={palette.subtle}
        selectionColor={palette.accentFill}
        keyboardAppearance={palette.scheme}
        style={[inputStyle, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldContainer>
  )
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } })
