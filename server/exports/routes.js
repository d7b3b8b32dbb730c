// Taking the data out.

export const exportRoutes = []
