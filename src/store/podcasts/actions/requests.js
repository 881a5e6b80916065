import { api } from '../../apis'
import { requestFailed, requestStarted, requestSucceeded } from '../podcastsSlice'

/** Resolves the reply to a query endpoint, or rejects with an ApiError. */
export const sendQuery = (endpointName, argument) => (dispatch) =>
  dispatch(
    api.endpoints[endpointName].initiate(argument, { subscribe: false, forceRefetch: true })
  ).unwrap()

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
