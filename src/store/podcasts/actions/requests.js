import { requestFailed, requestStarted, requestSucceeded } from '../podcastsSlice'

/**
 * Runs `load` and records its progress under `key`, where `selectRequest` finds it. Never rejects.
 *
 * @returns {Promise<import('../../apis/baseQuery').ApiError | undefined>} The failure, if any.
 */
export const trackRequest = (key, load) => async (dispatch) => {
  dispatch(requestStarted(key))
  try {
    await load()
    dispatch(requestSucceeded(key))
    return undefined
  } catch (error) {
    dispatch(requestFailed({ key, errorCode: error.code ?? 'unknown' }))
    return error
  }
}
