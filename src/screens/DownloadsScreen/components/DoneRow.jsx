import { useRecyclingState } from '@shopify/flash-list'
import { memo, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useDispatch } from 'react-redux'

import { downloadsRemoved } from '../../../store/downloads'
import { colors } from '../../../styles'
import { formatBytes } from '../../../tools/byteSizes'
import { KcIcon, KcText } from '../../../ui'
import { EpisodeRow } from '../../components/podcasts'

/** A swipe reveals Delete. The row's options menu has the same action, for use without gestures. */
export const DoneRow = memo(function DoneRow({ download: { episode, show, bytes } }) {
  const swipeableRef = useRef(null)
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [episode.id])

  // The list recycles this component for other episodes.
  useLayoutEffect(() => swipeableRef.current?.reset(), [episode.id])

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => <DeleteAction episodeId={episode.id} />}
    >
      <EpisodeRow episode={episode} show={show} sizeText={formatBytes(bytes)} disabled={isSwiped} />
    </Swipeable>
  )
})

function DeleteAction({ episodeId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="swipe-delete"
      className="w-24 items-center justify-center gap-0.5 bg-redZone active:opacity-70"
      onPress={() => dispatch(downloadsRemoved([episodeId]))}
    >
      <KcIcon name="trash-can-outline" color={colors.primary} />
      <KcText variant="label" isOnHardware>
        {t('general.delete')}
      </KcText>
    </Pressable>
  )
}
