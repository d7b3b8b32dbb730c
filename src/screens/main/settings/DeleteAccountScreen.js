// Deletes the account of a workspace member. An Owner with a team must transfer ownership first.
import Users from 'lucide-react-native/icons/users'
import AccountDeletionForm from '../../../components/account/AccountDeletionForm.js'
import ActionButton from '../../../components/common/ActionButton.js'
import EmptyView from '../../../components/common/EmptyView.js'
import Screen from '../../../components/common/Screen.js'
import { useSession } from '../../../hooks/useDevice.js'
import { useIsOwner, useRecords } from '../../../hooks/useReplica.js'

export default function DeleteAccountScreen({ navigation }) {
  const email = useSession((session) => session.user?.email)
  const isOwner = useIsOwner()
  const hasOtherMembers = useRecords((state) => state.members.size > 1)
  return (
    <Screen title="Delete your account" subtitle={email} contentWidth="form">
      {isOwner && hasOtherMembers ? (
        <EmptyView
          icon={Users}
          title="Your team needs an Owner"
          message="Make another member the Owner, or delete the workspace in Settings. Then you can delete your account."
        >
          <ActionButton title="Choose a new Owner" onPress={() => navigation.navigate('Team')} />
        </EmptyView>
      ) : (
        <AccountDeletionForm />
      )}
    </Screen>
  )
}
