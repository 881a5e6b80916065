import { ensureCatalog } from './ensureCatalog.mjs'

try {
  await ensureCatalog({ isPhoneBuild: true })
} catch (error) {
  console.error(`The station catalog is not ready: ${error.message}`)
  process.exitCode = 1
}
