import DownloadsScreen from '../../screens/DownloadsScreen'

export const downloadRoutes = [{ name: 'Downloads', component: DownloadsScreen, chrome: 'dock' }]
