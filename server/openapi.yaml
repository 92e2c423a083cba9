openapi: 3.1.0
info:
  title: Boothnote API
  version: 1.0.0
  description: >-
    The API behind the Boothnote app. Every failure answers with an `Error`. Limits are in
    docs/api.md and the merge rules in docs/sync.md.
security:
  - bearerAuth: []
paths:
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account and open a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionOpened' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Open a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/SessionOpened' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for new tokens
      description: The presented token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionOpened' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session is revoked or was unknown }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Email a six-digit reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Accepted. The answer is the same whether or not the account exists }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password, revoke every session and open a new one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200': { $ref: '#/components/responses/SessionOpened' }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Remove the account with all its rows and files
      responses:
        '204': { description: The account is removed }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of the records changed after a cursor
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it to start from the beginning.
          schema: { type: string }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushChanges
      summary: Apply up to 100 changes, each judged on its own
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per change, in request order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{key}:
    parameters:
      - name: key
        in: path
        required: true
        description: '`<record id>.<extension>`: aac, m4a or mp4 for a recap; jpg, jpeg or png for a card.'
        schema: { type: string }
    put:
      operationId: uploadMedia
      summary: Store the audio of a pushed recap or the image of a pushed card
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The file is stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredMedia' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadMedia
      summary: Read a stored file
      responses:
        '200':
          description: The file
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /recaps/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getRecap
      summary: Read a recap and its status
      responses:
        '200':
          description: The recap
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recap' }
        default: { $ref: '#/components/responses/Failure' }
  /recaps/{id}/process:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: processRecap
      summary: Start the chain, or resume a failed recap from its failed step
      description: Has no effect on a recap that is running or ready.
      responses:
        '202':
          description: The recap after the request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recap' }
        default: { $ref: '#/components/responses/Failure' }
  /cards/{id}/process:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: processCard
      summary: Read a card's image, or retry a failed read
      description: Has no effect on a card that is being read or is ready.
      responses:
        '202':
          description: The card after the request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Failure' }
  /summaries:
    post:
      operationId: sendSummary
      summary: Email one day's recaps
      description: Repeating an id sends nothing more and returns the stored summary.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SummaryRequest' }
      responses:
        '202':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SummaryEmail' }
        default: { $ref: '#/components/responses/Failure' }
  /summaries/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getSummary
      summary: Read a summary's status
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SummaryEmail' }
        default: { $ref: '#/components/responses/Failure' }
  /export:
    get:
      operationId: exportData
      summary: Download the account's records as CSV, vCard and JSON
      responses:
        '200':
          description: A ZIP archive
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: openNotifications
      summary: Open a WebSocket that announces changes
      description: >-
        The client's first message is `{"token": "<access token>"}`. The server answers
        `{"type": "changed"}` once it accepts the token and after every change to the account, and
        sends `{"type": "heartbeat"}` every 25 seconds. It closes with code 4401 when it refuses
        the token or the session ends.
      security: []
      responses:
        '101': { description: The connection is upgraded }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        '200':
          description: The server is healthy
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
    head:
      operationId: checkReachability
      summary: Answer the app's connectivity probe
      security: []
      responses:
        '204': { description: The server is reachable }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      description: 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
      schema: { type: string }
  responses:
    SessionOpened:
      description: The session's tokens and its user
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Failure:
      description: The request failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |-
            The app translates known codes and shows `message` for the others.
            400: invalid_request, invalid_email, invalid_recipient, invalid_reset_code,
            password_too_short, password_too_long, text_too_long, too_many_records.
            401: unauthorized (refresh and retry), invalid_credentials, session_expired.
            404: not_found. 409: email_taken, media_missing, no_recaps. 410: record_deleted.
            413: payload_too_large, image_too_large. 415: unsupported_media.
            429: too_many_attempts, processing_limit, summary_limit. 500: internal.
            503: unavailable.
        message: { type: string, description: User-facing English text. }
        retryAt:
          type: string
          format: date-time
          description: With status 429, the earliest time at which the request can succeed.
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
        preferredLanguage:
          type: string
          description: A BCP-47 tag. An absent or unsupported tag gives English.
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { type: string }
        code: { type: string }
        password: { type: string }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, preferredLanguage, defaultRecipient, currentEvent, createdAt, updatedAt]
      properties:
        id: { type: string }
        email: { type: string }
        preferredLanguage: { type: string }
        defaultRecipient: { type: [string, 'null'] }
        currentEvent: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: Edit time of the settings. }
    Settings:
      type: object
      required: [preferredLanguage, defaultRecipient, currentEvent, updatedAt]
      properties:
        preferredLanguage: { type: string }
        defaultRecipient: { type: [string, 'null'] }
        currentEvent: { type: [string, 'null'] }
        updatedAt: { type: string, format: date-time }
    RecapStatus:
      type: string
      description: The server never sends `uploading`; it is a state of the phone.
      enum: [queued, uploading, transcribing, translating, extracting, ready, failed]
    Recap:
      type: object
      required:
        - id
        - recordedAt
        - dayKey
        - utcOffsetMinutes
        - event
        - vendorName
        - booth
        - audioRemoteKey
        - durationSec
        - waveformLevels
        - language
        - status
        - failedStep
        - errorCode
        - errorMessage
        - transcriptOriginal
        - transcriptEnglish
        - transcriptOriginalEdited
        - transcriptEnglishEdited
        - cardIds
        - updatedAt
        - deleted
      properties:
        id: { type: string }
        recordedAt: { type: string, format: date-time }
        dayKey: { type: string, description: 'YYYY-MM-DD where the recap was recorded.' }
        utcOffsetMinutes: { type: integer, description: 480 for UTC+8. }
        event: { type: [string, 'null'] }
        vendorName: { type: [string, 'null'] }
        booth: { type: [string, 'null'] }
        audioRemoteKey: { type: [string, 'null'] }
        durationSec: { type: integer }
        waveformLevels:
          type: array
          description: Up to 128 loudness values from 0 to 100, evenly spaced over the audio.
          items: { type: integer }
        language: { type: string }
        status: { $ref: '#/components/schemas/RecapStatus' }
        failedStep:
          type: [string, 'null']
          description: transcribing, translating or extracting.
        errorCode:
          type: [string, 'null']
          description: >-
            no_speech, invalid_audio, timeout, model_unavailable, model_refused, invalid_output,
            interrupted, processing_limit or internal.
        errorMessage: { type: [string, 'null'] }
        transcriptOriginal: { type: [string, 'null'] }
        transcriptEnglish: { type: [string, 'null'] }
        transcriptOriginalEdited:
          type: boolean
          description: The user, not a model, wrote the current text.
        transcriptEnglishEdited:
          type: boolean
          description: The user, not a model, wrote the current text.
        cardIds: { type: array, items: { type: string } }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    HighlightKind:
      type: string
      enum: [price, moq, product, note]
    Highlight:
      type: object
      required:
        - id
        - recapId
        - position
        - kind
        - text
        - amount
        - currency
        - unit
        - sourceQuote
        - amountVerified
        - updatedAt
        - deleted
      properties:
        id: { type: string }
        recapId: { type: string }
        position: { type: integer, description: Sort key within the recap. }
        kind: { $ref: '#/components/schemas/HighlightKind' }
        text: { type: string }
        amount: { type: [number, 'null'], format: double }
        currency: { type: [string, 'null'], description: An ISO 4217 code. }
        unit: { type: [string, 'null'] }
        sourceQuote:
          type: [string, 'null']
          description: The phrase of the English transcript that states the amount, verbatim.
        amountVerified:
          type: boolean
          description: >-
            False only for an extracted price or MOQ whose amount the English transcript does not
            state. Any change that the user pushes for the highlight makes it true.
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    ActionItem:
      type: object
      required: [id, recapId, position, text, dueHint, done, updatedAt, deleted]
      properties:
        id: { type: string }
        recapId: { type: string }
        position: { type: integer, description: Sort key within the recap. }
        text: { type: string }
        dueHint: { type: [string, 'null'] }
        done: { type: boolean }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    CardStatus:
      type: string
      description: The server never sends `uploading`; it is a state of the phone.
      enum: [queued, uploading, reading, ready, failed]
    Card:
      type: object
      required:
        - id
        - imageRemoteKey
        - name
        - company
        - title
        - phone
        - email
        - website
        - savedToDevice
        - status
        - errorCode
        - errorMessage
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { type: string }
        imageRemoteKey: { type: [string, 'null'] }
        name: { type: [string, 'null'] }
        company: { type: [string, 'null'] }
        title: { type: [string, 'null'] }
        phone:
          type: [string, 'null']
          description: Voice numbers as printed, separated by a semicolon and a space.
        email: { type: [string, 'null'] }
        website: { type: [string, 'null'] }
        savedToDevice: { type: boolean }
        status: { $ref: '#/components/schemas/CardStatus' }
        errorCode:
          type: [string, 'null']
          description: >-
            invalid_image, timeout, model_unavailable, model_refused, invalid_output, interrupted
            or internal.
        errorMessage: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    ChangePage:
      type: object
      required:
        - recaps
        - highlights
        - actionItems
        - cards
        - cursor
        - hasMore
        - remainingRecapCount
        - serverTime
      properties:
        recaps: { type: array, items: { $ref: '#/components/schemas/Recap' } }
        highlights: { type: array, items: { $ref: '#/components/schemas/Highlight' } }
        actionItems: { type: array, items: { $ref: '#/components/schemas/ActionItem' } }
        cards: { type: array, items: { $ref: '#/components/schemas/Card' } }
        settings: { $ref: '#/components/schemas/Settings' }
        cursor:
          type: string
          description: An ISO 8601 time with microseconds. Store it as a string, unparsed.
        hasMore: { type: boolean }
        remainingRecapCount: { type: integer, description: Recaps on later pages. }
        serverTime: { type: string, format: date-time }
    # The server decodes each change on its own, so a malformed one does not fail the push.
    RecapChange:
      x-go-type: json.RawMessage
      type: object
      description: A new recap needs recordedAt, dayKey, durationSec and language.
      required: [id, updatedAt]
      properties:
        id: { type: string }
        updatedAt: { type: string, format: date-time }
        recordedAt: { type: string, format: date-time }
        dayKey: { type: string }
        utcOffsetMinutes: { type: integer, description: Defaults to the offset in recordedAt. }
        event: { type: [string, 'null'] }
        vendorName: { type: [string, 'null'] }
        booth: { type: [string, 'null'] }
        durationSec: { type: integer }
        waveformLevels: { type: array, items: { type: integer } }
        language: { type: string }
        transcriptOriginal: { type: [string, 'null'] }
        transcriptEnglish: { type: [string, 'null'] }
        cardIds: { type: array, items: { type: string } }
        deleted: { type: boolean }
    HighlightChange:
      x-go-type: json.RawMessage
      type: object
      description: A new highlight needs recapId, kind and text.
      required: [id, updatedAt]
      properties:
        id: { type: string }
        updatedAt: { type: string, format: date-time }
        recapId: { type: string }
        position: { type: integer }
        kind: { $ref: '#/components/schemas/HighlightKind' }
        text: { type: string }
        amount: { type: [number, 'null'], format: double }
        currency: { type: [string, 'null'] }
        unit: { type: [string, 'null'] }
        deleted: { type: boolean }
    ActionItemChange:
      x-go-type: json.RawMessage
      type: object
      description: A new action item needs recapId and text.
      required: [id, updatedAt]
      properties:
        id: { type: string }
        updatedAt: { type: string, format: date-time }
        recapId: { type: string }
        position: { type: integer }
        text: { type: string }
        dueHint: { type: [string, 'null'] }
        done: { type: boolean }
        deleted: { type: boolean }
    CardChange:
      x-go-type: json.RawMessage
      type: object
      required: [id, updatedAt]
      properties:
        id: { type: string }
        updatedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        name: { type: [string, 'null'] }
        company: { type: [string, 'null'] }
        title: { type: [string, 'null'] }
        phone: { type: [string, 'null'] }
        email: { type: [string, 'null'] }
        website: { type: [string, 'null'] }
        savedToDevice: { type: boolean }
        deleted: { type: boolean }
    SettingsChange:
      x-go-type: json.RawMessage
      type: object
      required: [updatedAt]
      properties:
        updatedAt: { type: string, format: date-time }
        preferredLanguage: { type: string }
        defaultRecipient: { type: [string, 'null'] }
        currentEvent: { type: [string, 'null'] }
    PushRequest:
      type: object
      properties:
        recaps: { type: array, items: { $ref: '#/components/schemas/RecapChange' } }
        highlights: { type: array, items: { $ref: '#/components/schemas/HighlightChange' } }
        actionItems: { type: array, items: { $ref: '#/components/schemas/ActionItemChange' } }
        cards: { type: array, items: { $ref: '#/components/schemas/CardChange' } }
        settings: { $ref: '#/components/schemas/SettingsChange' }
        confirmedIds:
          type: array
          description: >-
            The records of this push that the server has returned before. If it lacks one, as after
            a restore, an edit is rejected with not_found instead of creating a partial record.
          items: { type: string }
    PushOutcome:
      type: string
      enum: [applied, superseded, rejected]
    RecapResult:
      type: object
      description: '`record` is the stored row, if there is one. `error` says why a change was rejected.'
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        record: { $ref: '#/components/schemas/Recap' }
        error: { $ref: '#/components/schemas/Error' }
    HighlightResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        record: { $ref: '#/components/schemas/Highlight' }
        error: { $ref: '#/components/schemas/Error' }
    ActionItemResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        record: { $ref: '#/components/schemas/ActionItem' }
        error: { $ref: '#/components/schemas/Error' }
    CardResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string }
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        record: { $ref: '#/components/schemas/Card' }
        error: { $ref: '#/components/schemas/Error' }
    SettingsResult:
      type: object
      required: [outcome, record]
      properties:
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        record: { $ref: '#/components/schemas/Settings' }
        error: { $ref: '#/components/schemas/Error' }
    PushResponse:
      type: object
      required: [recaps, highlights, actionItems, cards, serverTime]
      properties:
        recaps: { type: array, items: { $ref: '#/components/schemas/RecapResult' } }
        highlights: { type: array, items: { $ref: '#/components/schemas/HighlightResult' } }
        actionItems: { type: array, items: { $ref: '#/components/schemas/ActionItemResult' } }
        cards: { type: array, items: { $ref: '#/components/schemas/CardResult' } }
        settings: { $ref: '#/components/schemas/SettingsResult' }
        serverTime: { type: string, format: date-time }
    StoredMedia:
      type: object
      required: [size]
      properties:
        size: { type: integer, description: Stored size in bytes. }
    SummaryRequest:
      type: object
      required: [id, dayKey, recipient]
      properties:
        id: { type: string }
        dayKey: { type: string }
        recipient: { type: string }
    SummaryStatus:
      type: string
      enum: [sending, sent, failed]
    SummaryEmail:
      type: object
      required: [id, dayKey, recipient, recapIds, status, sentAt]
      properties:
        id: { type: string }
        dayKey: { type: string }
        recipient: { type: string }
        recapIds: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/SummaryStatus' }
        sentAt: { type: [string, 'null'], format: date-time }
