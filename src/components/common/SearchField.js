// A search input that calls `onSearch` with the debounced text.
import debounce from 'lodash.debounce'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { LIMITS } from '../../../rules/limits.js'
import { MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import Icon from './Icon.js'
import IconButton from './IconButton.js'
import { useInputStyle } from './useInputStyle.js'

const DEBOUNCE_MS = 120

/** `onSearch` must be referentially stable, as a state setter is. */
export default function SearchField({ label, placeholder = label, onSearch }) {
  const palette = usePalette()
  const inputStyle = useInputStyle()
  const [text, setText] = useState('')
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch])
  useEffect(() => debouncedSearch.cancel, [debouncedSearch])

  function handleChangeText(nextText) {
    setText(nextText)
    debouncedSearch(nextText)
    if (nextText === '') debouncedSearch.flush()
  }

  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.subtle}
        keyboardAppearance={palette.scheme}
        value={text}
        onChangeText={handleChangeText}
        maxLength={LIMITS.shortText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={StyleSheet.flatten([inputStyle, styles.input, text !== '' && styles.clearableInput])}
      />
      <View style={styles.searchIcon}>
        <Icon source={Search} color="subtle" size={19} />
      </View>
      {text !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label="Clear search"
          onPress={() => handleChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: 46, paddingVertical: 10, paddingLeft: 42 },
  clearableInput: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
})
