import { addListener } from '@reduxjs/toolkit'

import { playItem, selectCurrentItem } from '../../store/player'
import { linkReceived } from '../../store/runtime'
import { requestNavigation } from '../../store/ui'
import { parseLink } from '../../tools/links'

const ROUTE_NAMES_BY_ITEM_TYPE = { station: 'Receiver', episode: 'EpisodePlayer' }

/** Plays the station or episode of a link. The player shows a notice for one that cannot play. */
export const startLinks = () => addListener({ actionCreator: linkReceived, effect: playLinkedItem })

async function playLinkedItem({ payload: url }, { condition, dispatch, extra, getState }) {
  const link = parseLink(url, extra.config.publicUrl)
  const routeName = ROUTE_NAMES_BY_ITEM_TYPE[link?.type]
  if (!routeName) return

  const isCurrentItem = () => selectCurrentItem(getState())?.id === link.id
  // The screen opens as soon as the item is known, without waiting for its audio.
  await Promise.race([condition(isCurrentItem), dispatch(playItem(link))])
  if (isCurrentItem()) dispatch(requestNavigation({ name: routeName }))
}
