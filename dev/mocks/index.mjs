import { startMailServer } from './mail/index.mjs'
import { startNewsroomServer } from './newsroom/index.mjs'
import { startOidcServer } from './oidc/index.mjs'
import { startPodcastServer } from './podcast/index.mjs'
import { startStreamServer } from './stream/index.mjs'

// Stored stations, episodes and briefs contain these ports, so `npm run dev` keeps them stable.
export const MOCK_SERVERS = [
  { name: 'mailServer', label: 'Mail inbox', start: startMailServer, preferredPort: 8025 },
  { name: 'streamServer', label: 'Mock streams', start: startStreamServer, preferredPort: 8090 },
  { name: 'oidcServer', label: 'Mock sign-in', start: startOidcServer, preferredPort: 8091 },
  {
    name: 'newsroomServer',
    label: 'Mock newsroom',
    start: startNewsroomServer,
    preferredPort: 8092
  },
  {
    name: 'podcastServer',
    label: 'Mock podcasts',
    start: startPodcastServer,
    preferredPort: 8093,
    isOfflineOnly: true
  }
]
