import { lruMemoize } from '@reduxjs/toolkit'

import { i18n } from '../i18n'

const GENERIC_WORD = /^(r[aá]dio|радио|the|fm)$/i
const MAX_SHORT_NAME_LENGTH = 10
const KILOMETERS_PER_MILE = 1.609344
const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM']

/** The words of a station's name that fit a slot of the dial: "Radio Swiss Jazz" is "Swiss Jazz". */
export function shortenStationName(name) {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name

  const words = name.split(' ').filter((word) => !GENERIC_WORD.test(word))
  if (words.length === 0) return name

  while (words.length > 1 && words.join(' ').length > MAX_SHORT_NAME_LENGTH) words.pop()
  return words.join(' ')
}

// In a list sorted by distance, consecutive rows mostly have the same text.
const translateDistance = lruMemoize((key, distance) => i18n.t(key, { distance }))

/** A rounded distance in the road unit of `countryCode`. The fix is too coarse for fractions. */
export function formatDistance(distanceKm, countryCode) {
  const usesMiles = MILE_COUNTRY_CODES.includes(countryCode)
  const distance = Math.max(
    1,
    Math.round(usesMiles ? distanceKm / KILOMETERS_PER_MILE : distanceKm)
  )

  return translateDistance(usesMiles ? 'radio.nearMe.miles' : 'radio.nearMe.kilometers', distance)
}
