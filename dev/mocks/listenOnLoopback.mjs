import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves `requestHandler` on 127.0.0.1. Port 0 selects a free port. */
export async function listenOnLoopback(requestHandler, port = 0) {
  const server = createServer(requestHandler).listen(port, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve))
      server.closeAllConnections()
      await closed
    }
  }
}
