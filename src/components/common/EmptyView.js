// The placeholder for an empty list. `children` are the buttons for the next step.
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Icon from './Icon.js'
import Stack from './Stack.js'

export default function EmptyView({ icon, title, message, children }) {
  const palette = usePalette()
  return (
    <Stack gap={8} style={styles.container}>
      <View style={[styles.iconBackground, { backgroundColor: palette.raised }]}>
        <Icon source={icon} color="accent" size={30} />
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      )}
      {children && <Stack style={styles.buttons}>{children}</Stack>}
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  iconBackground: { padding: 19, borderRadius: 999, marginBottom: 8 },
  buttons: { minWidth: 220, marginTop: 12 },
})
