import { act, render } from '@testing-library/react-native'

import App from '../src/App'
import { requestNavigation } from '../src/store/ui'

/** Renders the whole app with native components and styles, optionally with a route open. */
export async function renderApp({ store }, route) {
  render(<App store={store} />)
  await act(async () => {
    if (route) store.dispatch(requestNavigation(route))
  })
}
