import { execa } from 'execa'

import { ROOT_DIRECTORY } from '../dev/paths.mjs'

/**
 * Runs each `{ name, command, ...execaOptions }` in turn, also after a failure, and sets the exit
 * code to 1 if any failed.
 */
export async function runSteps(steps) {
  const failedNames = []
  for (const { name, command, ...options } of steps) {
    console.log(`\n== ${name}`)
    const [program, ...commandArguments] = command
    const result = await execa(program, commandArguments, {
      cwd: ROOT_DIRECTORY,
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
      ...options
    })
    if (result.failed) {
      console.error(result.shortMessage)
      failedNames.push(name)
    }
  }

  if (failedNames.length > 0) {
    console.error(`\nFailed: ${failedNames.join(', ')}`)
    process.exitCode = 1
  }
}

/** The steps whose name contains one of `filters`, or all of them when there is no filter. */
export function filterSteps(steps, filters) {
  if (filters.length === 0) return steps

  const selectedSteps = steps.filter(({ name }) => filters.some((filter) => name.includes(filter)))
  if (selectedSteps.length === 0) {
    const names = steps.map(({ name }) => name).join(', ')
    throw new Error(`filters=${filters.join(',')} match none of: ${names}`)
  }
  return selectedSteps
}
