// The top of the document preview: business, title, client and dates. `text` is from formatReceipt.
import { StyleSheet, View } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import { BORDER_WIDTH, FORM_PADDING, GAP, GUTTER, RADIUS } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import DocumentRow from './DocumentRow.js'
import DocumentText from './DocumentText.js'
import { documentStyles } from './documentStyles.js'

function Detail({ children }) {
  if (!children) return null
  return (
    <DocumentText variant="small" color="muted">
      {children}
    </DocumentText>
  )
}

function Party({ label, name, detail }) {
  return (
    <Stack gap={2} style={styles.party}>
      <DocumentText variant="label" color="accent">
        {label}
      </DocumentText>
      <DocumentText variant="strong">{name}</DocumentText>
      <Detail>{detail}</Detail>
    </Stack>
  )
}

export default function DocumentHeader({ text, status }) {
  const { hasLargeText } = useLayout()
  const statusColor = status === 'draft' ? 'muted' : 'danger'
  return (
    <Stack gap={GUTTER} style={[documentStyles.surface, styles.header]}>
      <Stack row={!hasLargeText} style={styles.business}>
        {Boolean(text.logoUrl) && (
          <Photo url={text.logoUrl} size={56} contentFit="contain" style={styles.logo} />
        )}
        <Stack fill={!hasLargeText} gap={0} style={styles.businessText}>
          <DocumentText variant="section">{text.businessName}</DocumentText>
          <Detail>{text.businessAddress}</Detail>
          <Detail>{text.businessContact}</Detail>
        </Stack>
      </Stack>
      <Stack row>
        <Stack fill gap={0}>
          <DocumentText variant="headline">{text.title}</DocumentText>
          <Detail>{text.issueDate}</Detail>
        </Stack>
        {Boolean(text.statusLabel) && (
          <DocumentText
            variant="label"
            color={statusColor}
            style={[styles.status, { borderColor: PALETTES.light[statusColor] }]}
          >
            {text.statusLabel}
          </DocumentText>
        )}
      </Stack>
      <View style={styles.parties}>
        <Party label={text.clientLabel} name={text.clientName} detail={text.clientContact} />
        <Party label="Event" name={text.eventName} detail={text.venue} />
      </View>
      <Stack gap={hasLargeText ? 8 : 2} style={styles.dates}>
        {text.dateRows.map((row) => (
          <DocumentRow key={row.label} variant="small" {...row} />
        ))}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingTop: FORM_PADDING,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  business: {
    alignItems: 'flex-start',
    paddingBottom: GUTTER,
    borderBottomWidth: 2,
    borderColor: PALETTES.light.accentFill,
  },
  businessText: { alignSelf: 'stretch' },
  logo: { backgroundColor: PALETTES.light.card },
  status: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 6, borderWidth: BORDER_WIDTH },
  parties: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: GAP,
    columnGap: 2 * GAP,
  },
  party: { minWidth: '45%', maxWidth: '100%', flexGrow: 1 },
  dates: { paddingBottom: GUTTER, borderBottomWidth: 1, borderColor: PALETTES.light.foreground },
})
