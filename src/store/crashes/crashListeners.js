import { appForegrounded, selectIsOnline } from '../runtime'

import { uploadCrashReports } from './crashActions'

export function startCrashesListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsOnline(state) && (appForegrounded.match(action) || !selectIsOnline(previousState)),
    effect: (action, { dispatch }) => dispatch(uploadCrashReports())
  })
}
