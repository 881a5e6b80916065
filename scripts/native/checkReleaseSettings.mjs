// Gradle and Xcode run this at the start of a release build.
import { findReleaseProblems, readBuildSettings } from './buildSettings.mjs'

for (const problem of findReleaseProblems(readBuildSettings())) {
  console.error(`error: ${problem}`)
  process.exitCode = 1
}
