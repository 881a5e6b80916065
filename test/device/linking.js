import { createEmitter } from '../../src/tools/createEmitter'

export function createFakeLinking() {
  const { subscribe, emit } = createEmitter()

  const linking = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    getInitialUrl: async () => linking.initialUrl,
    subscribe,
    async openUrl(url) {
      linking.openedUrls.push(url)
    },
    async openSettings() {
      linking.settingsOpenCount += 1
    },
    simulateLink: emit
  }
  return linking
}
