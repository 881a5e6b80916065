import { i18n } from '../i18n'
import { compareText } from '../tools/compareText'

import { COLLECTIONS } from './collections'
import { GENRE_ICONS, REGION_ICONS } from './groupIcons'
import { normalizeSearchText } from './searchText'

const DEFAULT_ICON = 'radio'

/**
 * @typedef {'collection' | 'country' | 'region' | 'capital' | 'genre'} GroupKind
 *
 * @typedef {object} StationGroup
 * @property {GroupKind} kind
 * @property {string} id The country code for a country or a capital.
 * @property {string} title
 * @property {string} [description] A collection's summary, or a capital's country.
 * @property {string} [icon] A Material Design Icons name, for collections, regions and genres.
 * @property {string} [countryCode] For countries and capitals.
 * @property {number} stationCount
 */

export function getCountryName(countryCode) {
  // Each row of a list needs one, and `t` takes several times as long as this lookup.
  return (
    i18n.getResource(i18n.language, 'translation', `catalog.countries.${countryCode}`) ??
    countryCode
  )
}

export function getGenreName(genreId) {
  return i18n.t(`catalog.genres.${genreId}`, { defaultValue: genreId })
}

const GROUP_DESCRIBERS = {
  collection: (id) => ({
    title: i18n.t(`catalog.collections.${id}.title`),
    description: i18n.t(`catalog.collections.${id}.description`),
    icon: COLLECTIONS[id].icon
  }),
  country: (id) => ({ title: getCountryName(id), countryCode: id }),
  region: (id) => ({
    title: i18n.t(`catalog.regions.${id}`, { defaultValue: id }),
    icon: REGION_ICONS[id] ?? DEFAULT_ICON
  }),
  capital: (id, stations) => ({
    title: stations[0].city,
    description: getCountryName(id),
    countryCode: id
  }),
  genre: (id) => ({ title: getGenreName(id), icon: GENRE_ICONS[id] ?? DEFAULT_ICON })
}

/**
 * Returns collections in their editorial order, and other groups in alphabetical order.
 *
 * @param {GroupKind} kind
 * @param {Map<string, import('./stationSchema').Station[]>} stationsByGroupId
 * @returns {StationGroup[]}
 */
export function describeGroups(kind, stationsByGroupId) {
  const groups = [...stationsByGroupId].map(([id, stations]) => ({
    kind,
    id,
    ...GROUP_DESCRIBERS[kind](id, stations),
    stationCount: stations.length
  }))

  return kind === 'collection' ? groups : sortByTitle(groups)
}

function sortByTitle(groups) {
  return groups
    .map((group) => ({ group, sortKey: normalizeSearchText(group.title) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ group }) => group)
}
