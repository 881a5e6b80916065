import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { AirplaneNotice, ListScreen } from '../components'

import { ShowPage } from './components/ShowPage'

/** Params: `{ showId }`. */
export default function ShowScreen({ route }) {
  const { t } = useTranslation()
  const { showId } = route.params
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  return (
    <ListScreen title={t('podcasts.title')}>
      {isAirplaneModeOn ? <AirplaneNotice /> : <ShowPage key={showId} showId={showId} />}
    </ListScreen>
  )
}
