openapi: 3.0.3
info:
  title: Kilocycle API
  version: 1.0.0
  description: |
    The HTTP contract between the Kilocycle app and its server. Run `npm run api:generate` after
    changing this file.

    Times are RFC 3339. A request body is at most 2 MiB. Every failure has an `Error` body.
    An operation has 15 seconds unless its `x-timeout-sec` says otherwise.
    Clients ignore response properties that they do not know.
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      summary: Report that the process is running.
      responses:
        '200':
          $ref: '#/components/responses/HealthResult'
        default:
          $ref: '#/components/responses/Failure'
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that the database answers. Fails with 503 `unavailable` otherwise.
      responses:
        '200':
          $ref: '#/components/responses/HealthResult'
        default:
          $ref: '#/components/responses/Failure'

  /auth/nonce:
    post:
      operationId: createNonce
      tags: [auth]
      summary: Issue a single-use nonce for an Apple or Google sign-in, valid for 15 minutes.
      responses:
        '200':
          description: The nonce.
          content:
            application/json:
              schema:
                type: object
                required: [nonce]
                properties:
                  nonce: { type: string }
        default:
          $ref: '#/components/responses/Failure'
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange an Apple ID token for a session.
      description: Fails with 401 `invalid_id_token`, or 503 `provider_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleCredential'
      responses:
        '200':
          $ref: '#/components/responses/SessionResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchange a Google ID token for a session.
      description: Fails with 401 `invalid_id_token`, or 503 `provider_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleCredential'
      responses:
        '200':
          $ref: '#/components/responses/SessionResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/email/start:
    post:
      operationId: startEmailSignIn
      x-timeout-sec: 30
      tags: [auth]
      summary: Send a sign-in link. The reply is the same for known and unknown addresses.
      description: |
        The link is `PUBLIC_URL/auth/email?token=...&request=...`, and its landing page opens
        `kilocycle://auth/email` with the same query. Fails with 400 `invalid_email`,
        429 `rate_limited` (5 an hour per address) or 503 `mail_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
      responses:
        '202':
          description: The SMTP server accepted the mail.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailSignInRequest'
        default:
          $ref: '#/components/responses/Failure'
  /auth/email/inspect:
    post:
      operationId: inspectEmailLink
      tags: [auth]
      summary: Return the address that a link signs in, without consuming the token.
      description: Fails like `/auth/email/verify`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCredential'
      responses:
        '200':
          description: The token is valid.
          content:
            application/json:
              schema:
                type: object
                required: [email]
                properties:
                  email: { type: string }
        default:
          $ref: '#/components/responses/Failure'
  /auth/email/verify:
    post:
      operationId: verifyEmailLink
      tags: [auth]
      summary: Exchange the token of a sign-in link for a session.
      description: Fails with 401 `link_expired`, `link_used` or `link_invalid`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCredential'
      responses:
        '200':
          $ref: '#/components/responses/SessionResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/session/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Extend the session. The previous token stays valid, so a lost reply is harmless.
      security: [{ sessionToken: [] }]
      responses:
        '200':
          $ref: '#/components/responses/SessionResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/session:
    delete:
      operationId: deleteSession
      tags: [auth]
      summary: Sign out, revoking every token of this session.
      security: [{ sessionToken: [] }]
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Return the signed-in account.
      security: [{ sessionToken: [] }]
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account with all of its records and tokens.
      security: [{ sessionToken: [] }]
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Failure'

  /sync:
    post:
      operationId: syncRecords
      tags: [sync]
      summary: Push changed records and pull those that changed after the cursor.
      description: |
        The later `updatedAt` wins. On a tie a tombstone wins, then the greater JSON text. An
        `updatedAt` more than 5 seconds ahead of the server is replaced by the server's time.
        Repeating a request changes nothing. A request holds at most 1,000 records (else 413
        `too_many_records`), and so does a reply.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      responses:
        '200':
          description: The winning version of each accepted record, and one page of changes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResult'
        default:
          $ref: '#/components/responses/Failure'

  /shows:
    get:
      operationId: listShows
      tags: [podcasts]
      summary: List or search the directory
      description: Returns listed shows only. Filters combine. Without a query the order is the directory's own; with one, the best match is first.
      parameters:
        - {
            name: category,
            in: query,
            description: A category name from /directory/facets.,
            schema: { type: string, maxLength: 100 }
          }
        - {
            name: region,
            in: query,
            description: A region name from /directory/facets.,
            schema: { type: string, maxLength: 100 }
          }
        - name: query
          in: query
          description: Word prefixes of the title or publisher, in any order. Case, accents and punctuation are ignored.
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of shows.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowPage' } } }
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: addShow
      x-timeout-sec: 75
      tags: [podcasts]
      summary: Add a show by its feed URL
      description: |
        A known feed, also under a URL that it has moved from, returns the existing show at once and is not rate-limited.
        An unknown feed is fetched during the request, which can take 60 s, and becomes an unlisted show.
        One IP address can have 3,000 unknown feeds fetched an hour.

        | Status | Code | Cause |
        | --- | --- | --- |
        | 400 | `feed_url_invalid` | Not a web address. |
        | 422 | `feed_unreachable` | No connection, a timeout or a server error. A retry can succeed. |
        | 422 | `feed_not_found` | The publisher answered 404 or 410. |
        | 422 | `feed_access_denied` | The publisher answered 401, 402, 403 or 451. |
        | 422 | `feed_is_web_page` | The reply is HTML. |
        | 422 | `feed_malformed` | The reply is not a readable feed. |
        | 422 | `feed_has_no_audio` | No item has an audio enclosure. |
        | 422 | `feed_too_large` | Over 64 MiB or 20,000 items. |
        | 429 | `rate_limited` | Too many unknown feeds from this address. |
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AddShowRequest' } } }
      responses:
        '200':
          description: The new or existing show.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
        default:
          $ref: '#/components/responses/Failure'
  /shows/latest-episodes:
    post:
      operationId: listLatestEpisodes
      tags: [podcasts]
      summary: Read many shows with their latest episodes
      description: Changes nothing. It is a POST because 1,000 ids do not fit in a URL.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/LatestEpisodesRequest' } } }
      responses:
        '200':
          description: The known shows in the order requested, and the ids that name no show.
          content: { application/json: { schema: { $ref: '#/components/schemas/LatestEpisodes' } } }
        default:
          $ref: '#/components/responses/Failure'
  /shows/{id}:
    get:
      operationId: getShow
      tags: [podcasts]
      summary: Read a show
      description: An unknown id gets 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/PodcastId'
      responses:
        '200':
          description: The show.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
        default:
          $ref: '#/components/responses/Failure'
  /shows/{id}/episodes:
    get:
      operationId: listShowEpisodes
      tags: [podcasts]
      summary: List a show's episodes, newest first
      description: An unknown id gets 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/PodcastId'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of episodes.
          content: { application/json: { schema: { $ref: '#/components/schemas/EpisodePage' } } }
        default:
          $ref: '#/components/responses/Failure'
  /episodes/{id}:
    get:
      operationId: getEpisode
      tags: [podcasts]
      summary: Read an episode with its show, notes and chapters
      description: Also resolves an episode that has left its feed. An unknown id gets 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/PodcastId'
      responses:
        '200':
          description: The episode.
          content: { application/json: { schema: { $ref: '#/components/schemas/EpisodeDetails' } } }
        default:
          $ref: '#/components/responses/Failure'
  /directory/facets:
    get:
      operationId: getDirectoryFacets
      tags: [podcasts]
      summary: List the categories and regions that have shows
      responses:
        '200':
          description: Both lists, sorted by name.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DirectoryFacets' } } }
        default:
          $ref: '#/components/responses/Failure'
  /directory/search:
    get:
      operationId: searchExternalDirectory
      tags: [podcasts]
      summary: Search the operator's external directory provider
      description: |
        Independent of GET /shows, so that a slow provider never delays local results. Open a result by passing its `feedUrl` to POST /shows.
        Errors: 429 `rate_limited`, 502 `directory_unavailable`.
      parameters:
        - {
            name: query,
            in: query,
            required: true,
            schema: { type: string, minLength: 1, maxLength: 200 }
          }
      responses:
        '200':
          description: Up to 25 results, without the shows that this server lists itself.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ExternalSearchResults' } } }
        default:
          $ref: '#/components/responses/Failure'

  /brief/today:
    get:
      operationId: getTodayBrief
      tags: [brief]
      summary: Return the edition of the current UTC date. Fails with 404 `not_found` if it is missing.
      responses:
        '200':
          $ref: '#/components/responses/BriefResult'
        default:
          $ref: '#/components/responses/Failure'
  /brief/{date}:
    get:
      operationId: getBrief
      tags: [brief]
      summary: Return the edition of a UTC date. Fails with 404 `not_found` if it is missing.
      parameters:
        - { name: date, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          $ref: '#/components/responses/BriefResult'
        default:
          $ref: '#/components/responses/Failure'

  /crashes:
    post:
      operationId: reportCrash
      tags: [crashes]
      summary: Store a crash report. It carries no session token and no user or device id.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrashReport'
      responses:
        '204':
          description: The report is stored.
        default:
          $ref: '#/components/responses/Failure'

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: A refused token gets 401 `unauthorized`, `session_expired` or `account_deleted`.

  parameters:
    PodcastId:
      { name: id, in: path, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    PageLimit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }

  responses:
    Failure:
      description: The request failed. A 429 has a `Retry-After` header in seconds.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    HealthResult:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, example: ok }
    SessionResult:
      description: The signed-in session.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Session'
    BriefResult:
      description: The edition. The reply has an ETag, and `If-None-Match` yields 304.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Brief'

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            A stable code that the app translates. Any operation can return `invalid_request`
            (400), `not_found` (404), `body_too_large` (413), `rate_limited` (429), `internal`
            (500) or `unavailable` (503). Each operation lists its other codes.
        message:
          type: string
          description: The cause in technical English, for developers.

    Account:
      type: object
      required: [userId, provider, createdAt]
      properties:
        userId: { type: string }
        provider:
          type: string
          enum: [apple, google, email]
          description: The provider that this session signed in with.
        email: { type: string }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [sessionToken, account, renewAfter, serverTime]
      properties:
        sessionToken: { type: string, description: Valid for 180 days. }
        account:
          $ref: '#/components/schemas/Account'
        renewAfter:
          type: string
          format: date-time
          description: From this time on, the client calls `/auth/session/renew` when it is in use.
        serverTime: { type: string, format: date-time }
    AppleCredential:
      type: object
      required: [idToken, nonce]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          type: string
          minLength: 1
          maxLength: 128
          description: The value from `/auth/nonce`. The token's claim is its SHA-256 in hexadecimal.
        authorizationCode:
          type: string
          maxLength: 1024
          description: Exchanged for the refresh token that account deletion revokes.
    GoogleCredential:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          type: string
          minLength: 1
          maxLength: 128
          description: The value from `/auth/nonce`, if the client library can pass one to Google.
    EmailCredential:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 128 }
    EmailSignInRequest:
      type: object
      required: [requestId, expiresAt]
      properties:
        requestId:
          type: string
          description: |
            The link's `request` parameter. The app asks for confirmation before it redeems a link
            whose value it did not receive here.
        expiresAt: { type: string, format: date-time }

    RecordKey:
      type: string
      pattern: '^[!-~]+$'
      maxLength: 200
    Preset:
      type: object
      required: [stationId, position, addedAt, updatedAt, deleted]
      properties:
        stationId:
          $ref: '#/components/schemas/RecordKey'
        position: { type: integer, minimum: -9007199254740991, maximum: 9007199254740991 }
        addedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    Follow:
      type: object
      required: [showId, followedAt, updatedAt, deleted]
      properties:
        showId:
          $ref: '#/components/schemas/RecordKey'
        followedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    PlaybackPosition:
      type: object
      required: [episodeId, positionSec, completed, updatedAt]
      properties:
        episodeId:
          $ref: '#/components/schemas/RecordKey'
        positionSec: { type: integer, minimum: 0, maximum: 2147483647 }
        completed: { type: boolean }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    DownloadRule:
      type: object
      required: [showId, count, mode, createdAt, updatedAt, deleted]
      properties:
        showId:
          $ref: '#/components/schemas/RecordKey'
        count: { type: integer, minimum: 1, maximum: 10 }
        mode: { type: string, enum: [once, keepUpdated] }
        wifiOnly: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    CustomStation:
      type: object
      required: [id, name, streamUrl, updatedAt, deleted]
      properties:
        id:
          $ref: '#/components/schemas/RecordKey'
        name: { type: string, minLength: 1, maxLength: 200 }
        streamUrl: { type: string, pattern: '^[Hh][Tt][Tt][Pp][Ss]?://', maxLength: 2048 }
        logoUrl:
          { type: string, nullable: true, pattern: '^[Hh][Tt][Tt][Pp][Ss]?://', maxLength: 2048 }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    SubmittedRecords:
      type: array
      description: |
        Records with the schema of the `SyncResult` list of the same name. Each is validated
        separately, so that an invalid one is listed in `rejected` and does not fail the request.
      items: { nullable: true }
      x-go-type: '[]any'
      x-go-type-skip-optional-pointer: true
    SyncRequest:
      type: object
      properties:
        cursor:
          type: string
          nullable: true
          maxLength: 64
          description: The cursor of the previous reply. Without it, the pull starts at the beginning.
        presets:
          $ref: '#/components/schemas/SubmittedRecords'
        follows:
          $ref: '#/components/schemas/SubmittedRecords'
        positions:
          $ref: '#/components/schemas/SubmittedRecords'
        downloadRules:
          $ref: '#/components/schemas/SubmittedRecords'
        customStations:
          $ref: '#/components/schemas/SubmittedRecords'
    SyncResult:
      type: object
      required:
        - presets
        - follows
        - positions
        - downloadRules
        - customStations
        - rejected
        - cursor
        - hasMore
        - serverTime
      properties:
        presets: { type: array, items: { $ref: '#/components/schemas/Preset' } }
        follows: { type: array, items: { $ref: '#/components/schemas/Follow' } }
        positions: { type: array, items: { $ref: '#/components/schemas/PlaybackPosition' } }
        downloadRules: { type: array, items: { $ref: '#/components/schemas/DownloadRule' } }
        customStations: { type: array, items: { $ref: '#/components/schemas/CustomStation' } }
        rejected: { type: array, items: { $ref: '#/components/schemas/RejectedRecord' } }
        cursor: { type: string }
        hasMore: { type: boolean, description: More changes follow the cursor. }
        serverTime: { type: string, format: date-time }
    RejectedRecord:
      type: object
      required: [recordType, index, code, message]
      properties:
        recordType: { type: string, description: The name of the request's list. }
        index: { type: integer, description: The record's index in that list. }
        key: { type: string, description: "The record's key, if it has one." }
        code:
          type: string
          description: '`invalid_record`, or `account_full` for a new key beyond 200,000 records.'
        message: { type: string }

    Show:
      type: object
      required:
        [
          id,
          title,
          publisher,
          category,
          region,
          feedUrl,
          artworkUrl,
          description,
          websiteUrl,
          episodeCount,
          isListed
        ]
      properties:
        id: { type: string }
        title: { type: string }
        publisher: { type: string, description: Empty when the feed names none. }
        category:
          {
            type: string,
            description: 'One of the 19 top-level iTunes categories, such as "True Crime", or "Other".'
          }
        region: { type: string, description: Empty for an unlisted show. }
        feedUrl: { type: string }
        artworkUrl: { type: string, description: Empty when the feed has no artwork. }
        description: { type: string, description: Plain text with a blank line between paragraphs. }
        websiteUrl: { type: string, description: Empty when the feed names none. }
        episodeCount: { type: integer }
        isListed:
          type: boolean
          description: False for a feed that a user added. Its id and its episodes' ids give access to a URL that can hold a private token, so they must not be shared.
    Episode:
      type: object
      required:
        [
          id,
          showId,
          title,
          summary,
          audioUrl,
          audioType,
          audioBytes,
          artworkUrl,
          durationSec,
          publishedAt
        ]
      properties:
        id: { type: string }
        showId: { type: string }
        title: { type: string }
        summary: { type: string, description: The start of the notes as one line of plain text. }
        audioUrl: { type: string }
        audioType:
          {
            type: string,
            description: 'A media type such as audio/mpeg, declared by the feed or inferred from the URL.'
          }
        audioBytes:
          {
            type: integer,
            x-go-type: int64,
            description: 'The size that the feed declares, 0 when unknown. An estimate: inserted ads change it.'
          }
        artworkUrl:
          { type: string, description: Empty when the episode uses the artwork of its show. }
        durationSec: { type: integer, description: 0 when unknown. }
        publishedAt: { type: string, format: date-time }
    NoteSpan:
      type: object
      required: [text]
      properties:
        text: { type: string, description: Plain text. It can contain line breaks. }
        url: { type: string, description: 'The link target: http, https or mailto.' }
        isBold: { type: boolean }
        isItalic: { type: boolean }
    NoteBlock:
      type: object
      required: [kind, spans]
      properties:
        kind: { type: string, enum: [paragraph, heading, listItem] }
        spans: { type: array, items: { $ref: '#/components/schemas/NoteSpan' } }
    Chapter:
      type: object
      required: [startSec, title]
      properties:
        startSec: { type: number, format: double }
        title: { type: string }
    EpisodeDetails:
      type: object
      required: [episode, show, notes, chapters, areChaptersPending]
      properties:
        episode: { $ref: '#/components/schemas/Episode' }
        show: { $ref: '#/components/schemas/Show' }
        notes: { type: array, items: { $ref: '#/components/schemas/NoteBlock' } }
        chapters:
          {
            type: array,
            description: Sorted by start time.,
            items: { $ref: '#/components/schemas/Chapter' }
          }
        areChaptersPending:
          {
            type: boolean,
            description: The publisher's chapter file is being fetched; ask again in a few seconds.
          }
    ShowPage:
      type: object
      required: [shows, nextCursor]
      properties:
        shows: { type: array, items: { $ref: '#/components/schemas/Show' } }
        nextCursor: { type: string, nullable: true, description: Null on the last page. }
    EpisodePage:
      type: object
      required: [episodes, nextCursor]
      properties:
        episodes: { type: array, items: { $ref: '#/components/schemas/Episode' } }
        nextCursor: { type: string, nullable: true, description: Null on the last page. }
    AddShowRequest:
      type: object
      required: [feedUrl]
      properties:
        feedUrl:
          {
            type: string,
            minLength: 1,
            maxLength: 2048,
            description: 'The schemes feed, itpc, pcast and podcast, and an address without a scheme, are accepted too.'
          }
    LatestEpisodesRequest:
      type: object
      required: [showIds, episodesPerShow]
      properties:
        showIds: { type: array, maxItems: 1000, items: { type: string, maxLength: 200 } }
        episodesPerShow: { type: integer, minimum: 0, maximum: 10 }
    ShowWithEpisodes:
      type: object
      required: [show, episodes]
      properties:
        show: { $ref: '#/components/schemas/Show' }
        episodes:
          {
            type: array,
            description: Newest first.,
            items: { $ref: '#/components/schemas/Episode' }
          }
    LatestEpisodes:
      type: object
      required: [shows, unknownShowIds]
      properties:
        shows: { type: array, items: { $ref: '#/components/schemas/ShowWithEpisodes' } }
        unknownShowIds: { type: array, items: { type: string } }
    DirectoryFacet:
      type: object
      required: [name, showCount, artworkUrls]
      properties:
        name: { type: string }
        showCount: { type: integer }
        artworkUrls:
          {
            type: array,
            description: The artwork of up to four of its first shows.,
            items: { type: string }
          }
    DirectoryFacets:
      type: object
      required: [categories, regions]
      properties:
        categories: { type: array, items: { $ref: '#/components/schemas/DirectoryFacet' } }
        regions: { type: array, items: { $ref: '#/components/schemas/DirectoryFacet' } }
    ExternalShow:
      type: object
      required: [title, publisher, feedUrl, artworkUrl]
      properties:
        title: { type: string }
        publisher: { type: string }
        feedUrl: { type: string }
        artworkUrl: { type: string, description: Empty when the provider gives none. }
    ExternalSearchResults:
      type: object
      required: [isEnabled, shows]
      properties:
        isEnabled: { type: boolean, description: False when the operator has set no provider. }
        shows: { type: array, items: { $ref: '#/components/schemas/ExternalShow' } }

    Brief:
      type: object
      required: [date, stories, generatedAt]
      properties:
        date: { type: string, format: date, description: The UTC date of generation. }
        stories: { type: array, items: { $ref: '#/components/schemas/BriefStory' } }
        generatedAt: { type: string, format: date-time }
    BriefStory:
      type: object
      required: [id, order, headline, summaryText, durationSec, sourceName, sourceUrl]
      properties:
        id: { type: string }
        order: { type: integer, minimum: 1 }
        headline: { type: string }
        summaryText: { type: string }
        audioUrl:
          type: string
          description: Supports Range requests. When it is absent, the device speaks the story.
        durationSec: { type: integer, minimum: 0 }
        sourceName: { type: string }
        sourceUrl: { type: string }

    CrashReport:
      type: object
      required: [name, message, isFatal, appVersion, platform, occurredAt]
      properties:
        name: { type: string, minLength: 1, maxLength: 200, example: TypeError }
        message: { type: string, maxLength: 2000 }
        stack: { type: string, maxLength: 16000 }
        componentStack: { type: string, maxLength: 16000 }
        isFatal: { type: boolean }
        appVersion: { type: string, minLength: 1, maxLength: 50 }
        platform: { type: string, minLength: 1, maxLength: 20, example: android }
        osVersion: { type: string, maxLength: 50 }
        occurredAt: { type: string, format: date-time }
