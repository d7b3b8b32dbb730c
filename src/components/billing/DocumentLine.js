// One line of the document preview.
import { StyleSheet, View } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import { useLayout } from '../../hooks/useLayout.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import DocumentText from './DocumentText.js'
import { formatLine } from './formatReceipt.js'
import { documentStyles } from './documentStyles.js'

export default function DocumentLine({ line, currency }) {
  const { name, qty, unitPrice, lineTotal, photoUrl } = formatLine(line, currency)
  const { hasLargeText } = useLayout()
  const amount = (
    <DocumentText variant="strong" align="right">
      {lineTotal}
    </DocumentText>
  )
  return (
    <View style={[documentStyles.surface, styles.overlap]}>
      <Stack row accessible style={styles.line}>
        {Boolean(photoUrl) && <Photo url={photoUrl} size={48} style={styles.photo} />}
        <Stack fill gap={0}>
          <DocumentText>{name}</DocumentText>
          <DocumentText variant="small" color="muted">
            {qty} × {unitPrice}
          </DocumentText>
          {hasLargeText && amount}
        </Stack>
        {!hasLargeText && amount}
      </Stack>
    </View>
  )
}

const styles = StyleSheet.create({
  // The list rounds row heights, and the screen's background would show between the rows.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  line: { paddingVertical: 10, borderBottomWidth: 1, borderColor: PALETTES.light.separator },
  photo: { backgroundColor: PALETTES.light.raised },
})
