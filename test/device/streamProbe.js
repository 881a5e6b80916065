/** Answers from `responses`. The connection to any other URL fails. */
export function createFakeStreamProbe() {
  const streamProbe = {
    /** Maps a URL to the fields of a ProbeResponse that differ from a complete, empty 200. */
    responses: {},
    requests: [],
    async probeUrl(url, { userAgent }) {
      streamProbe.requests.push({ url, userAgent })
      const response = streamProbe.responses[url]
      if (!response) return null

      return { status: 200, contentType: '', url, text: '', isComplete: true, ...response }
    }
  }
  return streamProbe
}
