// The units on a pull list that come from a supplier and not from a shelf.
import Truck from 'lucide-react-native/icons/truck'
import { StyleSheet, View } from 'react-native'
import { listSubHiredLines } from '../../../rules/warehouse/pullList.js'
import { GAP } from '../../constants/sizes.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'

export default function SubHiredLines({ event }) {
  const lines = listSubHiredLines(event)
  if (lines.length === 0) return null
  return (
    <View style={styles.container}>
      <RowGroup label="Also load, from suppliers">
        {lines.map((line) => (
          <ListRow
            key={line.id}
            icon={Truck}
            title={line.itemName}
            subtitle={`${line.subHiredQty} from ${line.supplier || 'a supplier'}`}
          />
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({ container: { paddingTop: GAP } })
