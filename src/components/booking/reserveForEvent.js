// Opens the "Reserve for event" flow for an item.
import { openSheet } from '../../store/sheetStore.js'
import ReserveItemSheet from './ReserveItemSheet.js'

export const reserveItemForEvent = (navigation, itemId) =>
  openSheet(ReserveItemSheet, {
    itemId,
    onCreateEvent: (params) => navigation.navigate('EventEditor', params),
  })
