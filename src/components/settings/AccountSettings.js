// The account rows of Settings, followed by the destructive actions.
import { useNavigation } from '@react-navigation/native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash-2'
import UserX from 'lucide-react-native/icons/user-x'
import { useDevice } from '../../hooks/useDevice.js'
import { useIsOwner, useWorkspace } from '../../hooks/useReplica.js'
import { resetBrowserPath } from '../../services/browserPath.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import { confirmSignOut } from '../sync/confirmSignOut.js'
import { changePassword, confirmLeave, confirmWorkspaceDeletion } from './accountSheets.js'

export default function AccountSettings() {
  const navigation = useNavigation()
  const device = useDevice()
  const workspace = useWorkspace()
  const isOwner = useIsOwner()

  async function requestSignOut() {
    await confirmSignOut(device)
    if (!device.sessionStore.getState().user) resetBrowserPath()
  }

  return (
    <>
      <RowGroup label="Account">
        <ListRow icon={KeyRound} title="Change password" onPress={changePassword} />
        <ListRow icon={LogOut} title="Sign out" hasChevron={false} onPress={requestSignOut} />
      </RowGroup>
      <RowGroup
        footnote={isOwner && 'To leave this workspace, first make another member its Owner.'}
      >
        {isOwner ? (
          <ListRow
            icon={Trash}
            color="danger"
            title="Delete workspace"
            onPress={() => confirmWorkspaceDeletion(device, workspace)}
          />
        ) : (
          <ListRow
            icon={DoorOpen}
            color="danger"
            title="Leave workspace"
            onPress={() => confirmLeave(device, workspace)}
          />
        )}
        <ListRow
          icon={UserX}
          color="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  )
}
