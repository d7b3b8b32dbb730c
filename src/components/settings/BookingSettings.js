// The switch for the workspace's `reuseStock` setting.
import { useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useIsOwner, useWorkspace } from '../../hooks/useReplica.js'
import { workspaceRequests } from '../../services/requests/workspaceRequests.js'
import ErrorBanner from '../common/ErrorBanner.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import SwitchRow from '../common/SwitchRow.js'

const TITLE = 'Reuse stock between events'

export default function BookingSettings() {
  const { reuseStock } = useWorkspace()
  const isOwner = useIsOwner()
  const action = useAsyncAction()
  const [requestedValue, setRequestedValue] = useState(reuseStock)

  function saveReuseStock(value) {
    setRequestedValue(value)
    action.runAction((sendRequest) =>
      sendRequest(workspaceRequests.patchWorkspace({ reuseStock: value })),
    )
  }

  return (
    <>
      <RowGroup
        label="Booking"
        footnote="When on, pieces that are back from one event before the next are counted once, so a long booking can span both. Neither way double-books."
      >
        {isOwner ? (
          <SwitchRow
            title={TITLE}
            value={action.isPending ? requestedValue : reuseStock}
            disabled={action.isPending}
            onChange={saveReuseStock}
          />
        ) : (
          <ListRow title={TITLE} value={reuseStock ? 'On' : 'Off'} />
        )}
      </RowGroup>
      <ErrorBanner source={action} />
    </>
  )
}
