// A list or settings row: an icon, a title and subtitle, a value and a chevron.
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { GAP, RADIUS } from '../../constants/sizes.js'
import AppText from './AppText.js'
import Icon from './Icon.js'
import Stack from './Stack.js'
import Touchable from './Touchable.js'

/** `leading`, `trailing` and `children` are slots. A row with `onPress` must not contain controls. */
export default function ListRow({
  title,
  maxTitleLines = 3,
  subtitle,
  value,
  icon,
  color = 'foreground',
  leading,
  trailing,
  hasChevron = true,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon source={icon} color={color === 'foreground' ? 'muted' : color} />}
      {leading}
      <Stack fill gap={2}>
        <AppText variant="strong" color={color} numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Stack>
      {Boolean(value) && (
        <AppText color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {props.onPress && hasChevron && <Icon source={ChevronRight} color="subtle" size={18} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
    // Keeps the focus ring inside the corners of a surrounding card.
    borderRadius: RADIUS.card,
  },
  value: { maxWidth: '48%' },
})
