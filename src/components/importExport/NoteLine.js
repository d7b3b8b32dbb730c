// One line of small text with a leading icon.
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { TEXT_STYLES } from '../../constants/sizes.js'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'

export default function NoteLine({ icon, iconColor = 'subtle', color = 'muted', text }) {
  const lineHeight = TEXT_STYLES.small.lineHeight * useWindowDimensions().fontScale
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon source={icon} color={iconColor} size={16} />
      </View>
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
})
