import Clipboard from '@react-native-clipboard/clipboard'
import Share from 'react-native-share'

/**
 * @typedef {object} Sharing
 * @property {(link: { title: string, url: string }) => Promise<void>} shareLink Opens the system
 *   share sheet. Also resolves when the user dismisses it.
 * @property {(text: string) => void} copyText
 */

/** @returns {Sharing} */
export function createSharing() {
  return {
    async shareLink({ title, url }) {
      await Share.open({ title, message: title, url, failOnCancel: false })
    },
    copyText: (text) => Clipboard.setString(text)
  }
}
