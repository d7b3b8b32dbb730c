// One line of status text. With `onPress` it is a button of full touch height.
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { GUTTER, MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'
import Touchable from '../common/Touchable.js'

export default function StatusLine({ icon, color = 'muted', text, onPress }) {
  const palette = usePalette()
  const Container = onPress ? Touchable : View
  return (
    <View aria-live="polite" style={{ backgroundColor: palette.raised }}>
      <Container onPress={onPress} style={[styles.line, onPress && styles.button]}>
        <Icon source={icon} color={color} size={16} />
        <AppText variant="smallStrong" color={color} style={styles.text}>
          {text}
        </AppText>
        {onPress && <Icon source={ChevronRight} color={color} size={16} />}
      </Container>
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 5,
  },
  button: { minHeight: MIN_TOUCH_SIZE },
  text: { flexShrink: 1 },
})
