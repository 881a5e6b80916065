/** Like Map.groupBy, which Node 20 lacks, but collects `getValue(item)` for each item. */
export function groupBy(items, getKey, getValue = (item) => item) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (groups.has(key)) groups.get(key).push(getValue(item))
    else groups.set(key, [getValue(item)])
  }
  return groups
}

/** Returns a Map from each key to the number of distinct values among the items with that key. */
export function countDistinctValues(items, getKey, getValue) {
  const groups = [...groupBy(items, getKey, getValue)]
  return new Map(groups.map(([key, values]) => [key, new Set(values).size]))
}

/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findMaxBy(items, getScore) {
  return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best), items[0])
}

/** Returns the value that `fraction` of `values` lie below. */
export function getQuantile(values, fraction) {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length * fraction)]
}
