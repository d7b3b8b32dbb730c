// One line of a backdrop, with its value and any shortage on the selected dates.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { lineTotal } from '../../../rules/money.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import AdaptiveListRow from '../common/AdaptiveListRow.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Photo from '../common/Photo.js'
import Tag from '../common/Tag.js'

/** `line` comes from useBackdropLines. */
export default function BackdropLineRow({ line: { item, qty, availableQty, shortQty } }) {
  const navigation = useNavigation()
  const formatAmount = useMoneyFormatter()
  const total = lineTotal({ qty, unitPrice: item.rentalPrice })
  return (
    <Card noPadding style={styles.card}>
      <AdaptiveListRow
        title={item.name}
        subtitle={`${qty} × ${formatAmount(item.rentalPrice)}`}
        leading={<Photo url={item.photoUrls[0]} size={52} />}
        trailing={<AppText variant="strong">{formatAmount(total)}</AppText>}
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
        style={styles.row}
      >
        {shortQty > 0 && <Tag color="danger" title={`${availableQty} free, ${shortQty} short`} />}
      </AdaptiveListRow>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: 8 }, row: { paddingLeft: 10 } })
