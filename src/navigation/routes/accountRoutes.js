import AboutScreen from '../../screens/AboutScreen'
import AccountScreen from '../../screens/AccountScreen'
import SignInScreen from '../../screens/SignInScreen'

export const accountRoutes = [
  { name: 'Account', component: AccountScreen, chrome: 'dock' },
  { name: 'SignIn', component: SignInScreen, chrome: 'panel' },
  { name: 'About', component: AboutScreen, chrome: 'dock' }
]
