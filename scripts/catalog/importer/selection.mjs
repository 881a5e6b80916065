import { groupBy } from './grouping.mjs'

const COUNTRY_QUOTA = 100
const CAPITAL_QUOTA = 25
// A city's best stations are reserved as well, so that Near me finds something in small towns.
const CITY_QUOTA = 3

/**
 * Returns up to `maxCount` of `candidates`, highest score first. Each country, capital and city
 * fills its quota before the rest compete, because scores alone would drop small countries.
 */
export function selectCandidates(candidates, maxCount) {
  const ranked = [...candidates].sort(
    (left, right) => right.score - left.score || (left.station.id < right.station.id ? -1 : 1)
  )

  const byPriority = new Set([
    ...takeFromEachGroup(ranked, COUNTRY_QUOTA, (station) => station.countryCode),
    ...takeFromEachGroup(
      ranked,
      CAPITAL_QUOTA,
      (station) => station.capital && station.countryCode
    ),
    ...takeFromEachGroup(
      ranked,
      CITY_QUOTA,
      (station) => station.city && `${station.countryCode}|${station.city}`
    ),
    ...ranked
  ])
  const selected = new Set([...byPriority].slice(0, maxCount))

  return ranked.filter((candidate) => selected.has(candidate))
}

function takeFromEachGroup(candidates, quota, getGroupKey) {
  const groups = groupBy(candidates, ({ station }) => getGroupKey(station))
  return [...groups].flatMap(([groupKey, group]) => (groupKey ? group.slice(0, quota) : []))
}
