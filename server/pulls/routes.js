// Ticks on an event’s pull list.

export const pullRoutes = []
