// The result of a committed import, with Undo and the next things to do.
import { useNavigation } from '@react-navigation/native'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Images from 'lucide-react-native/icons/images'
import Undo from 'lucide-react-native/icons/undo-2'
import { StyleSheet } from 'react-native'
import { useReplica } from '../../hooks/useReplica.js'
import { formatCount } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import StatsCard from '../common/StatsCard.js'
import CheckIndicator from '../common/CheckIndicator.js'
import { confirmUndoImport } from './confirmUndoImport.js'
import { countWrites, IMPORT_TITLE, toCountStats } from './importText.js'

export default function DoneStep({ importFlow }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const { summary, goToStep } = importFlow
  const { counts } = summary

  async function undoImport() {
    if (await confirmUndoImport(replica, summary)) goToStep('file')
  }

  const footer = (
    <ActionButton
      title="See the catalog"
      onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
    />
  )
  return (
    <Screen title={IMPORT_TITLE} subtitle={summary.fileName} contentWidth="form" footer={footer}>
      <Stack gap={6} style={styles.hero}>
        <CheckIndicator isChecked variant="result" />
        <AppText variant="title" role="heading" aria-level={2} align="center" style={styles.title}>
          {formatCount(countWrites(counts), 'item')} imported
        </AppText>
        <AppText color="muted" align="center">
          {counts.leftOut > 0
            ? `${formatCount(counts.leftOut, 'row')} left out, as shown in the review.`
            : 'No row was left out.'}
        </AppText>
      </Stack>
      <StatsCard stats={toCountStats(counts)} />
      <RowGroup>
        <ListRow
          icon={Images}
          title="Add photos in bulk"
          subtitle="Photos named like an item attach to it."
          onPress={() => navigation.navigate('BulkPhotos')}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Import another file"
          onPress={() => goToStep('file')}
        />
        <ListRow
          icon={Undo}
          title="Undo this import"
          subtitle="Possible until one of its items is changed or booked."
          onPress={undoImport}
        />
      </RowGroup>
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: 28, paddingBottom: 12 },
  title: { marginTop: 12 },
})
