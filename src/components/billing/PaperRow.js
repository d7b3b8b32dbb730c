// A label and its value on the document preview.
import { StyleSheet } from 'react-native'
import Stack from '../common/Stack.js'
import PaperText from './PaperText.js'

export default function PaperRow({ label, value, variant, labelColor = 'muted', style }) {
  return (
    <Stack row wrap gap={6} accessible style={style}>
      <PaperText variant={variant} color={labelColor}>
        {label}
      </PaperText>
      <PaperText variant={variant} style={styles.value}>
        {value}
      </PaperText>
    </Stack>
  )
}

const styles = StyleSheet.create({
  value: { marginLeft: 'auto', flexShrink: 1 },
})
