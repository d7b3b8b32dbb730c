// Reveals more entries of a section of Home. It renders nothing once all of them are visible.
import ActionButton from '../common/ActionButton.js'

const GROWTH_FACTOR = 3

export default function ShowMoreButton({ totalCount, visibleCount, onChangeVisibleCount }) {
  const hiddenCount = totalCount - visibleCount
  if (hiddenCount <= 0) return null
  return (
    <ActionButton
      variant="link"
      title={`Show more (${hiddenCount})`}
      onPress={() => onChangeVisibleCount(visibleCount * GROWTH_FACTOR)}
    />
  )
}
