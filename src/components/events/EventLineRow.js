// One line of an event. `qty` is the part of the line that belongs to the enclosing backdrop group.
import { StyleSheet } from 'react-native'
import { lineTotal } from '../../../rules/money.js'
import { standingOf } from '../../../rules/standing.js'
import { BORDER_WIDTH } from '../../constants/sizes.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useStock } from '../../hooks/useStock.js'
import { openSheet } from '../../store/sheetStore.js'
import { joinDetails } from '../../utils/text.js'
import AdaptiveListRow from '../common/AdaptiveListRow.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Photo from '../common/Photo.js'
import Tag from '../common/Tag.js'
import { describeOutcomes } from '../warehouse/countFields.js'
import LineEditorSheet from './LineEditorSheet.js'

const describeCounts = (line) =>
  joinDetails(
    line.subHiredQty > 0 &&
      `${line.subHiredQty} sub-hired${line.supplier && ` from ${line.supplier}`}`,
    ...describeOutcomes([line]),
  )

export default function EventLineRow({ event, line, qty }) {
  const palette = usePalette()
  const stock = useStock()
  const formatAmount = useMoneyFormatter()
  const item = stock.items.get(line.itemId)
  const { shortBy } = standingOf(stock, event, line)
  const countsText = describeCounts(line)

  return (
    <Card noPadding style={[styles.card, shortBy > 0 && { borderColor: palette.danger }]}>
      <AdaptiveListRow
        title={item?.name ?? line.itemName}
        subtitle={joinDetails(
          `${qty} × ${formatAmount(line.unitPrice)}`,
          qty < line.qty && `${line.qty} in all`,
        )}
        leading={<Photo url={item?.photoUrls[0]} size={52} />}
        trailing={<AppText variant="strong">{formatAmount(lineTotal({ ...line, qty }))}</AppText>}
        hasChevron={false}
        onPress={() => openSheet(LineEditorSheet, { event, line })}
        style={styles.row}
      >
        {Boolean(countsText) && (
          <AppText variant="small" color="muted">
            {countsText}
          </AppText>
        )}
        {shortBy > 0 && <Tag color="danger" title={`${shortBy} short`} />}
      </AdaptiveListRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, borderWidth: BORDER_WIDTH, borderColor: 'transparent' },
  row: { paddingLeft: 8, paddingVertical: 8 },
})
