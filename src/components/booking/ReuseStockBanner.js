// Explains that `workspace.reuseStock` would clear a shortage, and lets the Owner enable it.
import Repeat from 'lucide-react-native/icons/repeat'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useIsOwner } from '../../hooks/useReplica.js'
import { workspaceRequests } from '../../services/requests/workspaceRequests.js'
import Banner from '../common/Banner.js'
import ErrorBanner from '../common/ErrorBanner.js'

export default function ReuseStockBanner({ shortages, onEnabled }) {
  const isOwner = useIsOwner()
  const action = useAsyncAction()
  const itemNames = shortages
    .filter((shortage) => shortage.fitsWithReuse)
    .map((shortage) => shortage.itemName)
  const explanation = `There is enough of ${itemNames.join(', ')} if the same pieces serve the other events in turn.`

  const enableReuse = () =>
    action.runAction(async (sendRequest) => {
      await sendRequest(workspaceRequests.patchWorkspace({ reuseStock: true }))
      await onEnabled()
    })

  return (
    <>
      <Banner
        color="accent"
        icon={Repeat}
        title="“Reuse stock between events” would fix this"
        message={isOwner ? explanation : `${explanation} The Owner can turn it on in Settings.`}
        buttonProps={
          isOwner && { title: 'Turn on', isPending: action.isPending, onPress: enableReuse }
        }
      />
      <ErrorBanner source={action} />
    </>
  )
}
