const LOOPBACK_URL_PATTERN = /^https?:\/\/(127\.0\.0\.1|localhost)[:/]/

/** Points a station's stream and logo at the mock stream server, unless they are on loopback. */
export function redirectToMockServer(station, streamServerUrl) {
  const redirectUrl = (url, directory) =>
    url && !LOOPBACK_URL_PATTERN.test(url)
      ? `${streamServerUrl}/${directory}/${encodeURIComponent(station.id)}`
      : url

  return {
    ...station,
    streamUrl: redirectUrl(station.streamUrl, 'streams'),
    logoUrl: redirectUrl(station.logoUrl, 'logos')
  }
}
