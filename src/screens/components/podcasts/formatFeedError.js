import { i18n } from '../../../i18n'

/** Says why a feed could not be added, from the error code of POST /shows. */
export function formatFeedError(errorCode) {
  return i18n.t([`podcasts.feedErrors.${errorCode}`, 'podcasts.feedErrors.unknown'])
}
