import ipaddr from 'ipaddr.js'

// Single-label names, reserved suffixes, and wildcard DNS services that resolve to any address.
const PRIVATE_HOSTNAME =
  /^[^.]+$|\.(?:local|localhost|localdomain|internal|intranet|lan|home|corp|arpa|svc|onion|i2p|test|invalid)$|(?:^|\.)(?:nip\.io|sslip\.io|xip\.io|localtest\.me|lvh\.me)$/

// These identify the person who submitted the URL or an advertising profile. Streams play without them.
const TRACKING_PARAMETER =
  /^(?:aw_0_.*|awparams|amsparams|utm_.*|_ga|_gl|_ic2|_art|fbclid|gclid|listener_?id|playsessionid|lsid|uuid|.*-uid|us_privacy|gdpr.*|lat|lon|sabc|listening-from-radio-garden|nocache|_+cb|cb|_)$/i

// These expire, or belong to somebody's account.
const TOKEN_PARAMETER =
  /tok(?:en)?$|auth|secret|sign(?:ature)?$|session|passw|expir|^(?:.*key(?:id)?|key-pair-id|sig|jwt|hdnts|hdntl|hash|policy|pass|z[st])$/i
const EMBEDDED_TOKEN = /eyJ[\w-]{20,}|(?:token|hdnt[sl]|hmac|jsessionid)=/i

// React Native cannot decode SVG, icon files are too small for a dial plate, and favicon services
// mostly return the icon of the stream's hosting company.
const UNUSABLE_LOGO =
  /\.(?:svgz?|ico|icon|html?)(?:$|\?)|gstatic\.com\/favicon|google\.com\/s2\/favicons|^https?:\/\/[^/]+\/$/i

/** Returns `text` without tracking parameters, or null unless it is a public, token-free HTTP URL. */
export function cleanUrl(text) {
  const url = URL.parse(text.trim())
  if (!url || !/^https?:$/.test(url.protocol) || !isPublicHostname(url.hostname)) return null

  // URLSearchParams would re-encode the remaining parameters, which some stream servers reject.
  const parameters = url.search
    .slice(1)
    .split('&')
    .filter(
      (parameter) => parameter !== '' && !TRACKING_PARAMETER.test(getParameterName(parameter))
    )

  const hasToken =
    url.username !== '' ||
    url.password !== '' ||
    EMBEDDED_TOKEN.test(`${url.pathname}?${parameters.join('&')}`) ||
    parameters.some((parameter) => TOKEN_PARAMETER.test(getParameterName(parameter)))
  if (hasToken) return null

  url.search = parameters.join('&')
  url.hash = ''
  return url.href
}

export function cleanLogoUrl(text) {
  const logoUrl = cleanUrl(text)
  return logoUrl && !UNUSABLE_LOGO.test(logoUrl) ? logoUrl : null
}

/** Returns one key for the spellings of a stream URL: either scheme, and SHOUTcast's `/;` suffix. */
export function getStreamKey(streamUrl) {
  return streamUrl.replace(/^https?:\/\/|\/(?:;[^?]*)?$/g, '').toLowerCase()
}

/** Returns the hostname of `text` without `www.`, or null when it is not a URL. */
export function getSiteName(text) {
  return URL.parse(text.trim())?.hostname.replace(/^www\./, '') || null
}

function getParameterName(parameter) {
  return parameter.split('=')[0]
}

function isPublicHostname(hostname) {
  const address = hostname.replace(/^\[|\]$|\.$/g, '')
  return ipaddr.isValid(address)
    ? ipaddr.process(address).range() === 'unicast'
    : !PRIVATE_HOSTNAME.test(address)
}
