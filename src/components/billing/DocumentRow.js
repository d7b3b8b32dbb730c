// A label and its value on the document preview.
import { StyleSheet } from 'react-native'
import Stack from '../common/Stack.js'
import DocumentText from './DocumentText.js'

export default function DocumentRow({ label, value, variant, labelColor = 'muted', style }) {
  return (
    <Stack row wrap gap={0} accessible style={[styles.row, style]}>
      <DocumentText variant={variant} color={labelColor}>
        {label}
      </DocumentText>
      <DocumentText variant={variant} style={styles.value}>
        {value}
      </DocumentText>
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: 6 },
  value: { flexShrink: 1 },
})
