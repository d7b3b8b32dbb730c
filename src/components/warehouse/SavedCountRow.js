// The counts that are already saved for a line, with the button that corrects them.
import { StyleSheet } from 'react-native'
import { lineById } from '../../../rules/events/lines.js'
import { addCountToLine, COUNT_FIELDS, getCountForTotals } from '../../../rules/warehouse/tally.js'
import { RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useReplica } from '../../hooks/useReplica.js'
import { openSheet } from '../../store/sheetStore.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Stack from '../common/Stack.js'
import CorrectionSheet from './CorrectionSheet.js'
import { formatCounts } from './countFields.js'
import LargeButton from './LargeButton.js'

export default function SavedCountRow({ line, count, onChange }) {
  const palette = usePalette()
  const { recordsStore } = useReplica()
  const isCorrection = COUNT_FIELDS.some((field) => count[field] < 0)

  async function correctCount() {
    const totals = await openSheet(CorrectionSheet, { line, initialCount: count })
    if (!totals) return
    // A sync may have changed the saved counts while the sheet was open.
    const currentLine = lineById(recordsStore.getState().events.get(line.eventId), line.id)
    onChange(getCountForTotals(currentLine, totals))
  }

  return (
    <Stack row style={[styles.row, { backgroundColor: palette.raised }]}>
      <Stack fill gap={2} style={styles.text}>
        <AppText variant="small" color="muted">
          {joinDetails(
            `Saved: ${formatCounts(line)}`,
            line.repairQty > 0 && `${line.repairQty} in repair`,
          )}
        </AppText>
        {isCorrection && (
          <AppText variant="smallStrong" color="caution">
            Correcting to: {formatCounts(addCountToLine(line, count)) || 'none counted'}
          </AppText>
        )}
      </Stack>
      <LargeButton
        variant="link"
        title="Correct"
        label={`Correct ${line.itemName}`}
        onPress={correctCount}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, borderRadius: RADIUS.field },
  text: { paddingVertical: 8 },
})
