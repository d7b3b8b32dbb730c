// The invite code and the members of the workspace.
import Mail from 'lucide-react-native/icons/mail'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { compareNames } from '../../../../rules/names.js'
import ListRow from '../../../components/common/ListRow.js'
import RowGroup from '../../../components/common/RowGroup.js'
import Screen from '../../../components/common/Screen.js'
import InviteCodeCard from '../../../components/settings/InviteCodeCard.js'
import MemberRow from '../../../components/settings/MemberRow.js'
import { confirmCodeRenewal, inviteByEmail } from '../../../components/settings/teamSheets.js'
import { useCanSendMail } from '../../../hooks/useCanSendMail.js'
import { useIsOwner, useTable } from '../../../hooks/useReplica.js'
import { formatCount } from '../../../utils/text.js'

const ROLE_ORDER = { owner: 0, member: 1 }

const compareMembers = (a, b) =>
  ROLE_ORDER[a.role] - ROLE_ORDER[b.role] || compareNames(a.email, b.email)

export default function TeamScreen() {
  const isOwner = useIsOwner()
  const canSendMail = useCanSendMail()
  const members = [...useTable('members').values()].sort(compareMembers)
  return (
    <Screen title="Team" contentWidth="form">
      <InviteCodeCard />
      {isOwner && (
        <RowGroup
          footnote={
            !canSendMail && 'This server isn’t set up to send e-mail, so share the invite yourself.'
          }
        >
          {canSendMail && <ListRow icon={Mail} title="E-mail an invite" onPress={inviteByEmail} />}
          <ListRow icon={RefreshCw} title="Get a new code" onPress={confirmCodeRenewal} />
        </RowGroup>
      )}
      <RowGroup
        label={formatCount(members.length, 'person')}
        footnote="Members edit the catalog, book events, check in returns and save receipts. Only the Owner manages the team and the business settings, writes off units and voids receipts."
      >
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </Screen>
  )
}
