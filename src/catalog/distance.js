const EARTH_RADIUS_KM = 6371.0088
const RADIANS_PER_DEGREE = Math.PI / 180

/** Returns the haversine distance between two `{ lat, lon }` positions given in degrees. */
export function getDistanceKm(from, to) {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2)
  const cosProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon

  // Rounding can put the haversine of antipodal positions above 1, where asin is NaN.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)))
}

/** Returns `{ station, distanceKm }` entries, nearest first. Ties keep the order of `stations`. */
export function sortByDistance(stations, position) {
  return stations
    .map((station) => ({ station, distanceKm: getDistanceKm(position, station) }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
}
