import { format } from 'node:util'

// A test that expects a warning or an error replaces the method with
// jest.spyOn(console, 'error').mockImplementation(() => {}).
const CHECKED_METHODS = ['warn', 'error']

let messages = []

function recordConsoleOutput() {
  for (const method of CHECKED_METHODS) {
    console[method] = (...values) => {
      messages.push(`console.${method}: ${format(...values)}`)
    }
  }
}

recordConsoleOutput()

afterEach(() => {
  const unexpectedMessages = messages
  messages = []
  recordConsoleOutput()
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`)
  }
})
