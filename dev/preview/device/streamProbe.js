import { createStreamProbe } from '../../../src/device/streamProbe'

/** The phone's probe, without the User-Agent header, which a browser refuses to set. */
export function createPreviewStreamProbe() {
  const { probeUrl } = createStreamProbe()

  return { probeUrl: (url, options) => probeUrl(url, { ...options, userAgent: undefined }) }
}
