// One line of the document preview.
import { StyleSheet, View } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import { formatLine } from './formatReceipt.js'
import { paperStyles } from './paperStyles.js'
import PaperText from './PaperText.js'

export default function DocumentLine({ line, currency }) {
  const { name, qty, unitPrice, lineTotal, photoUrl } = formatLine(line, currency)
  return (
    <View style={paperStyles.surface}>
      <Stack row accessible style={styles.line}>
        {Boolean(photoUrl) && <Photo url={photoUrl} size={48} style={styles.photo} />}
        <Stack fill gap={0}>
          <PaperText>{name}</PaperText>
          <PaperText variant="small" color="muted">
            {qty} × {unitPrice}
          </PaperText>
        </Stack>
        <PaperText variant="strong" align="right" style={styles.amount}>
          {lineTotal}
        </PaperText>
      </Stack>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { paddingVertical: 10, borderBottomWidth: 1, borderColor: PALETTES.light.separator },
  photo: { backgroundColor: PALETTES.light.raised },
  amount: { maxWidth: '50%' },
})
