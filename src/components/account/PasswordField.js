// A labelled password input with a button that shows or hides its text.
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { MIN_PASSWORD_LENGTH } from '../../../rules/schemas/accounts.js'
import { MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import FieldContainer from '../common/FieldContainer.js'
import IconButton from '../common/IconButton.js'
import { useInputStyle } from '../common/useInputStyle.js'

/** `isNew` shows the length rule and lets a password manager suggest a password. */
export default function PasswordField({ label, error, isNew, onChange, ...inputProps }) {
  const palette = usePalette()
  const inputStyle = useInputStyle(error)
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FieldContainer
      label={label}
      error={error}
      hint={isNew && `At least ${MIN_PASSWORD_LENGTH} characters.`}
    >
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={onChange}
          selectionColor={palette.accentFill}
          keyboardAppearance={palette.scheme}
          style={StyleSheet.flatten([inputStyle, styles.input])}
          {...inputProps}
        />
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggleButton}
        />
      </View>
    </FieldContainer>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingRight: MIN_TOUCH_SIZE + 6 },
  toggleButton: { position: 'absolute', right: 4 },
})
