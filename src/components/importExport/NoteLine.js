// One line of small text with a leading icon.
import { StyleSheet, View } from 'react-native'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'

export default function NoteLine({ icon, iconColor = 'subtle', color = 'muted', text }) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 1 },
  text: { flex: 1 },
})
