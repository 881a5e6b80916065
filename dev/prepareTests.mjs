import { buildPreview } from './stack/buildPreview.mjs'
import { prepareStack } from './stack/prepareStack.mjs'
import { findChromium } from './stack/programs.mjs'
import { runMain } from './stack/runMain.mjs'

await runMain(async () => {
  findChromium()
  await Promise.all([prepareStack({ isOffline: true }), buildPreview()])
})
