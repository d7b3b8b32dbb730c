// A round icon button. `variant` is 'tonal', 'filled' or 'plain'; `label` is the accessibility label.
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import Icon from './Icon.js'
import Touchable from './Touchable.js'

const VARIANT_COLORS = {
  tonal: { content: 'foreground', background: 'raised' },
  filled: { content: 'onAccent', background: 'accentFill' },
  plain: { content: 'foreground' },
}

export default function IconButton({
  icon,
  variant = 'tonal',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}) {
  const colorStyles = useColorStyles()
  const { content, background } = VARIANT_COLORS[variant]
  return (
    <Touchable
      style={[
        styles.button,
        size !== MIN_TOUCH_SIZE && { width: size, height: size },
        colorStyles.background[background],
        style,
      ]}
      {...props}
    >
      <Icon source={icon} color={content} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
  },
})
