// A label and its value on the document preview.
import { StyleSheet, View } from 'react-native'
import DocumentText from './DocumentText.js'

export default function DocumentRow({ label, value, variant, labelColor = 'muted', style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <DocumentText variant={variant} color={labelColor}>
        {label}
      </DocumentText>
      <DocumentText variant={variant} style={styles.value}>
        {value}
      </DocumentText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  value: { flexShrink: 1 },
})
