/** Uses the browser's geolocation. `readCount` lets a test confirm that no location was read. */
export function createPreviewLocationProvider() {
  const getPermissionState = async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state

  const getPosition = () =>
    new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject))

  const provider = {
    permissionRequestCount: 0,
    readCount: 0,
    async requestPermission() {
      provider.permissionRequestCount += 1
      const state = await getPermissionState()
      if (state !== 'prompt') return state === 'granted'

      // A browser prompts only as part of a position request.
      return getPosition().then(
        () => true,
        (error) => error.code !== error.PERMISSION_DENIED
      )
    },
    hasPermission: async () => (await getPermissionState()) === 'granted',
    async getCoordinates() {
      provider.readCount += 1
      const { coords } = await getPosition()
      return { lat: coords.latitude, lon: coords.longitude }
    }
  }
  return provider
}
