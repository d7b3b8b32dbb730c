// Units of one item that are missing, in repair or damaged, with the actions that resolve them.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useIsOwner, useRecord, useReplica } from '../../hooks/useReplica.js'
import { formatDay } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import Card from '../common/Card.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import DamageReportRow from './DamageReportRow.js'
import { INCIDENT_KINDS, resolveIncident, WRITE_OFF } from './incidentActions.js'
import LargeButton from './LargeButton.js'
import { ROW_PHOTO_SIZE } from './sizes.js'

export default function IncidentCard({ incident }) {
  const { kind, qty, event, line } = incident
  const navigation = useNavigation()
  const replica = useReplica()
  const item = useRecord('items', line.itemId)
  const itemName = item?.name ?? line.itemName
  const canWriteOff = useIsOwner() && kind !== 'damaged'
  const { suffix, color, resolution } = INCIDENT_KINDS[kind]
  const resolutions = canWriteOff ? [WRITE_OFF, resolution] : [resolution]

  return (
    <Card>
      <ListRow
        title={itemName}
        subtitle={joinDetails(formatDay(event.endAt), event.name)}
        leading={<Photo url={item?.photoUrls[0]} size={ROW_PHOTO_SIZE} />}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        style={styles.header}
      >
        <Tag title={`${qty} ${suffix}`} color={color} />
      </ListRow>
      {kind !== 'missing' &&
        line.damageReports.map((report, index) => <DamageReportRow key={index} report={report} />)}
      <Stack row>
        {resolutions.map((option) => (
          <LargeButton
            key={option.title}
            fill
            variant={option.isDestructive ? 'destructive' : 'outlined'}
            title={option.title}
            label={`${option.title}, ${itemName}`}
            onPress={() => resolveIncident(replica, { ...incident, itemName }, option)}
          />
        ))}
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 0, paddingVertical: 0 } })
