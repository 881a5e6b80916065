/** The synced record types, by their list name in the sync API, with the field that identifies one. */
const ID_FIELD_BY_RECORD_TYPE = {
  presets: 'stationId',
  follows: 'showId',
  positions: 'episodeId',
  downloadRules: 'showId',
  customStations: 'id'
}

export const RECORD_TYPES = Object.keys(ID_FIELD_BY_RECORD_TYPE)

export const getRecordId = (type, record) => record[ID_FIELD_BY_RECORD_TYPE[type]]
