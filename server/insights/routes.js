// Reports on what was billed, lost and wanted.

export const insightRoutes = []
