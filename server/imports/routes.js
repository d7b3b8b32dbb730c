// Importing a spreadsheet.

export const importRoutes = []
