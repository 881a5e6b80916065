// Generated from server/api/openapi.yaml by `npm run api:generate`. Do not edit.
import { baseApi as api } from '../baseApi'
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLiveness: build.query({
      query: () => ({ url: `/healthz` })
    }),
    getReadiness: build.query({
      query: () => ({ url: `/readyz` })
    }),
    createNonce: build.mutation({
      query: () => ({ url: `/auth/nonce`, method: 'POST' })
    }),
    signInWithApple: build.mutation({
      query: (queryArg) => ({
        url: `/auth/apple`,
        method: 'POST',
        body: queryArg.appleCredential
      })
    }),
    signInWithGoogle: build.mutation({
      query: (queryArg) => ({
        url: `/auth/google`,
        method: 'POST',
        body: queryArg.googleCredential
      })
    }),
    startEmailSignIn: build.mutation({
      query: (queryArg) => ({
        url: `/auth/email/start`,
        method: 'POST',
        body: queryArg.body
      })
    }),
    inspectEmailLink: build.mutation({
      query: (queryArg) => ({
        url: `/auth/email/inspect`,
        method: 'POST',
        body: queryArg.emailCredential
      })
    }),
    verifyEmailLink: build.mutation({
      query: (queryArg) => ({
        url: `/auth/email/verify`,
        method: 'POST',
        body: queryArg.emailCredential
      })
    }),
    renewSession: build.mutation({
      query: () => ({ url: `/auth/session/renew`, method: 'POST' })
    }),
    deleteSession: build.mutation({
      query: () => ({ url: `/auth/session`, method: 'DELETE' })
    }),
    getAccount: build.query({
      query: () => ({ url: `/account` })
    }),
    deleteAccount: build.mutation({
      query: () => ({ url: `/account`, method: 'DELETE' })
    }),
    syncRecords: build.mutation({
      query: (queryArg) => ({
        url: `/sync`,
        method: 'POST',
        body: queryArg.syncRequest
      })
    }),
    listShows: build.query({
      query: (queryArg) => ({
        url: `/shows`,
        params: {
          category: queryArg.category,
          region: queryArg.region,
          query: queryArg.query,
          cursor: queryArg.cursor,
          limit: queryArg.limit
        }
      })
    }),
    addShow: build.mutation({
      query: (queryArg) => ({
        url: `/shows`,
        method: 'POST',
        body: queryArg.addShowRequest
      })
    }),
    listLatestEpisodes: build.mutation({
      query: (queryArg) => ({
        url: `/shows/latest-episodes`,
        method: 'POST',
        body: queryArg.latestEpisodesRequest
      })
    }),
    getShow: build.query({
      query: (queryArg) => ({
        url: `/shows/${encodeURIComponent(String(queryArg.id))}`
      })
    }),
    listShowEpisodes: build.query({
      query: (queryArg) => ({
        url: `/shows/${encodeURIComponent(String(queryArg.id))}/episodes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit
        }
      })
    }),
    getEpisode: build.query({
      query: (queryArg) => ({
        url: `/episodes/${encodeURIComponent(String(queryArg.id))}`
      })
    }),
    getDirectoryFacets: build.query({
      query: () => ({ url: `/directory/facets` })
    }),
    searchExternalDirectory: build.query({
      query: (queryArg) => ({
        url: `/directory/search`,
        params: {
          query: queryArg.query
        }
      })
    }),
    getTodayBrief: build.query({
      query: () => ({ url: `/brief/today` })
    }),
    getBrief: build.query({
      query: (queryArg) => ({
        url: `/brief/${encodeURIComponent(String(queryArg.date))}`
      })
    }),
    reportCrash: build.mutation({
      query: (queryArg) => ({
        url: `/crashes`,
        method: 'POST',
        body: queryArg.crashReport
      })
    })
  }),
  overrideExisting: false
})
export { injectedRtkApi as api }
