// Tells a user who has no workspace about the unsent work left from their last one, and discards it.
import { useEffect, useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import { countUnsentWork } from '../../services/unsentWork.js'
import Banner from '../common/Banner.js'
import { confirmAction } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import { formatUnsentWork } from './formatUnsentWork.js'

function describeOutcome(user, { editCount }) {
  if (user.membershipEndReason === 'workspace_deleted') return 'This work can no longer be saved.'
  if (editCount === 0) return 'If you rejoin, your counts will be waiting.'
  return 'Rejoining sends your edits, even over newer changes.'
}

export default function UnsentWorkBanner({ user }) {
  const { services, discardStoredData } = useDevice()
  const [unsentWork, setUnsentWork] = useState(null)
  const action = useAsyncAction()
  const summary = unsentWork && formatUnsentWork(unsentWork)

  useEffect(() => {
    countUnsentWork(services.storage, user.id)
      .then(setUnsentWork)
      .catch(services.crashReporter.reportError)
  }, [services, user.id])

  async function discardWork() {
    const isConfirmed = await confirmAction({
      title: 'Discard your unsent work?',
      message: `${summary} will be deleted from this device. This can’t be undone.`,
      confirmTitle: 'Discard all',
      cancelTitle: 'Keep',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await discardStoredData(user.id)
    setUnsentWork(null)
  }

  if (!summary) return null
  return (
    <>
      <Banner
        color="caution"
        message={`${summary} not sent. ${describeOutcome(user, unsentWork)}`}
        buttonProps={{
          title: 'Discard',
          label: 'Discard unsent work',
          onPress: () => action.runAction(discardWork),
        }}
      />
      <ErrorBanner source={action} />
    </>
  )
}
