import { startAccountListeners } from './account'
import { startChaptersListeners } from './chapters'
import { startCrashesListeners } from './crashes'
import { startDownloadRulesListeners } from './downloadRules'
import { startDownloadsListeners } from './downloads'
import { startFollowsListeners } from './follows'
import { startPersistenceListeners } from './persistence'
import { startPlayerListeners } from './player'
import { startPodcastCacheListeners } from './podcastCache'
import { startPodcastsListeners } from './podcasts'
import { startPresetsListeners } from './presets'
import { startStationsListeners } from './stations'
import { startSyncListeners } from './sync'

export function startAppListeners(startListening) {
  startAccountListeners(startListening)
  startChaptersListeners(startListening)
  startCrashesListeners(startListening)
  startDownloadRulesListeners(startListening)
  startDownloadsListeners(startListening)
  startFollowsListeners(startListening)
  startPersistenceListeners(startListening)
  startPlayerListeners(startListening)
  startPodcastCacheListeners(startListening)
  startPodcastsListeners(startListening)
  startPresetsListeners(startListening)
  startStationsListeners(startListening)
  startSyncListeners(startListening)
}
