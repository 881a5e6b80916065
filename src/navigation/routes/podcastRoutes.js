export const podcastRoutes = []
