import { normalizeSearchText } from '../../../src/catalog/searchText.js'

const GENERIC_WORDS = /(?<=^| )(?:radio|радио|fm|the|live|hd|stream|online)(?= |$)/g
// "KEXP", "KEXP 90.3 FM" and "KEXP-FM 90.3 Seattle, WA", but not "KCRW Eclectic 24".
const CALL_SIGN_NAME =
  /^([KWC][A-Z]{2,3})(?:-FM)?(?: \d{2,3}\.\d)?(?: FM)?(?:,? (?:- )?[A-Z][a-z]+(?: [A-Z][a-z]+)?, [A-Z]{2})?$/

/**
 * Returns one group of listings per station, with the listing that represents it first. That is the
 * one with the most votes: votes accumulate, so a station's id rarely changes between builds.
 *
 * Of unrelated stations with the same name and country, only the first is kept.
 */
export function groupDuplicateListings(listings) {
  const groupsByKey = new Map()
  const groups = []

  for (const listing of [...listings].sort(compareListings)) {
    const keys = listDuplicateKeys(listing)
    let group = keys.map((key) => groupsByKey.get(key)).find(Boolean)

    if (!group) {
      group = []
      groups.push(group)
    } else if (!group.some((member) => isSameStation(member, listing))) {
      continue
    }

    group.push(listing)
    for (const key of keys) {
      if (!groupsByKey.has(key)) groupsByKey.set(key, group)
    }
  }

  return groups
}

function compareListings(left, right) {
  return (
    right.voteCount - left.voteCount ||
    right.clickCount - left.clickCount ||
    (left.id < right.id ? -1 : 1)
  )
}

function listDuplicateKeys({ id, name, countryCode, siteName, streamKeys }) {
  const normalizedName = normalizeSearchText(name.replaceAll('+', ' plus '))
  const keys = [
    `id|${id}`,
    ...streamKeys.map((streamKey) => `stream|${streamKey}`),
    `name|${countryCode}|${normalizedName.replaceAll(' ', '')}`
  ]
  if (!siteName) return keys

  const coreName =
    name.match(CALL_SIGN_NAME)?.[1].toLowerCase() ?? normalizedName.replace(GENERIC_WORDS, '')
  return [...keys, `site|${siteName}|${coreName.replaceAll(' ', '')}`]
}

function isSameStation(left, right) {
  return (
    left.streamKeys.some((streamKey) => right.streamKeys.includes(streamKey)) ||
    (left.siteName !== null && left.siteName === right.siteName)
  )
}
