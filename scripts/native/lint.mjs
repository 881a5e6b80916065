// Parses every Swift and Kotlin file. Compiling them needs Xcode and the Android SDK.
import { findSyntaxErrors } from './findSyntaxErrors.mjs'
import { listNativeFiles, readText } from './nativeFiles.mjs'

const EXTENSIONS = { swift: '.swift', kotlin: '.kt' }

for (const [language, extension] of Object.entries(EXTENSIONS)) {
  const filePaths = listNativeFiles(extension)

  for (const filePath of filePaths) {
    for (const lineNumber of findSyntaxErrors(language, readText(filePath))) {
      console.error(`${filePath}:${lineNumber}: ${language} syntax error`)
      process.exitCode = 1
    }
  }
  console.log(`${language}: ${filePaths.length} files parsed`)
}
