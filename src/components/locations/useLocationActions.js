// Adding, renaming, labelling and deleting locations, for the Locations and Location screens.
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import Trash from 'lucide-react-native/icons/trash-2'
import { kindInside } from '../../../rules/locations.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { locationRequests } from '../../services/requests/locationRequests.js'
import { showToast } from '../../store/toastStore.js'
import { promptForName } from '../catalog/promptForName.js'
import { confirmAction, showMenu } from '../common/dialogs.js'
import { formatLocationTitle } from './locationKinds.js'

const NAME_PLACEHOLDERS = { aisle: 'Such as A1', shelf: 'Such as S1', bin: 'Such as B1' }
const NOT_EMPTY_MESSAGE = 'A location can only be deleted when it has no items, shelves or bins.'

/** Prompts for a child of `parent`, or for an aisle when `parent` is undefined. */
export function promptForNewLocation(parent) {
  const kind = kindInside(parent)
  return promptForName({
    title: parent ? `New ${kind} in ${parent.name}` : 'New aisle',
    placeholder: NAME_PLACEHOLDERS[kind],
    buildRequest: (name) => locationRequests.addLocation({ name, kind, parentId: parent?.id }),
  })
}

const promptForRename = (location) =>
  promptForName({
    title: `Rename ${location.kind}`,
    currentName: location.name,
    buildRequest: (name) => locationRequests.renameLocation(location.id, name),
  })

/** Returns `{ openLocationMenu, deleteAction }`. ErrorBanner accepts `deleteAction` as `source`. */
export function useLocationActions({ onDeleted } = {}) {
  const navigation = useNavigation()
  const deleteAction = useAsyncAction()

  async function deleteLocation(location) {
    const title = formatLocationTitle(location)
    const isConfirmed = await confirmAction({
      title: `Delete ${title}?`,
      message: 'It is empty. Its printed label will stop working.',
      confirmTitle: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteAction.runAction(async (sendRequest) => {
      await sendRequest(locationRequests.deleteLocation(location.id))
      showToast(`${title} was deleted.`)
      onDeleted?.()
    })
  }

  /** `isEmpty` is true when `location` has no items and no child locations. */
  function openLocationMenu(location, { isEmpty }) {
    const childKind = kindInside(location)
    return showMenu(formatLocationTitle(location), [
      childKind && {
        title: `Add a ${childKind}`,
        icon: Plus,
        onPress: () => promptForNewLocation(location),
      },
      { title: 'Rename', icon: Pencil, onPress: () => promptForRename(location) },
      {
        title: 'Print label',
        icon: QrCode,
        onPress: () => navigation.navigate('Labels', { locationIds: location.id }),
      },
      {
        title: 'Delete',
        subtitle: !isEmpty && 'Move or delete what is in it first.',
        icon: Trash,
        color: isEmpty ? 'danger' : 'subtle',
        onPress: () => (isEmpty ? deleteLocation(location) : showToast(NOT_EMPTY_MESSAGE)),
      },
    ])
  }

  return { openLocationMenu, deleteAction }
}
