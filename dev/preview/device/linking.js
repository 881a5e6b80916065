import { createEmitter } from '../../../src/tools/createEmitter'

/** The page's `link` query parameter is the link that launched the app. */
export function createPreviewLinking() {
  const { subscribe, emit } = createEmitter()

  return {
    getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
    subscribe,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener')
    },
    async openSettings() {
      window.alert("On a phone, this opens Kilocycle's page in Settings.")
    },
    simulateLink: emit
  }
}
