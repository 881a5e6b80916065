const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost']
// Chromium logs every refused or failed request, and tests cause those on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource'

/** Appends to `problems` each warning, error and non-loopback request of the browser context. */
export function recordPageProblems(context, problems) {
  context.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type())
    if (isProblem && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      problems.push(`console ${message.type()}: ${message.text()}`)
    }
  })
  context.on('weberror', (webError) => {
    const error = webError.error()
    problems.push(`uncaught error: ${error.stack || error.message}`)
  })
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url())
    if (protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname)) {
      problems.push(`non-loopback request: ${request.url()}`)
    }
  })
}
