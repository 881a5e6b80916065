import { loadBriefList } from './briefList'
import { fitList } from './fitList'
import { podcastListLoaders } from './podcastLists'
import { radioListLoaders } from './radioLists'

const LIST_LOADERS = { ...radioListLoaders, ...podcastListLoaders, brief: loadBriefList }

/**
 * Resolves one list of the browse tree that both cars display.
 *
 * @param {{ name: string }} location The decoded id of a tab, or of a `list` or `page` row.
 * @param {import('../../device/carDisplay').CarLimits} limits
 * @param {object} session Memory that lasts while the car is connected.
 */
export const loadCarList = (location, limits, session) => async (dispatch) => {
  const loadContent = LIST_LOADERS[location.name]
  if (!loadContent) throw new RangeError(`Unknown car list name=${location.name}`)

  return fitList(await dispatch(loadContent(location, session)), location, limits)
}
