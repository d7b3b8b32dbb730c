// A saved damage note with its photo, which opens at full size.
import { StyleSheet } from 'react-native'
import { RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { openSheet } from '../../store/sheetStore.js'
import { formatDateTime } from '../../utils/dates.js'
import AppText from '../common/AppText.js'
import Photo from '../common/Photo.js'
import PhotoSheet from '../common/PhotoSheet.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'
import { LARGE_TOUCH_SIZE } from './sizes.js'

export default function DamageReportRow({ report }) {
  const palette = usePalette()
  return (
    <Stack row style={[styles.row, { backgroundColor: palette.raised }]}>
      <Stack fill gap={2}>
        <AppText>{report.note || 'Photo of the damage'}</AppText>
        <AppText variant="small" color="subtle">
          {formatDateTime(report.at)}
        </AppText>
      </Stack>
      {Boolean(report.photoUrl) && (
        <Touchable
          label="View the damage photo"
          onPress={() =>
            openSheet(PhotoSheet, {
              title: 'Damage',
              subtitle: report.note,
              url: report.photoUrl,
              label: 'Photo of the damage',
            })
          }
        >
          <Photo url={report.photoUrl} size={LARGE_TOUCH_SIZE} />
        </Touchable>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.field },
})
