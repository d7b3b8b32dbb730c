// The member's private calendar feed.
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import { useState } from 'react'
import ActionButton from '../../../components/common/ActionButton.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import QueryPlaceholder from '../../../components/common/QueryPlaceholder.js'
import Screen from '../../../components/common/Screen.js'
import CalendarFeedDetails from '../../../components/importExport/CalendarFeedDetails.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useDevice } from '../../../hooks/useDevice.js'
import { useServerQuery } from '../../../hooks/useServerQuery.js'
import { calendarFeedRequests } from '../../../services/requests/importRequests.js'

export default function CalendarFeedScreen() {
  const { serverUrl } = useDevice().services.backendClient
  const query = useServerQuery('/calendar-feed')
  const action = useAsyncAction()
  const [changedFeed, setChangedFeed] = useState(null)
  const feed = changedFeed ?? query.data

  const createFeed = async (sendRequest) =>
    setChangedFeed(await sendRequest(calendarFeedRequests.renewFeed()))

  function renderContent() {
    if (!feed) return <QueryPlaceholder query={query} />
    if (feed.path) {
      return <CalendarFeedDetails url={serverUrl + feed.path} onChange={setChangedFeed} />
    }
    return (
      <EmptyView
        icon={CalendarSync}
        title="See events in your own calendar"
        message="A private link keeps every event and return date in Apple Calendar, Google Calendar or Outlook."
      >
        <ActionButton
          title="Create my link"
          isPending={action.isPending}
          onPress={() => action.runAction(createFeed)}
        />
      </EmptyView>
    )
  }

  return (
    <Screen title="Calendar feed" contentWidth="form">
      <ErrorBanner source={action} />
      {renderContent()}
    </Screen>
  )
}
