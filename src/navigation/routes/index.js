import HistoryScreen from '../../screens/HistoryScreen'
import RadioScreen from '../../screens/RadioScreen'
import ReceiverScreen from '../../screens/ReceiverScreen'
import StationEditorScreen from '../../screens/StationEditorScreen'
import StationGroupScreen from '../../screens/StationGroupScreen'

import { accountRoutes } from './accountRoutes'
import { briefRoutes } from './briefRoutes'
import { downloadRoutes } from './downloadRoutes'
import { podcastRoutes } from './podcastRoutes'

/**
 * `chrome` is what the navigator draws below a screen: the mini player and the keys ('dock'), the
 * bottom inset alone ('panel'), or nothing ('none').
 */
export const routes = [
  { name: 'Receiver', component: ReceiverScreen, chrome: 'none' },
  { name: 'Radio', component: RadioScreen, chrome: 'dock' },
  { name: 'StationGroup', component: StationGroupScreen, chrome: 'dock' },
  { name: 'StationEditor', component: StationEditorScreen, chrome: 'panel' },
  { name: 'History', component: HistoryScreen, chrome: 'dock' },
  ...podcastRoutes,
  ...downloadRoutes,
  ...briefRoutes,
  ...accountRoutes
]
