export function createFakeLocationProvider() {
  const provider = {
    isGranted: true,
    coordinates: { lat: 51.5, lon: -0.12 },
    permissionRequestCount: 0,
    readCount: 0,
    async requestPermission() {
      provider.permissionRequestCount += 1
      return provider.isGranted
    },
    hasPermission: async () => provider.isGranted,
    async getCoordinates() {
      provider.readCount += 1
      return provider.coordinates
    }
  }
  return provider
}
