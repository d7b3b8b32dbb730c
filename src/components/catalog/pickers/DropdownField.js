// A form field that selects or creates a record. `value` is its id and `valueTitle` its display text.
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useEffect, useId, useRef, useState } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { openSheet } from '../../../store/sheetStore.js'
import { resolveOptionId } from '../../../utils/options.js'
import AppText from '../../common/AppText.js'
import FieldContainer from '../../common/FieldContainer.js'
import Icon from '../../common/Icon.js'
import Touchable from '../../common/Touchable.js'
import { useInputStyle } from '../../common/useInputStyle.js'
import OptionDropdown from './OptionDropdown.js'
import OptionSheet from './OptionSheet.js'
import { useListPosition } from './useListPosition.js'

export default function DropdownField({
  label,
  placeholder,
  value,
  valueTitle,
  onChange,
  error,
  searchLabel,
  searchPlaceholder,
  searchOptions,
}) {
  const fieldRef = useRef(null)
  const dropdownRef = useRef(null)
  const triggerRef = useRef(null)
  const listId = useId()
  const [isOpen, setIsOpen] = useState(false)
  const listPosition = useListPosition(fieldRef, isOpen)
  const selectAction = useAsyncAction()
  const errorMessage = error ?? selectAction.error?.message
  const inputStyle = useInputStyle(errorMessage)
  const pickerProps = { searchLabel, searchOptions, selectedId: value }

  // On web, the list's autofocused input prevents its Modal from restoring the focus on close.
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOpen) return undefined
    const trigger = triggerRef.current
    return () => trigger.focus()
  }, [isOpen])

  const selectOption = (option) =>
    selectAction.runAction(async () => onChange(await resolveOptionId(option)))

  async function openPicker() {
    // The library wraps its list in one accessible view, which hides the options from VoiceOver.
    const needsSheet = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled())
    if (needsSheet) {
      const option = await openSheet(OptionSheet, { title: label, ...pickerProps })
      if (option) await selectOption(option)
    } else {
      dropdownRef.current.open()
    }
  }

  function handleKeyDown(event) {
    if (event.key !== 'ArrowDown' && event.key !== ' ') return
    event.preventDefault()
    openPicker()
  }

  return (
    <View ref={fieldRef} collapsable={false}>
      <FieldContainer label={label} error={errorMessage}>
        <View>
          <OptionDropdown
            ref={dropdownRef}
            listId={listId}
            isOpen={isOpen}
            position={listPosition}
            searchPlaceholder={searchPlaceholder}
            onSelect={selectOption}
            onOpenChange={setIsOpen}
            {...pickerProps}
          />
          <Touchable
            ref={triggerRef}
            role="combobox"
            label={`${label}: ${valueTitle || placeholder}`}
            aria-expanded={isOpen}
            aria-controls={isOpen ? listId : undefined}
            aria-haspopup="dialog"
            onPress={openPicker}
            onKeyDown={Platform.OS === 'web' ? handleKeyDown : undefined}
            style={[inputStyle, styles.trigger]}
          >
            <AppText
              color={valueTitle ? 'foreground' : 'subtle'}
              numberOfLines={3}
              style={styles.title}
            >
              {valueTitle || placeholder}
            </AppText>
            <Icon source={ChevronDown} color="muted" size={18} />
          </Touchable>
        </View>
      </FieldContainer>
    </View>
  )
}

const styles = StyleSheet.create({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontSize: 16 },
})
