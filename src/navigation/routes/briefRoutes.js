export const briefRoutes = []
