import BriefScreen from '../../screens/BriefScreen'

export const briefRoutes = [{ name: 'Brief', component: BriefScreen, chrome: 'dock' }]
