// The Reminders group of Settings. Its values belong to the signed-in member, not to the workspace.
import Bell from 'lucide-react-native/icons/bell'
import Mail from 'lucide-react-native/icons/mail'
import { useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useCanSendMail } from '../../hooks/useCanSendMail.js'
import { useCurrentMember } from '../../hooks/useReminders.js'
import { reminderRequests } from '../../services/requests/reminderRequests.js'
import ErrorBanner from '../common/ErrorBanner.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Stack from '../common/Stack.js'
import SwitchRow from '../common/SwitchRow.js'
import LeadTimeRow from './LeadTimeRow.js'
import { usePermissionGuidance } from './usePermissionGuidance.js'

const FOOTNOTE =
  'These are yours alone. You’re also reminded around 7\u00a0am on the day, and daily while a return is late.'
const EMAIL_SUBTITLE = 'Today’s, upcoming and overdue events, at 7\u00a0am.'
const NO_MAILER_SUBTITLE = 'Your server isn’t set up to send e-mail.'

export default function ReminderSettings() {
  const member = useCurrentMember()
  const guidance = usePermissionGuidance()
  const saveAction = useAsyncAction()
  const [submittedChanges, setSubmittedChanges] = useState({})
  const canSendMail = useCanSendMail()
  const settings = saveAction.isPending ? { ...member, ...submittedChanges } : member

  const saveSettings = (changes) =>
    saveAction.runAction((sendRequest) => {
      setSubmittedChanges(changes)
      return sendRequest(reminderRequests.patchSettings(changes))
    })

  return (
    <Stack>
      <RowGroup label="Reminders" footnote={FOOTNOTE}>
        <ListRow
          icon={Bell}
          title="Notifications"
          subtitle={guidance.message}
          value={guidance.permission === 'granted' ? 'On' : 'Off'}
          onPress={guidance.action?.onPress}
        />
        <LeadTimeRow
          leadHours={settings.reminderLeadHours}
          onSelectPreset={(reminderLeadHours) => saveSettings({ reminderLeadHours })}
        />
        <SwitchRow
          icon={Mail}
          title="Morning e-mail"
          subtitle={canSendMail ? EMAIL_SUBTITLE : NO_MAILER_SUBTITLE}
          value={settings.dailyEmail}
          disabled={!canSendMail && !settings.dailyEmail}
          onChange={(dailyEmail) => saveSettings({ dailyEmail })}
        />
      </RowGroup>
      <ErrorBanner source={saveAction} />
    </Stack>
  )
}
