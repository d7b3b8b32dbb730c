// The searchable list of a DropdownField, opened through `ref` and as wide as its parent view.
// The library's own trigger has no accessibility role, so it is hidden and serves only as the anchor.
import { useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Dropdown } from 'react-native-element-dropdown'
import { GAP, RADIUS } from '../../../constants/sizes.js'
import { usePalette } from '../../../hooks/usePalette.js'
import TextField from '../../common/TextField.js'
import OptionRow from './OptionRow.js'

const INDEX_DELTAS_BY_KEY = { ArrowDown: 1, ArrowUp: -1 }
const NO_ACTIVE_INDEX = -1

function scrollOptionIntoView(element) {
  if (Platform.OS === 'web') element?.scrollIntoView({ block: 'nearest' })
}

/** `position` comes from useListPosition. */
export default function OptionDropdown({
  ref,
  listId,
  isOpen,
  position,
  searchLabel,
  searchPlaceholder,
  searchOptions,
  selectedId,
  onSelect,
  onOpenChange,
}) {
  const palette = usePalette()
  const [query, setQuery] = useState('')
  const [activeIndex, setActiveIndex] = useState(NO_ACTIVE_INDEX)
  const { options, problem } = useMemo(
    () => (isOpen ? searchOptions(query) : { options: [] }),
    [isOpen, searchOptions, query],
  )
  const activeOption = options[activeIndex]

  function changeQuery(text) {
    setQuery(text)
    setActiveIndex(text.trim() === '' ? NO_ACTIVE_INDEX : 0)
  }

  function handleKeyPress(event) {
    const indexDelta = INDEX_DELTAS_BY_KEY[event.nativeEvent.key]
    if (!indexDelta) return
    event.preventDefault()
    setActiveIndex(Math.max(0, Math.min(options.length - 1, activeIndex + indexDelta)))
  }

  function selectActiveOption() {
    if (!activeOption) return
    onSelect(activeOption)
    ref.current.close()
  }

  function handleListClose() {
    changeQuery('')
    onOpenChange(false)
  }

  // The library has no prop for the accessibility label of its Modal.
  function labelDialog(element) {
    if (Platform.OS === 'web') {
      element?.closest('[aria-modal]').setAttribute('aria-label', searchLabel)
    }
  }

  const renderSearchInput = () => (
    <View ref={labelDialog} style={styles.search}>
      <TextField
        role="searchbox"
        label={searchLabel}
        placeholder={searchPlaceholder}
        error={options.length === 0 ? problem : undefined}
        value={query}
        onChange={changeQuery}
        onKeyPress={handleKeyPress}
        onSubmitEditing={selectActiveOption}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
      />
    </View>
  )

  const renderOption = (option) => (
    <OptionRow
      ref={option === activeOption ? scrollOptionIntoView : undefined}
      option={option}
      selectedId={selectedId}
      style={option === activeOption && { backgroundColor: palette.raised }}
    />
  )

  return (
    <Dropdown
      ref={ref}
      mode="auto"
      search
      inverted={false}
      autoScroll={false}
      data={options}
      labelField="title"
      valueField="title"
      placeholder=""
      selectedTextProps={{ 'aria-hidden': true, numberOfLines: 1 }}
      flatListProps={{ id: listId, role: 'radiogroup', accessibilityLabel: 'Choices' }}
      renderInputSearch={renderSearchInput}
      renderItem={renderOption}
      renderRightIcon={() => null}
      onChange={onSelect}
      onFocus={() => onOpenChange(true)}
      onBlur={handleListClose}
      activeColor={palette.raised}
      backgroundColor={palette.scrim}
      style={[StyleSheet.absoluteFill, styles.anchor]}
      containerStyle={[
        styles.list,
        position,
        { backgroundColor: palette.card, borderColor: palette.outline },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  anchor: Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
  // The library would place the list below its anchor, where the keyboard can cover it.
  list: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  search: { padding: GAP },
})
