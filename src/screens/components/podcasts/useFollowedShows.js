import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectFollowedShowIds } from '../../../store/follows'
import { selectShows } from '../../../store/podcasts'

/** The followed shows by title, with a placeholder for each one that has not loaded. */
export function useFollowedShows() {
  const { t } = useTranslation()
  const showIds = useSelector(selectFollowedShowIds)
  const showsById = useSelector(selectShows)

  return useMemo(() => {
    const placeholder = { title: t('podcasts.show.unknown'), publisher: '', isPlaceholder: true }
    return showIds.map((id) => showsById[id] ?? { id, ...placeholder })
  }, [showIds, showsById, t])
}
