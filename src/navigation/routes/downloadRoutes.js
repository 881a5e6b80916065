export const downloadRoutes = []
