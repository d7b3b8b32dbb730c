// An active calendar feed: its address, how to subscribe, and how to renew or end it.
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Copy from 'lucide-react-native/icons/copy'
import Lock from 'lucide-react-native/icons/lock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { Linking, Platform } from 'react-native'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { calendarFeedRequests } from '../../services/requests/importRequests.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import { confirmRequest } from '../common/confirmRequest.js'
import { copyText } from '../common/copyText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Stack from '../common/Stack.js'
import NoteLine from './NoteLine.js'

const RENEWAL = {
  title: 'Get a new link?',
  message: 'The current link stops working. Add the new one to each calendar that uses it.',
  submitTitle: 'Replace link',
  request: calendarFeedRequests.renewFeed(),
}

const DEACTIVATION = {
  title: 'Turn off your feed?',
  message: 'The link stops working, and calendars that use it stop updating.',
  submitTitle: 'Turn off',
  isDestructive: true,
  request: calendarFeedRequests.disableFeed(),
}

/** `onChange` receives the server's response after the feed is renewed or turned off. */
export default function CalendarFeedDetails({ url, onChange }) {
  const action = useAsyncAction()
  // Only iOS has a built-in handler for webcal links.
  const canSubscribe = Platform.OS === 'ios'

  const openCalendarApp = () => Linking.openURL(url.replace(/^https?/, 'webcal'))

  const copyUrl = () => copyText(url, { noun: 'link', successMessage: 'Link copied.' })

  const confirmChange = ({ request, ...sheetProps }) =>
    confirmRequest({
      ...sheetProps,
      onSubmit: async (values, sendRequest) => onChange(await sendRequest(request)),
    })

  return (
    <>
      <Card>
        <Stack gap={6}>
          <AppText variant="label" color="subtle">
            Your private link
          </AppText>
          <AppText selectable variant="smallStrong" color="accent">
            {url}
          </AppText>
        </Stack>
        {canSubscribe && (
          <ActionButton
            icon={CalendarPlus}
            title="Add to Calendar"
            onPress={() => action.runAction(openCalendarApp)}
          />
        )}
        <ActionButton
          variant={canSubscribe ? 'outlined' : 'filled'}
          icon={Copy}
          title="Copy link"
          onPress={() => action.runAction(copyUrl)}
        />
        <NoteLine
          icon={Lock}
          text="Anyone with this link can see your events, venues and client contacts. It stops working if you leave the team."
        />
      </Card>
      <ErrorBanner source={action} />
      <RowGroup
        label="Where to paste it"
        footnote="Calendars check for changes on their own schedule, which can take a day. Festoon always has the latest times."
      >
        <ListRow
          title="Google Calendar"
          subtitle="On its website: Other calendars, then From URL."
        />
        <ListRow
          title="Apple Calendar"
          subtitle="On a Mac: File, then New Calendar Subscription."
        />
        <ListRow title="Outlook" subtitle="Add calendar, then Subscribe from web." />
      </RowGroup>
      <RowGroup>
        <ListRow icon={RefreshCw} title="Get a new link" onPress={() => confirmChange(RENEWAL)} />
        <ListRow
          icon={CalendarX}
          color="danger"
          title="Turn off the feed"
          onPress={() => confirmChange(DEACTIVATION)}
        />
      </RowGroup>
    </>
  )
}
