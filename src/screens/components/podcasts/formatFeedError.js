import { i18n } from '../../../i18n'

/** The i18n key that says why a feed could not be added, from the error code of POST /shows. */
export function getFeedErrorKey(errorCode) {
  const key = `podcasts.feedErrors.${errorCode}`
  return i18n.exists(key) ? key : 'podcasts.feedErrors.unknown'
}

export const formatFeedError = (errorCode) => i18n.t(getFeedErrorKey(errorCode))
