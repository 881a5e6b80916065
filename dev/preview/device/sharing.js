/** Desktop browsers lack a share sheet, so a shared link is recorded in `sharedLinks`. */
export function createPreviewSharing() {
  const sharedLinks = []

  return {
    sharedLinks,
    async shareLink(link) {
      sharedLinks.push(link)
      await navigator.share?.(link)
    },
    copyText(text) {
      navigator.clipboard.writeText(text)
    }
  }
}
