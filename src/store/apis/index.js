import { api } from './generated/endpoints'
import { responseSchemas } from './generated/responseSchemas'

// Routes on which the server waits for a third party get its limit; see x-timeout-sec in the
// OpenAPI file. The brief gives up early, because a cached edition can be shown.
const TIMEOUT_MS_BY_ENDPOINT = {
  addShow: 75_000,
  deleteSession: 5000,
  getBrief: 8000,
  getTodayBrief: 8000,
  startEmailSignIn: 30_000
}

const endpointOptions = Object.keys(api.endpoints).map((name) => [
  name,
  {
    responseSchema: responseSchemas[name],
    extraOptions: { timeoutMs: TIMEOUT_MS_BY_ENDPOINT[name] }
  }
])

api.enhanceEndpoints({ endpoints: Object.fromEntries(endpointOptions) })

/** Calls a mutation endpoint without caching its argument or reply. Rejects with an `ApiError`. */
export const sendMutation = (endpointName, argument) => (dispatch) =>
  dispatch(api.endpoints[endpointName].initiate(argument, { track: false })).unwrap()

/** Calls a query endpoint, whatever is cached. Resolves its reply, or rejects with an `ApiError`. */
export const sendQuery = (endpointName, argument) => (dispatch) =>
  dispatch(
    api.endpoints[endpointName].initiate(argument, { subscribe: false, forceRefetch: true })
  ).unwrap()

export { api }
