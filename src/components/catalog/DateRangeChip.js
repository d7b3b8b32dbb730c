// The chip that selects the days for which availability is shown.
import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { openSheet } from '../../store/sheetStore.js'
import Chip from '../common/Chip.js'
import DateRangeSheet from './DateRangeSheet.js'

export default function DateRangeChip() {
  const { isCustom, label } = useAvailabilityWindow()
  return (
    <Chip
      role="button"
      title={label}
      label={`Check a date: ${label}`}
      icon={CalendarSearch}
      trailingIcon={ChevronDown}
      isSelected={isCustom}
      onPress={() => openSheet(DateRangeSheet)}
    />
  )
}
