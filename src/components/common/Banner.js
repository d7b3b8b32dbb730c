// A persistent inline message with an optional button.
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { BORDER_WIDTH } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import ActionButton from './ActionButton.js'
import AppText from './AppText.js'
import Card from './Card.js'
import Icon from './Icon.js'
import Stack from './Stack.js'

const ICONS_BY_COLOR = { danger: CircleAlert, caution: TriangleAlert, positive: CircleCheck }
const HALF_OPACITY_HEX = '80'
// The button moves below the text when it would leave less than this width, at a font scale of 1.
const MIN_TEXT_WIDTH = 110

/** `buttonProps` are ActionButton props. */
export default function Banner({ color = 'muted', icon, title, message, buttonProps }) {
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()
  return (
    <Card
      role={color === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { borderColor: palette[color] + HALF_OPACITY_HEX }]}
    >
      <Icon source={icon ?? ICONS_BY_COLOR[color] ?? Info} color={color} />
      <Stack gap={2} style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {Boolean(title) && <AppText variant="strong">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="small" color={title ? 'muted' : 'foreground'}>
            {message}
          </AppText>
        )}
      </Stack>
      {buttonProps && <ActionButton variant="outlined" small {...buttonProps} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 10,
    borderWidth: BORDER_WIDTH,
  },
  text: { flexGrow: 1, flexShrink: 1 },
})
