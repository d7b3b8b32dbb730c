// The display title and palette key of each event status.

export const EVENT_STATUS_DISPLAY = {
  draft: { title: 'Tentative', color: 'tentative' },
  booked: { title: 'Booked', color: 'positive' },
  out: { title: 'Out', color: 'accent' },
  returned: { title: 'Returned', color: 'muted' },
  closed: { title: 'Closed', color: 'subtle' },
  cancelled: { title: 'Cancelled', color: 'subtle' },
}
