// One option of a picker. Remaining props go to ListRow.
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import Icon from '../../common/Icon.js'
import ListRow from '../../common/ListRow.js'

export default function OptionRow({ option, selectedId, ...rowProps }) {
  const { title, subtitle, createRecord } = option
  const isSelected = !createRecord && option.id === selectedId
  return (
    <ListRow
      accessible
      role="radio"
      aria-checked={isSelected}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      title={title}
      // Not truncated, because location paths differ only at their end.
      maxTitleLines={0}
      subtitle={subtitle}
      icon={createRecord && Plus}
      color={createRecord ? 'accent' : 'foreground'}
      trailing={isSelected && <Icon source={Check} color="accent" />}
      hasChevron={false}
      {...rowProps}
    />
  )
}
