import { groupDuplicateListings } from './duplicates.mjs'
import { parseListing } from './listings.mjs'
import { createLocator } from './locations.mjs'
import { removeGenericLogos, restoreChannelNames } from './networks.mjs'
import { createScorer } from './scoring.mjs'
import { selectCandidates } from './selection.mjs'
import { mergeListings } from './stations.mjs'

const MAX_STATION_COUNT = 40_000
const MAX_POPULARITY = 100

/**
 * Converts Radio Browser rows to Station records, most popular first. The result does not depend
 * on the order of `rows`.
 *
 * @returns {{ stations: object[], skipCounts: Record<string, number> }}
 */
export function importStations(
  rows,
  { gazetteer, maxCount = MAX_STATION_COUNT, onProgress = () => {} }
) {
  onProgress(`Cleaning ${rows.length} rows`)
  const parsedListings = []
  const skipCounts = {}
  for (const { listing, skipReason } of rows.map(parseListing)) {
    if (listing) parsedListings.push(listing)
    else skipCounts[skipReason] = (skipCounts[skipReason] ?? 0) + 1
  }

  const listings = removeGenericLogos(restoreChannelNames(parsedListings))

  onProgress(`Merging duplicates among ${listings.length} listings`)
  const groups = groupDuplicateListings(listings)

  onProgress(`Finding the cities and genres of ${groups.length} stations`)
  const locateStation = createLocator(gazetteer, listings)
  const scoreStation = createScorer(listings)
  const candidates = groups.map((group) => {
    const station = mergeListings(group, locateStation(group))
    return { station, score: scoreStation(station, group) }
  })

  const selected = selectCandidates(candidates, maxCount)
  const maxScore = selected[0]?.score || 1
  const stations = selected.map(({ station, score }) => ({
    ...station,
    popularity: Math.round((MAX_POPULARITY * score) / maxScore)
  }))

  return { stations, skipCounts }
}
