// One synonym group. Pressing it edits a workspace group, or starts one from a built-in group.
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'
import { openSheet } from '../../store/sheetStore.js'
import Card from '../common/Card.js'
import Icon from '../common/Icon.js'
import ListRow from '../common/ListRow.js'
import SynonymGroupSheet from './SynonymGroupSheet.js'

/** `groupId` is undefined for a built-in group. */
export default function SynonymGroupCard({ groupId, terms }) {
  const termsText = terms.join(', ')
  const initialText = groupId ? termsText : `${termsText}, `
  return (
    <Card noPadding style={styles.card}>
      <ListRow
        title={terms[0]}
        subtitle={terms.slice(1).join(', ')}
        label={groupId ? `Edit ${termsText}` : `Add a word to ${termsText}`}
        trailing={<Icon source={groupId ? Pencil : Plus} color="subtle" size={18} />}
        hasChevron={false}
        onPress={() => openSheet(SynonymGroupSheet, { groupId, initialText })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: 8 } })
