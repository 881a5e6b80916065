import { buildCatalog } from './buildCatalog.mjs'

try {
  await buildCatalog()
} catch (error) {
  console.error(`Catalog build failed: ${error.message}`)
  process.exitCode = 1
}
