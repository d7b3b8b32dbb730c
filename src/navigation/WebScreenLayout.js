// Hides an unfocused screen on web with `visibility`. The navigators' default, `display: none`,
// makes FlashList measure every row at height 0, render all of them and lose its scroll offset.
import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

export default function WebScreenLayout({ children }) {
  const isFocused = useIsFocused()
  return <View style={[styles.container, !isFocused && styles.hidden]}>{children}</View>
}

const styles = StyleSheet.create({ container: { flex: 1 }, hidden: { visibility: 'hidden' } })
