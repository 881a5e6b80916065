export function createFakeSharing() {
  const sharing = {
    sharedLinks: [],
    clipboardText: null,
    async shareLink(link) {
      sharing.sharedLinks.push(link)
    },
    copyText(text) {
      sharing.clipboardText = text
    }
  }
  return sharing
}
