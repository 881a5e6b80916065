import { assertFileSize } from '../../../src/tools/fileSizeLimit'

/** Uses the browser's file chooser and downloads. */
export function createPreviewDocuments() {
  return {
    async pickTextFile({ maxBytes }) {
      const file = await chooseFile()
      if (!file) return null

      assertFileSize({ byteCount: file.size, maxBytes })
      return { name: file.name, text: await file.text() }
    },
    async exportTextFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
      Object.assign(document.createElement('a'), { href, download: name }).click()
      return true
    }
  }
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files[0]))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}
