import { groupDuplicateListings } from './duplicates.mjs'
import { parseListing } from './listings.mjs'
import { createLocator } from './locations.mjs'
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
  const listings = []
  const skipCounts = {}
  for (const { listing, skipReason } of rows.map(parseListing)) {
    if (listing) listings.push(listing)
    else skipCounts[skipReason] = (skipCounts[skipReason] ?? 0) + 1
  }

  onProgress(`Merging duplicates among ${listings.length} listings`)
  const groups = groupDuplicateListings(listings)

  onProgress(`Finding the cities and genres of ${groups.length} stations`)
  const locateListing = createLocator(gazetteer, listings)
  const candidates = groups.map((group) => mergeListings(group, locateListing))

  const selected = selectCandidates(candidates, maxCount)
  const maxScore = selected[0]?.score || 1
  const stations = selected.map(({ station, score }) => ({
    ...station,
    popularity: Math.round((MAX_POPULARITY * score) / maxScore)
  }))

  return { stations, skipCounts }
}
