// The settings row for the reminder lead time: a menu of presets, or a custom number of hours.
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import { z } from 'zod'
import { reminderLeadHours } from '../../../rules/schemas/reminders.js'
import { typedWholeNumber } from '../../../rules/schemas/typed.js'
import { reminderRequests } from '../../services/requests/reminderRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { formatCount } from '../../utils/text.js'
import { showMenu } from '../common/dialogs.js'
import FormSheet from '../common/FormSheet.js'
import ListRow from '../common/ListRow.js'

const TITLE = 'Reminder lead time'
const PRESET_HOURS = [2, 12, 24, 48, 72, 168]

const customLeadTimeSchema = z.object({ reminderLeadHours: typedWholeNumber(reminderLeadHours) })

function formatLeadTime(hours) {
  const isMultipleDays = hours > 24 && hours % 24 === 0
  return isMultipleDays ? formatCount(hours / 24, 'day') : formatCount(hours, 'hour')
}

const openCustomLeadTimeSheet = (leadHours) =>
  openSheet(FormSheet, {
    title: TITLE,
    schema: customLeadTimeSchema,
    defaultValues: { reminderLeadHours: String(leadHours) },
    fields: [{ name: 'reminderLeadHours', label: 'Hours before the start', inputMode: 'numeric' }],
    onSubmit: (values, sendRequest) => sendRequest(reminderRequests.patchSettings(values)),
  })

export default function LeadTimeRow({ leadHours, onSelectPreset }) {
  const showLeadTimeMenu = () =>
    showMenu(TITLE, [
      ...PRESET_HOURS.map((hours) => ({
        title: `${formatLeadTime(hours)} before`,
        isSelected: hours === leadHours,
        onPress: () => onSelectPreset(hours),
      })),
      {
        title: 'Custom…',
        isSelected: !PRESET_HOURS.includes(leadHours),
        onPress: () => openCustomLeadTimeSheet(leadHours),
      },
    ])

  return (
    <ListRow
      icon={AlarmClock}
      title={TITLE}
      value={formatLeadTime(leadHours)}
      onPress={showLeadTimeMenu}
    />
  )
}
