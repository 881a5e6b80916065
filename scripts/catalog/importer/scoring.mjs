import { getQuantile } from './grouping.mjs'

// The very highest counts come from scripts as often as from listeners.
const COUNT_LIMIT_QUANTILE = 0.999
const VOTE_WEIGHT = 0.6
// Listeners submit well-known stations many times, which is harder to inflate than a click count.
const LISTING_WEIGHT = 1.2
const MAX_COUNTED_LISTINGS = 8
const KNOWN_FIELD_BONUS = 0.3
const SPAM_FACTOR = 0.6

/** Returns a function that scores a station by the clicks, votes and number of its listings. */
export function createScorer(allListings) {
  const sumClicks = createLimitedSum(allListings, ({ clickCount }) => clickCount)
  const sumVotes = createLimitedSum(allListings, ({ voteCount }) => voteCount)

  return function scoreStation(station, listings) {
    const clickedCount = listings.filter(({ clickCount }) => clickCount > 0).length
    const knownFieldCount = [station.city, station.logoUrl, station.genres[0]].filter(
      Boolean
    ).length

    const score =
      Math.log1p(sumClicks(listings)) +
      VOTE_WEIGHT * Math.log1p(sumVotes(listings)) +
      LISTING_WEIGHT * Math.log(Math.min(clickedCount || 1, MAX_COUNTED_LISTINGS)) +
      KNOWN_FIELD_BONUS * knownFieldCount

    return listings[0].isSpam ? score * SPAM_FACTOR : score
  }
}

function createLimitedSum(allListings, getCount) {
  const maxCount = getQuantile(allListings.map(getCount), COUNT_LIMIT_QUANTILE)
  return (listings) =>
    listings.reduce((sum, listing) => sum + Math.min(getCount(listing), maxCount), 0)
}
