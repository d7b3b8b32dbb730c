// Each member’s calendar feed.

export const calendarRoutes = []
