import { startApp } from '../store'

import { startCar } from './car/startCar'
import { startLinks } from './links/startLinks'
import { startVoice } from './voice/startVoice'
import { startWidgets } from './widgets/startWidgets'

/** Starts the app, and connects links, the car, the voice assistant and the widgets to it. */
export const startAppWithIntegrations = () => async (dispatch) => {
  // The link that launched the app is dispatched during the start.
  dispatch(startLinks())
  await dispatch(startApp())

  dispatch(startCar())
  dispatch(startVoice())
  dispatch(startWidgets())
}
