// One member of the team. The Owner can press another member's row to manage them.
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useIsOwner, useReplica, useWorkspace } from '../../hooks/useReplica.js'
import { formatDay } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import Tag from '../common/Tag.js'
import { showMemberMenu } from './teamSheets.js'

export default function MemberRow({ member }) {
  const palette = usePalette()
  const { hasLargeText } = useLayout()
  const { ownerId } = useWorkspace()
  const isCurrentUser = member.userId === useReplica().userId
  const canManage = useIsOwner() && !isCurrentUser
  const initialBadge = (
    <View aria-hidden style={[styles.initialBadge, { backgroundColor: palette.raised }]}>
      <AppText variant="section" color="accent" maxFontSizeMultiplier={1.3}>
        {member.email[0].toUpperCase()}
      </AppText>
    </View>
  )
  return (
    <ListRow
      leading={!hasLargeText && initialBadge}
      title={member.email}
      subtitle={joinDetails(isCurrentUser && 'You', `Joined ${formatDay(member.joinedAt)}`)}
      onPress={canManage ? () => showMemberMenu(member) : undefined}
    >
      {member.userId === ownerId && <Tag title="Owner" />}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  initialBadge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
})
