// The top of Settings: the business, the signed-in user and the link to the team.
import { useNavigation } from '@react-navigation/native'
import Store from 'lucide-react-native/icons/store'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet } from 'react-native'
import { useSession } from '../../hooks/useDevice.js'
import { useIsOwner, useRecords, useWorkspace } from '../../hooks/useReplica.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'

export default function WorkspaceSummary() {
  const navigation = useNavigation()
  const { name, logoUrl } = useWorkspace()
  const isOwner = useIsOwner()
  const email = useSession((session) => session.user?.email)
  const memberCount = useRecords((state) => state.members.size)
  return (
    <RowGroup>
      <Stack row gap={14} style={styles.header}>
        <Photo url={logoUrl} size={64} contentFit="contain" icon={Store} />
        <Stack fill gap={3}>
          <AppText variant="section" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="small" color="muted">
            {email}
          </AppText>
          <Tag title={isOwner ? 'Owner' : 'Member'} />
        </Stack>
      </Stack>
      <ListRow
        icon={Users}
        title="Members and invite code"
        value={String(memberCount)}
        onPress={() => navigation.navigate('Team')}
      />
    </RowGroup>
  )
}

const styles = StyleSheet.create({ header: { padding: 14 } })
