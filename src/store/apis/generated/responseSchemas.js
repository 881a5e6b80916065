// Generated from server/api/openapi.yaml by `npm run api:generate`. Do not edit.
import * as schemas from './schemas'

/** The zod schema of each endpoint that has a response body, keyed by endpoint name. */
export const responseSchemas = {
  getLiveness: schemas.zGetLivenessResponse,
  getReadiness: schemas.zGetReadinessResponse,
  createNonce: schemas.zCreateNonceResponse,
  signInWithApple: schemas.zSignInWithAppleResponse,
  signInWithGoogle: schemas.zSignInWithGoogleResponse,
  startEmailSignIn: schemas.zStartEmailSignInResponse,
  inspectEmailLink: schemas.zInspectEmailLinkResponse,
  verifyEmailLink: schemas.zVerifyEmailLinkResponse,
  renewSession: schemas.zRenewSessionResponse,
  getAccount: schemas.zGetAccountResponse,
  syncRecords: schemas.zSyncRecordsResponse,
  listShows: schemas.zListShowsResponse,
  addShow: schemas.zAddShowResponse,
  listLatestEpisodes: schemas.zListLatestEpisodesResponse,
  getShow: schemas.zGetShowResponse,
  listShowEpisodes: schemas.zListShowEpisodesResponse,
  getEpisode: schemas.zGetEpisodeResponse,
  getDirectoryFacets: schemas.zGetDirectoryFacetsResponse,
  searchExternalDirectory: schemas.zSearchExternalDirectoryResponse,
  getTodayBrief: schemas.zGetTodayBriefResponse,
  getBrief: schemas.zGetBriefResponse
}
