// The sticky footer of a detail screen: an optional amount, then the action buttons.
import { StyleSheet } from 'react-native'
import AppText from './AppText.js'
import Stack from './Stack.js'

export default function ActionBar({ label, amount, children }) {
  return (
    <Stack row wrap>
      {Boolean(label) && (
        <Stack gap={0} accessible style={styles.amount}>
          <AppText variant="label" color="subtle">
            {label}
          </AppText>
          <AppText variant="headline">{amount}</AppText>
        </Stack>
      )}
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({ amount: { minWidth: '34%', flexShrink: 1 } })
