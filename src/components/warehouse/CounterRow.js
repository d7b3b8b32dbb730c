// A large stepper with its title. `itemName` makes the accessibility label unique.
import { StyleSheet } from 'react-native'
import AppText from '../common/AppText.js'
import Stack from '../common/Stack.js'
import Stepper from '../common/Stepper.js'

/** `isColumn` puts the title above the stepper, for counters that share one row. */
export default function CounterRow({ title, itemName, color, isColumn, ...stepperProps }) {
  return (
    <Stack row={!isColumn} fill={isColumn} gap={4} style={styles.container}>
      <AppText variant="strong" color={color} style={styles.title}>
        {title}
      </AppText>
      <Stepper large label={`${title}, ${itemName}`} {...stepperProps} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
})
