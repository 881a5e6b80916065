import AddFeedScreen from '../../screens/AddFeedScreen'
import EpisodeNotesScreen from '../../screens/EpisodeNotesScreen'
import EpisodePlayerScreen from '../../screens/EpisodePlayerScreen'
import OpmlImportScreen from '../../screens/OpmlImportScreen'
import PodcastsScreen from '../../screens/PodcastsScreen'
import ShowListScreen from '../../screens/ShowListScreen'
import ShowScreen from '../../screens/ShowScreen'
import UpNextScreen from '../../screens/UpNextScreen'

export const podcastRoutes = [
  { name: 'Podcasts', component: PodcastsScreen, chrome: 'dock' },
  { name: 'ShowList', component: ShowListScreen, chrome: 'dock' },
  { name: 'Show', component: ShowScreen, chrome: 'dock' },
  { name: 'EpisodeNotes', component: EpisodeNotesScreen, chrome: 'dock' },
  { name: 'EpisodePlayer', component: EpisodePlayerScreen, chrome: 'none' },
  { name: 'UpNext', component: UpNextScreen, chrome: 'dock' },
  { name: 'AddFeed', component: AddFeedScreen, chrome: 'panel' },
  { name: 'OpmlImport', component: OpmlImportScreen, chrome: 'panel' }
]
