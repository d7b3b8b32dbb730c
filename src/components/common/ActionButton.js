// A text button. `variant` is 'filled' (one per screen), 'outlined', 'destructive' or 'link'.
import { ActivityIndicator, StyleSheet } from 'react-native'
import { BORDER_WIDTH, FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Icon from './Icon.js'
import Touchable from './Touchable.js'

const VARIANT_COLORS = {
  filled: { content: 'onAccent', background: 'accentFill', border: 'accentFill' },
  outlined: { content: 'foreground', border: 'outline' },
  destructive: { content: 'danger', border: 'outline' },
  link: { content: 'accent' },
}

/** `label` is the accessibility label. `fill` takes an equal share of a row. */
export default function ActionButton({
  title,
  label = title,
  variant = 'filled',
  icon,
  isPending,
  small,
  fill,
  style,
  ...props
}) {
  const palette = usePalette()
  const colorStyles = useColorStyles()
  const { hasLargeText } = useLayout()
  const { content, background, border } = VARIANT_COLORS[variant]
  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      style={[
        styles.button,
        small && styles.small,
        variant === 'link' && styles.link,
        fill && styles.fill,
        colorStyles.background[background],
        colorStyles.border[border],
        style,
      ]}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden size="small" color={palette[content]} />}
      {icon && !isPending && !hasLargeText && (
        <Icon source={icon} color={content} size={small ? 17 : 19} />
      )}
      <AppText
        variant={small ? 'smallStrong' : 'strong'}
        color={content}
        align="center"
        style={[styles.title, variant === 'filled' && styles.filledTitle]}
      >
        {title}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 12 },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  fill: { flex: 1, minWidth: '30%', alignSelf: 'stretch', paddingHorizontal: 8 },
  title: { flexShrink: 1 },
  filledTitle: { fontFamily: FONT_FAMILIES.extraBold },
})
