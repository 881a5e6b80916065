/** Returns a working row of Radio Browser's `/json/stations`. Its name and URL derive from its id. */
export function buildRadioBrowserRow({ stationuuid = 'row-1', ...overrides } = {}) {
  return {
    stationuuid,
    name: `Station ${stationuuid}`,
    url: `https://streams.example.com/${stationuuid}.mp3`,
    url_resolved: '',
    homepage: '',
    favicon: '',
    tags: '',
    countrycode: 'FR',
    state: '',
    codec: 'MP3',
    lastcheckok: 1,
    ssl_error: 0,
    clickcount: 1,
    votes: 0,
    geo_lat: null,
    geo_long: null,
    ...overrides
  }
}

/** Returns `count` rows. `getOverrides` receives each row's index. */
export function buildRadioBrowserRows(count, getOverrides = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildRadioBrowserRow({ stationuuid: `row-${index + 1}`, ...getOverrides(index) })
  )
}
