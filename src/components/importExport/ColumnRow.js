// One spreadsheet column, with sample cells and the field that it is imported as.
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { StyleSheet } from 'react-native'
import { IMPORT_FIELDS } from '../../../rules/imports/fields.js'
import { usePalette } from '../../hooks/usePalette.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'
import ListRow from '../common/ListRow.js'
import Stack from '../common/Stack.js'
import { getColumnTitle, IGNORED_FIELD_TITLE, showFieldMenu } from './columnMenus.js'

export default function ColumnRow({ column, field, onChangeField }) {
  const palette = usePalette()
  const fieldTitle = IMPORT_FIELDS[field]?.title ?? IGNORED_FIELD_TITLE
  const fieldColor = field ? 'accent' : 'subtle'
  const samplesText = joinDetails(...column.samples) || 'Empty'
  const fieldBadge = (
    <Stack row gap={4} style={[styles.badge, { backgroundColor: palette.raised }]}>
      <AppText variant="smallStrong" color={fieldColor} style={styles.badgeText}>
        {fieldTitle}
      </AppText>
      <Icon source={ChevronDown} color={fieldColor} size={16} />
    </Stack>
  )
  return (
    <ListRow
      title={getColumnTitle(column)}
      label={`${getColumnTitle(column)}, ${samplesText}: ${fieldTitle}`}
      color={field ? 'foreground' : 'muted'}
      trailing={fieldBadge}
      hasChevron={false}
      onPress={() => showFieldMenu(column, field, onChangeField)}
    >
      <AppText variant="small" color="subtle" numberOfLines={1}>
        {samplesText}
      </AppText>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '52%',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: 16,
  },
  badgeText: { flexShrink: 1 },
})
