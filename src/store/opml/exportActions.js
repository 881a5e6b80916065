import { i18n } from '../../i18n'
import { formatOpml } from '../../tools/opml'
import { refreshFollowedShows, selectFollowedShowIds } from '../follows'
import { selectShow } from '../podcasts'
import { showNotice } from '../ui'

const EXPORT_FILE = { name: 'kilocycle-shows.opml', mimeType: 'text/x-opml' }

/** Saves the followed shows as an OPML file, and reports the outcome in a notice. */
export const exportOpmlFile =
  () =>
  async (dispatch, getState, { device }) => {
    // A follow holds only the show's id, so the feed URL of an uncached show is on the server.
    const showIds = selectFollowedShowIds(getState())
    const uncachedIds = showIds.filter((showId) => !selectShow(getState(), showId))
    if (uncachedIds.length > 0 && (await dispatch(refreshFollowedShows(uncachedIds)))) {
      dispatch(showNotice({ messageKey: 'podcasts.opml.exportNeedsConnection' }))
      return
    }

    const feeds = showIds.flatMap((showId) => selectShow(getState(), showId) ?? [])
    const text = formatOpml({ title: i18n.t('podcasts.opml.documentTitle'), feeds })
    try {
      if (!(await device.documents.exportTextFile({ ...EXPORT_FILE, text }))) return
    } catch {
      dispatch(showNotice({ messageKey: 'podcasts.opml.exportFailed' }))
      return
    }

    const omittedCount = showIds.length - feeds.length
    const messageKey = omittedCount > 0 ? 'podcasts.opml.exportedPartly' : 'podcasts.opml.exported'
    dispatch(showNotice({ messageKey, values: { count: feeds.length, omittedCount } }))
  }
