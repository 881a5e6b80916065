import { PrerequisiteError } from './PrerequisiteError.mjs'

/** Runs a command's `main` function. A missing prerequisite ends it with one line of text. */
export async function runMain(main) {
  try {
    await main()
  } catch (error) {
    if (!(error instanceof PrerequisiteError)) throw error
    console.error(error.message)
    process.exit(1)
  }
}
