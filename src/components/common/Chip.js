// A filter or option chip, 36 points high inside a 44-point touch target.
import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import AppText from './AppText.js'
import Icon from './Icon.js'
import Touchable from './Touchable.js'

/** Pass `role="button"` for a chip that opens a picker and is not itself a toggle. */
export default function Chip({
  title,
  label = title,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'checkbox',
  ...props
}) {
  const { background, border } = useColorStyles()
  const contentColor = isSelected ? 'onAccent' : 'foreground'
  const colorStyle = isSelected ? [background.accentFill, border.accentFill] : border.outline
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.chip, colorStyle]}>
        {icon && <Icon source={icon} color={contentColor} size={16} />}
        <AppText variant="smallStrong" color={contentColor} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon source={trailingIcon} color={contentColor} size={16} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 328,
    justifyContent: 'center',
    borderRadius: 999,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 999,
    borderWidth: BORDER_WIDTH,
  },
  title: { flexShrink: 1 },
})
