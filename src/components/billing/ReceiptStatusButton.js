// The Owner's menu for marking a saved receipt void or replaced.
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Replace from 'lucide-react-native/icons/replace'
import { billingRequests } from '../../services/requests/billingRequests.js'
import { confirmAction, showMenu } from '../common/dialogs.js'
import IconButton from '../common/IconButton.js'
import { formatReceiptTitle } from './formatReceipt.js'

/** `runAction` comes from the screen's useAsyncAction, which also displays the error. */
export default function ReceiptStatusButton({ receipt, runAction }) {
  const title = formatReceiptTitle(receipt)

  async function changeStatus(status) {
    const isConfirmed = await confirmAction({
      title: `Mark ${title.toLowerCase()} ${status}?`,
      message: 'It keeps its number and stops counting in your totals. This can’t be undone.',
      confirmTitle: `Mark ${status}`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await runAction((sendRequest) =>
      sendRequest(billingRequests.setReceiptStatus(receipt.id, status)),
    )
  }

  const openMenu = () =>
    showMenu(title, [
      {
        icon: Replace,
        title: 'Mark as replaced',
        subtitle: 'Another receipt takes its place.',
        onPress: () => changeStatus('replaced'),
      },
      {
        icon: Ban,
        color: 'danger',
        title: 'Mark as void',
        subtitle: 'It was made by mistake, or nothing is owed.',
        onPress: () => changeStatus('void'),
      },
    ])

  return <IconButton icon={Ellipsis} label="Void or replace" onPress={openMenu} />
}
