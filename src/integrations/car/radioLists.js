import { i18n } from '../../i18n'
import { ERROR_KEYS } from '../../store/player'
import { selectPresetStationIds } from '../../store/presets'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import {
  loadCatalog,
  selectCatalogStatus,
  selectKnownStation,
  selectRemovedStation
} from '../../store/stations'
import { selectVoiceChoice } from '../../store/ui'
import { formatDistance } from '../../tools/formatStation'

import {
  createItemRow,
  createListRow,
  createMessageList,
  createMessageRow,
  createStationRow,
  joinDetails
} from './carRows'

const TAB_KEYS_BY_GROUP_KIND = {
  collection: 'radio.tabs.collections',
  genre: 'radio.tabs.genres',
  country: 'radio.tabs.countries',
  region: 'radio.tabs.regions',
  capital: 'radio.tabs.capitals'
}

const listOfflineRows = (state) =>
  selectIsOnline(state) ? [] : [createMessageRow(ERROR_KEYS.noConnection)]

function createPresetRow(state, stationId) {
  const station = selectKnownStation(state, stationId)
  if (station) return createStationRow(state, station)
  // A preset that a sync has just brought has no stored copy until the catalog has loaded.
  if (selectCatalogStatus(state) === 'loading') {
    return { ...createMessageRow('general.loading'), id: stationId }
  }
  return {
    kind: 'message',
    id: stationId,
    title: selectRemovedStation(state, stationId)?.name ?? i18n.t('radio.presets.unavailable'),
    subtitle: i18n.t('radio.presets.unavailableReason')
  }
}

/** Message rows, and the station ids of the presets. */
function listPresetEntries(state) {
  if (!selectIsNetworkAllowed(state)) return [createMessageRow(ERROR_KEYS.airplaneMode)]

  const stationIds = selectPresetStationIds(state)
  return stationIds.length > 0
    ? [...listOfflineRows(state), ...stationIds]
    : [createMessageRow('receiver.noPresets')]
}

const loadPresets = () => (dispatch, getState) => {
  const state = getState()
  const section = i18n.t('integrations.voice.question')
  const choiceRows = (selectVoiceChoice(state) ?? []).map(({ target, ...fields }) =>
    createItemRow(target, { ...fields, section })
  )

  return {
    title: i18n.t('radio.tabs.presets'),
    entries: [...choiceRows, ...listPresetEntries(state)],
    toRow: (entry) => (typeof entry === 'string' ? createPresetRow(state, entry) : entry)
  }
}

const loadRadioMenu = () => (dispatch, getState) => {
  const title = i18n.t('radio.title')
  if (!selectIsNetworkAllowed(getState())) return createMessageList(title, ERROR_KEYS.airplaneMode)

  const entries = [
    ...listOfflineRows(getState()),
    createListRow({ name: 'nearby' }, { title: i18n.t('radio.tabs.nearMe') }),
    createListRow({ name: 'popular' }, { title: i18n.t('radio.tabs.popular') }),
    ...Object.entries(TAB_KEYS_BY_GROUP_KIND).map(([kind, key]) =>
      createListRow({ name: 'groups', kind }, { title: i18n.t(key) })
    )
  ]
  return { title, entries }
}

/** Wraps a loader that needs the catalog, and answers for it when stations cannot be listed. */
const withCatalog = (loadContent) => (location, session) => async (dispatch, getState, extra) => {
  const title = i18n.t('radio.title')
  if (!selectIsNetworkAllowed(getState())) return createMessageList(title, ERROR_KEYS.airplaneMode)
  if (!(await dispatch(loadCatalog()))) return createMessageList(title, 'radio.catalogFailed.title')

  const content = await loadContent({ ...extra, location, session, state: getState() })
  return content.entries.length > 0
    ? content
    : createMessageList(content.title, 'integrations.car.noStations')
}

const describeStations = (state, title, stations) => ({
  title,
  entries: stations,
  toRow: (station) => createStationRow(state, station)
})

function describeGroup({ catalog, state, location: { kind, id } }) {
  const group = catalog.listGroups(kind).find((candidate) => candidate.id === id)
  return describeStations(
    state,
    group?.title ?? i18n.t('radio.title'),
    catalog.listGroupStations(kind, id)
  )
}

function describeGroups({ catalog, location: { kind } }) {
  return {
    title: i18n.t(TAB_KEYS_BY_GROUP_KIND[kind]),
    entries: catalog.listGroups(kind),
    isAlphabetical: kind !== 'collection',
    toRow: ({ id, title, description, stationCount }) =>
      createListRow(
        { name: 'group', kind, id },
        {
          title,
          subtitle: joinDetails(description, i18n.t('radio.stationCount', { count: stationCount }))
        }
      )
  }
}

// The car never prompts. Without permission or a fix, it lists the home country.
async function describeNearby({ catalog, device, state, location, session }) {
  const { locationProvider, locale } = device
  const countryCode = locale.getCountryCode()

  // A range continues the list that the driver opened, although the car has moved since.
  if (!location.ranges?.length || !session.nearbyEntries) {
    const position =
      (await locationProvider.hasPermission()) &&
      (await locationProvider.getCoordinates().catch(() => null))
    session.nearbyEntries = position ? catalog.listNearbyStations(position) : null
  }
  if (!session.nearbyEntries)
    return describeGroup({ catalog, state, location: { kind: 'country', id: countryCode } })

  return {
    title: i18n.t('radio.tabs.nearMe'),
    entries: session.nearbyEntries,
    toRow: ({ station, distanceKm }) =>
      createStationRow(state, station, formatDistance(distanceKm, countryCode))
  }
}

/** Thunk creators by list name. Each takes the list's location and resolves a ListContent. */
export const radioListLoaders = {
  presets: loadPresets,
  radio: loadRadioMenu,
  nearby: withCatalog(describeNearby),
  groups: withCatalog(describeGroups),
  group: withCatalog(describeGroup),
  popular: withCatalog(({ catalog, state }) =>
    describeStations(state, i18n.t('radio.tabs.popular'), catalog.listPopularStations())
  ),
  search: withCatalog(({ catalog, state, location: { query } }) =>
    describeStations(state, query, catalog.searchStations(query))
  )
}
