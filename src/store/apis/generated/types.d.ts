// Generated from server/api/openapi.yaml by `npm run api:generate`. Do not edit.
export type GetLivenessApiResponse = /** status 200 The check passed. */ {
  status: string
}
export type GetLivenessApiArg = void
export type GetReadinessApiResponse = /** status 200 The check passed. */ {
  status: string
}
export type GetReadinessApiArg = void
export type CreateNonceApiResponse = /** status 200 The nonce. */ {
  nonce: string
}
export type CreateNonceApiArg = void
export type SignInWithAppleApiResponse = /** status 200 The signed-in session. */ Session
export type SignInWithAppleApiArg = {
  appleCredential: AppleCredential
}
export type SignInWithGoogleApiResponse = /** status 200 The signed-in session. */ Session
export type SignInWithGoogleApiArg = {
  googleCredential: GoogleCredential
}
export type StartEmailSignInApiResponse =
  /** status 202 The SMTP server accepted the mail. */ EmailSignInRequest
export type StartEmailSignInApiArg = {
  body: {
    email: string
  }
}
export type InspectEmailLinkApiResponse = /** status 200 The token is valid. */ {
  email: string
}
export type InspectEmailLinkApiArg = {
  emailCredential: EmailCredential
}
export type VerifyEmailLinkApiResponse = /** status 200 The signed-in session. */ Session
export type VerifyEmailLinkApiArg = {
  emailCredential: EmailCredential
}
export type RenewSessionApiResponse = /** status 200 The signed-in session. */ Session
export type RenewSessionApiArg = void
export type DeleteSessionApiResponse = unknown
export type DeleteSessionApiArg = void
export type GetAccountApiResponse = /** status 200 The account. */ Account
export type GetAccountApiArg = void
export type DeleteAccountApiResponse = unknown
export type DeleteAccountApiArg = void
export type SyncRecordsApiResponse =
  /** status 200 The winning version of each accepted record, and one page of changes. */ SyncResult
