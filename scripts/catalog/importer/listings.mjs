import { z } from 'zod'

import { cleanStationName, isSpamName } from './names.mjs'
import { getRegion } from './regions.mjs'
import { cleanLogoUrl, cleanUrl, getSiteName, getStreamKey } from './urls.mjs'

const VIDEO_CODEC = /H\.26[45]|FLV|MP4/i
const VIDEO_RESOLUTION = /\b(?:360|480|576|720|1080)[pi]\b/i
const TELEVISION = /\b(?:tv|television|video)\b|tv\b|电视|電視/i
// AVPlayer does not play Ogg streams, which is also how stations send FLAC.
const UNSUPPORTED_CODEC = /OGG|FLAC/i
const GEO_RESTRICTION = /geo[- ]?(?:block|restrict|lock|fenc)|\b(?:UK|US|USA)[- ]only\b/i

// Contributors in these regions write the tag "country" for a national station.
const NATIONAL_TAG_REGIONS = ['Africa', 'Asia', 'Middle East']

const optionalText = z
  .string()
  .nullish()
  .transform((value) => value ?? '')
const optionalCount = z
  .number()
  .nonnegative()
  .nullish()
  .transform((value) => value ?? 0)

const rowSchema = z.object({
  stationuuid: z.string().trim().min(1),
  name: z.string(),
  url: z.string(),
  url_resolved: optionalText,
  homepage: optionalText,
  favicon: optionalText,
  tags: optionalText,
  countrycode: optionalText,
  state: optionalText,
  codec: optionalText,
  lastcheckok: z.union([z.number(), z.boolean()]),
  ssl_error: z.union([z.number(), z.boolean()]).nullish(),
  clickcount: optionalCount,
  votes: optionalCount,
  geo_lat: z.number().nullish(),
  geo_long: z.number().nullish()
})

/**
 * One usable Radio Browser row. A station can have several listings.
 *
 * @typedef {NonNullable<ReturnType<typeof parseListing>['listing']>} Listing
 */

/** Returns `{ listing }`, or `{ skipReason }` for a row that cannot be in the catalog. */
export function parseListing(rawRow) {
  const { data: row, error } = rowSchema.safeParse(rawRow)
  if (error) return { skipReason: `invalid ${error.issues[0].path[0] ?? 'row'}` }

  const countryCode = row.countrycode.trim().toUpperCase()
  const region = getRegion(countryCode)
  const names = cleanStationName(row.name)
  const streamUrl = cleanUrl(row.url)

  if (!row.lastcheckok || row.ssl_error) return { skipReason: 'broken stream' }
  if (isVideo(row)) return { skipReason: 'video' }
  if (UNSUPPORTED_CODEC.test(row.codec)) return { skipReason: 'unsupported codec' }
  if (!region) return { skipReason: 'no country' }
  if (!names) return { skipReason: 'unreadable name' }
  if (!streamUrl) return { skipReason: 'private or token URL' }

  const streamUrls = [streamUrl, cleanUrl(row.url_resolved) ?? streamUrl]

  return {
    listing: {
      id: row.stationuuid,
      ...names,
      rawName: row.name,
      isSpam: isSpamName(row.name),
      countryCode,
      region,
      state: row.state.trim(),
      position: getPosition(row),
      tags: parseTags(row.tags, region),
      streamUrl,
      streamKeys: streamUrls.map(getStreamKey),
      siteName: getSiteName(row.homepage),
      logoUrl: cleanLogoUrl(row.favicon),
      geoRestricted: GEO_RESTRICTION.test(`${row.name} ${row.tags}`),
      clickCount: row.clickcount,
      voteCount: row.votes
    }
  }
}

function isVideo({ codec, name, tags, url }) {
  const isCodecUnknown = codec === '' || codec === 'UNKNOWN'
  return (
    VIDEO_CODEC.test(codec) ||
    VIDEO_RESOLUTION.test(name) ||
    (isCodecUnknown && TELEVISION.test(`${name} ${tags} ${url}`))
  )
}

function parseTags(text, region) {
  const tags = text.split(',')
  return NATIONAL_TAG_REGIONS.includes(region) ? tags.filter((tag) => tag !== 'country') : tags
}

function getPosition({ geo_lat: lat, geo_long: lon }) {
  const isInRange =
    Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  return isInRange ? { lat, lon } : null
}
