// The bottom of the document preview: totals and terms. `text` is from formatReceipt.
import { StyleSheet } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import { FORM_PADDING, GAP, RADIUS } from '../../constants/sizes.js'
import Stack from '../common/Stack.js'
import DocumentRow from './DocumentRow.js'
import DocumentText from './DocumentText.js'
import { documentStyles } from './documentStyles.js'

export default function DocumentTotals({ text }) {
  return (
    <Stack gap={6} style={[documentStyles.surface, styles.footer]}>
      {text.summaryRows.map((row) => (
        <DocumentRow key={row.label} {...row} />
      ))}
      <DocumentRow
        variant="headline"
        labelColor="foreground"
        style={styles.total}
        {...text.total}
      />
      {Boolean(text.terms) && (
        <Stack gap={2} style={styles.terms}>
          <DocumentText variant="label" color="accent">
            Terms
          </DocumentText>
          <DocumentText variant="small" color="muted">
            {text.terms}
          </DocumentText>
        </Stack>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: 14,
    paddingBottom: FORM_PADDING,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  total: {
    marginTop: 6,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderColor: PALETTES.light.foreground,
  },
  terms: { marginTop: GAP, padding: GAP, borderRadius: 10, backgroundColor: PALETTES.light.page },
})
