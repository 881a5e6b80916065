import { assertFileSize } from '../../src/tools/fileSizeLimit'

export function createFakeDocuments() {
  const documents = {
    /** The `{ name, text }` that the user picks next. With null, the user cancels. */
    pickedFile: null,
    exportedFiles: [],
    async pickTextFile({ maxBytes }) {
      const file = documents.pickedFile
      if (file) assertFileSize({ byteCount: new TextEncoder().encode(file.text).length, maxBytes })
      return file
    },
    async exportTextFile(file) {
      documents.exportedFiles.push(file)
      return true
    }
  }
  return documents
}
