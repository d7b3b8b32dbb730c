// One node of the Locations tree: a collapse toggle, the name with its item count, and its actions.
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'
import { kindInside } from '../../../rules/locations.js'
import { GAP, MIN_TOUCH_SIZE, RADIUS } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import { formatCount } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'
import IconButton from '../common/IconButton.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'
import { formatLocationTitle, LOCATION_KIND_ICONS } from './locationKinds.js'

const INDENT_WIDTH = 20

/** The rows of one aisle form a card, which ends at the row with `isLastInAisle`. */
export default function LocationTreeRow({
  location,
  path,
  itemCount,
  hasChildren,
  isCollapsed,
  isLastInAisle,
  onToggle,
  onOpen,
  onAddChild,
  onOpenMenu,
}) {
  const colorStyles = useColorStyles()
  const isAisle = location.kind === 'aisle'
  const childKind = kindInside(location)
  const title = formatLocationTitle(location)
  const countText = formatCount(itemCount, 'item')
  const rowStyle = [
    styles.row,
    styles[location.kind],
    isLastInAisle && styles.lastRow,
    colorStyles.background.card,
    colorStyles.border.separator,
  ]

  return (
    <Stack row gap={0} style={rowStyle}>
      {hasChildren ? (
        <IconButton
          variant="plain"
          icon={isCollapsed ? ChevronRight : ChevronDown}
          label={`${isCollapsed ? 'Expand' : 'Collapse'} ${path}`}
          aria-expanded={!isCollapsed}
          onPress={onToggle}
        />
      ) : (
        <View style={styles.leafIcon}>
          <Icon source={LOCATION_KIND_ICONS[location.kind]} color="subtle" size={18} />
        </View>
      )}
      <Touchable label={`${title}, ${countText}, ${path}`} onPress={onOpen} style={styles.title}>
        <AppText variant={isAisle ? 'section' : 'strong'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {countText}
        </AppText>
      </Touchable>
      {childKind && (
        <IconButton
          variant="plain"
          icon={Plus}
          label={`Add a ${childKind} to ${path}`}
          onPress={onAddChild}
        />
      )}
      <IconButton variant="plain" icon={Ellipsis} label={`Menu for ${path}`} onPress={onOpenMenu} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: 4 },
  aisle: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  shelf: { borderTopWidth: 1, paddingLeft: INDENT_WIDTH },
  bin: { borderTopWidth: 1, paddingLeft: 2 * INDENT_WIDTH },
  lastRow: {
    marginBottom: GAP,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  leafIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  title: { flex: 1, minWidth: 0, minHeight: 54, justifyContent: 'center', paddingVertical: 6 },
})
