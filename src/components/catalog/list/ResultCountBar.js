// The line above an item list: the result count, "Clear filters", and the multi-select controls.
import { StyleSheet } from 'react-native'
import { LIMITS } from '../../../../rules/limits.js'
import { MIN_TOUCH_SIZE } from '../../../constants/sizes.js'
import { showToast } from '../../../store/toastStore.js'
import { formatCount } from '../../../utils/text.js'
import ActionButton from '../../common/ActionButton.js'
import AppText from '../../common/AppText.js'
import Stack from '../../common/Stack.js'

export default function ResultCountBar({ results, selection, onClearFilters }) {
  function selectAllResults() {
    if (results.length > LIMITS.lines) {
      showToast(`The first ${LIMITS.lines} items are selected, which is the most at one time.`)
    }
    selection.selectItems(results.slice(0, LIMITS.lines).map(({ item }) => item.id))
  }

  return (
    <Stack row gap={16} style={styles.bar}>
      <AppText variant="label" color="subtle" role="status" style={styles.count}>
        {formatCount(results.length, 'item')}
      </AppText>
      {onClearFilters && (
        <ActionButton variant="link" small title="Clear filters" onPress={onClearFilters} />
      )}
      {results.length > 0 && (
        <ActionButton
          variant="link"
          small
          title={selection.isSelecting ? 'Select all' : 'Select'}
          onPress={selection.isSelecting ? selectAllResults : () => selection.selectItems([])}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  count: { flex: 1 },
})
