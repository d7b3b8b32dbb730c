// A menu of actions or options, opened by `showMenu`.
import Check from 'lucide-react-native/icons/check'
import Icon from './Icon.js'
import ListRow from './ListRow.js'
import RowGroup from './RowGroup.js'
import Sheet from './Sheet.js'

export default function MenuSheet({ title, options, onClose }) {
  return (
    <Sheet title={title}>
      <RowGroup>
        {options.map((option) => {
          const { isSelected, ...rowProps } = option
          return (
            <ListRow
              key={option.title}
              hasChevron={false}
              aria-current={isSelected}
              trailing={isSelected && <Icon source={Check} color="accent" />}
              {...rowProps}
              onPress={() => onClose(option)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
