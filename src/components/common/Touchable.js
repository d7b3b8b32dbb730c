// The base pressable: it has an accessibility role and lowers its opacity while pressed.
import { Platform, Pressable, StyleSheet } from 'react-native'

const TOGGLE_ROLES = ['checkbox', 'radio', 'tab']

/** `label` is the accessibility label. `onPress` is called with no arguments. */
export default function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // On web, Pressable handles the space key only for role="button".
  const needsKeyHandler = Platform.OS === 'web' && !disabled && TOGGLE_ROLES.includes(role)

  function handleKeyDown(event) {
    if (event.key !== ' ') return
    event.preventDefault()
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={needsKeyHandler ? handleKeyDown : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } })
