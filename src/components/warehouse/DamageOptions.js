// The repair hold, note and photo for a check-in line with damaged units.
import Camera from 'lucide-react-native/icons/camera'
import { StyleSheet, View } from 'react-native'
import { LIMITS } from '../../../rules/limits.js'
import { damageReportFormSchema } from '../../../rules/schemas/warehouse.js'
import { getRepairableQty, getRepairQty } from '../../../rules/warehouse/tally.js'
import { usePalette } from '../../hooks/usePalette.js'
import { openSheet } from '../../store/sheetStore.js'
import CheckIndicator from '../common/CheckIndicator.js'
import FormSheet from '../common/FormSheet.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import PhotoField from '../common/PhotoField.js'
import CounterRow from './CounterRow.js'

const REPORT_FIELDS = [
  { name: 'damageNote', label: 'What is damaged?', multiline: true, autoFocus: false },
  { name: 'damagePhotoUrl', label: 'Photo', as: PhotoField },
]

export default function DamageOptions({ line, count, onChange }) {
  const palette = usePalette()
  const { damageNote, damagePhotoUrl } = count
  const repairableQty = getRepairableQty(line, count)
  const isHeld = count.maxRepairQty > 0
  const savedCount = line.damageReports.length
  const hint =
    savedCount > 0 ? `${savedCount} saved. Add another` : 'For the repair and the damage bill'

  async function editReport() {
    const report = await openSheet(FormSheet, {
      title: `Damage to ${line.itemName}`,
      schema: damageReportFormSchema,
      defaultValues: { damageNote, damagePhotoUrl },
      fields: REPORT_FIELDS,
      submitTitle: 'Done',
      onSubmit: (values) => values,
    })
    if (report) onChange(report)
  }

  return (
    <View style={[styles.container, { borderColor: palette.separator }]}>
      {repairableQty > 0 && (
        <ListRow
          role="checkbox"
          label={`Hold for repair, ${line.itemName}`}
          aria-checked={isHeld}
          title="Hold for repair"
          subtitle={
            isHeld ? 'Can’t be booked until repaired' : 'Otherwise they can be booked again'
          }
          trailing={<CheckIndicator variant="task" isChecked={isHeld} />}
          hasChevron={false}
          onPress={() => onChange({ maxRepairQty: isHeld ? 0 : LIMITS.quantity })}
          style={styles.row}
        />
      )}
      {isHeld && repairableQty > 1 && (
        <CounterRow
          title="How many to hold"
          color="muted"
          itemName={line.itemName}
          value={getRepairQty(line, count)}
          min={1}
          max={repairableQty}
          onChange={(maxRepairQty) => onChange({ maxRepairQty })}
        />
      )}
      <ListRow
        label={`Note and photo, ${damageNote || hint}, ${line.itemName}`}
        title="Note and photo"
        subtitle={damageNote || hint}
        leading={<Photo url={damagePhotoUrl} size={44} icon={Camera} />}
        onPress={editReport}
        style={styles.row}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { borderTopWidth: 1, paddingTop: 4, marginBottom: -8 },
  row: { paddingLeft: 0, paddingRight: 7 },
})