export type SyncRecordsApiArg = {
  syncRequest: SyncRequest
}
export type ListShowsApiResponse = /** status 200 One page of shows. */ ShowPage
export type ListShowsApiArg = {
  /** A category name from /directory/facets. */
  category?: string
  /** A region name from /directory/facets. */
  region?: string
  /** Word prefixes of the title or publisher, in any order. Case, accents and punctuation are ignored. */
  query?: string
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type AddShowApiResponse = /** status 200 The new or existing show. */ Show
export type AddShowApiArg = {
  addShowRequest: AddShowRequest
}
export type ListLatestEpisodesApiResponse =
  /** status 200 The known shows in the order requested, and the ids that name no show. */ LatestEpisodes
export type ListLatestEpisodesApiArg = {
  latestEpisodesRequest: LatestEpisodesRequest
}
export type GetShowApiResponse = /** status 200 The show. */ Show
export type GetShowApiArg = {
  id: string
}
export type ListShowEpisodesApiResponse = /** status 200 One page of episodes. */ EpisodePage
export type ListShowEpisodesApiArg = {
  id: string
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type GetEpisodeApiResponse = /** status 200 The episode. */ EpisodeDetails
export type GetEpisodeApiArg = {
  id: string
}
export type GetDirectoryFacetsApiResponse =
  /** status 200 Both lists, sorted by name. */ DirectoryFacets
export type GetDirectoryFacetsApiArg = void
export type SearchExternalDirectoryApiResponse =
  /** status 200 Up to 25 results, without the shows that this server lists itself. */ ExternalSearchResults
export type SearchExternalDirectoryApiArg = {
  query: string
}
export type GetTodayBriefApiResponse =
  /** status 200 The edition. The reply has an ETag, and `If-None-Match` yields 304. */ Brief
export type GetTodayBriefApiArg = void
export type GetBriefApiResponse =
  /** status 200 The edition. The reply has an ETag, and `If-None-Match` yields 304. */ Brief
export type GetBriefApiArg = {
  date: string
}
export type ReportCrashApiResponse = unknown
export type ReportCrashApiArg = {
  crashReport: CrashReport
}
export type Error = {
  /** A stable code that the app translates. Any operation can return `invalid_request`
    (400), `not_found` (404), `body_too_large` (413), `rate_limited` (429), `internal`
    (500) or `unavailable` (503). Each operation lists its other codes.
     */
  code: string
  /** The cause in technical English, for developers. */
  message: string
}
export type Account = {
  userId: string
  /** The provider that this session signed in with. */
  provider: 'apple' | 'google' | 'email'
  email?: string
  createdAt: string
}
export type Session = {
  /** Valid for 180 days. */
  sessionToken: string
  account: Account
  /** From this time on, the client calls `/auth/session/renew` when it is in use. */
  renewAfter: string
  serverTime: string
}
export type AppleCredential = {
  idToken: string
  /** The value from `/auth/nonce`. The token's claim is its SHA-256 in hexadecimal. */
  nonce: string
  /** Exchanged for the refresh token that account deletion revokes. */
  authorizationCode?: string
}
export type GoogleCredential = {
  idToken: string
  /** The value from `/auth/nonce`, if the client library can pass one to Google. */
  nonce?: string
}
export type EmailSignInRequest = {
  /** The link's `request` parameter. The app asks for confirmation before it redeems a link
    whose value it did not receive here.
     */
  requestId: string
  expiresAt: string
}
export type EmailCredential = {
  token: string
}
export type RecordKey = string
export type Preset = {
  stationId: RecordKey
  position: number
  addedAt: string
  updatedAt: string
  deleted: boolean
}
export type Follow = {
  showId: RecordKey
  followedAt: string
  updatedAt: string
  deleted: boolean
}
export type PlaybackPosition = {
  episodeId: RecordKey
  positionSec: number
  completed: boolean
  updatedAt: string
  deleted?: boolean
}
export type DownloadRule = {
  showId: RecordKey
  count: number
  mode: 'once' | 'keepUpdated'
  wifiOnly?: boolean
  createdAt: string
  updatedAt: string
  deleted: boolean
}
export type CustomStation = {
  id: RecordKey
  name: string
  streamUrl: string
  logoUrl?: string | null
  updatedAt: string
  deleted: boolean
}
export type RejectedRecord = {
  /** The name of the request's list. */
  recordType: string
  /** The record's index in that list. */
  index: number
  /** The record's key, if it has one. */
  key?: string
  /** `invalid_record`, or `account_full` for a new key beyond 200,000 records. */
  code: string
  message: string
}
export type SyncResult = {
  presets: Preset[]
  follows: Follow[]
  positions: PlaybackPosition[]
  downloadRules: DownloadRule[]
  customStations: CustomStation[]
  rejected: RejectedRecord[]
  cursor: string
  /** More changes follow the cursor. */
  hasMore: boolean
  serverTime: string
}
export type SubmittedRecords = (unknown | null)[]
export type SyncRequest = {
  /** The cursor of the previous reply. Without it, the pull starts at the beginning. */
  cursor?: string | null
  presets?: SubmittedRecords
  follows?: SubmittedRecords
  positions?: SubmittedRecords
  downloadRules?: SubmittedRecords
  customStations?: SubmittedRecords
}
export type Show = {
  id: string
  title: string
  /** Empty when the feed names none. */
  publisher: string
  /** One of the 19 top-level iTunes categories, such as "True Crime", or "Other". */
  category: string
  /** Empty for an unlisted show. */
  region: string
  feedUrl: string
  /** Empty when the feed has no artwork. */
  artworkUrl: string
  /** Plain text with a blank line between paragraphs. */
  description: string
  /** Empty when the feed names none. */
  websiteUrl: string
  episodeCount: number
  /** False for a feed that a user added. Its id and its episodes' ids give access to a URL that can hold a private token, so they must not be shared. */
  isListed: boolean
}
export type ShowPage = {
  shows: Show[]
  /** Null on the last page. */
  nextCursor: string | null
}
export type AddShowRequest = {
  /** The schemes feed, itpc, pcast and podcast, and an address without a scheme, are accepted too. */
  feedUrl: string
}
export type Episode = {
  id: string
  showId: string
  title: string
  /** The start of the notes as one line of plain text. */
  summary: string
  audioUrl: string
  /** A media type such as audio/mpeg, declared by the feed or inferred from the URL. */
  audioType: string
  /** The size that the feed declares, 0 when unknown. An estimate: inserted ads change it. */
  audioBytes: number
  /** Empty when the episode uses the artwork of its show. */
  artworkUrl: string
  /** 0 when unknown. */
  durationSec: number
  publishedAt: string
}
export type ShowWithEpisodes = {
  show: Show
  /** Newest first. */
  episodes: Episode[]
}
export type LatestEpisodes = {
  shows: ShowWithEpisodes[]
  unknownShowIds: string[]
}
export type LatestEpisodesRequest = {
  showIds: string[]
  episodesPerShow: number
}
export type EpisodePage = {
  episodes: Episode[]
  /** Null on the last page. */
  nextCursor: string | null
}
export type NoteSpan = {
  /** Plain text. It can contain line breaks. */
  text: string
  /** The link target: http, https or mailto. */
  url?: string
  isBold?: boolean
  isItalic?: boolean
}
export type NoteBlock = {
  kind: 'paragraph' | 'heading' | 'listItem'
  spans: NoteSpan[]
}
export type Chapter = {
  startSec: number
  title: string
}
export type EpisodeDetails = {
  episode: Episode
  show: Show
  notes: NoteBlock[]
  /** Sorted by start time. */
  chapters: Chapter[]
  /** The publisher's chapter file is being fetched; ask again in a few seconds. */
  areChaptersPending: boolean
}
export type DirectoryFacet = {
  name: string
  showCount: number
  /** The artwork of up to four of its first shows. */
  artworkUrls: string[]
}
export type DirectoryFacets = {
  categories: DirectoryFacet[]
  regions: DirectoryFacet[]
}
export type ExternalShow = {
  title: string
  publisher: string
  feedUrl: string
  /** Empty when the provider gives none. */
  artworkUrl: string
}
export type ExternalSearchResults = {
  /** False when the operator has set no provider. */
  isEnabled: boolean
  shows: ExternalShow[]
}
export type BriefStory = {
  id: string
  order: number
  headline: string
  summaryText: string
  /** Supports Range requests. When it is absent, the device speaks the story. */
  audioUrl?: string
  durationSec: number
  sourceName: string
  sourceUrl: string
}
export type Brief = {
  /** The UTC date of generation. */
  date: string
  stories: BriefStory[]
  generatedAt: string
}
export type CrashReport = {
  name: string
  message: string
  stack?: string
  componentStack?: string
  isFatal: boolean
  appVersion: string
  platform: string
  osVersion?: string
  occurredAt: string
}
