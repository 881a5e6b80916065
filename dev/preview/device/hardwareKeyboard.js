export function createPreviewHardwareKeyboard() {
  return {
    subscribeToSpaceKey(listener) {
      function handleKey(event) {
        if (event.code !== 'Space' || event.target.matches('input, textarea')) return

        // As on a phone, the key neither scrolls nor presses the focused button.
        event.preventDefault()
        event.stopPropagation()
        if (event.type === 'keydown' && !event.repeat) listener()
      }

      const controller = new AbortController()
      const options = { capture: true, signal: controller.signal }
      window.addEventListener('keydown', handleKey, options)
      window.addEventListener('keyup', handleKey, options)
      return () => controller.abort()
    }
  }
}
