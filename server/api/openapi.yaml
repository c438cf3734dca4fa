openapi: 3.0.3
info:
  title: Vào Ca API
  version: 1.0.0
  description: |
    Accounts and progress sync for the Vào Ca app. Every error is `{code, message}`: the app
    translates `code`, and `message` names the cause for developers.

    The server enforces each schema constraint through the `validate` tag beside it. Required
    numbers and booleans are Go pointers, so that a missing value differs from `0` and `false`.
security:
  - sessionToken: []

paths:
  /auth/methods:
    get:
      operationId: getAuthMethods
      summary: List the sign-in methods that this server can deliver
      security: []
      responses:
        '200':
          description: The app hides a disabled method.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthMethods' }

  /auth/email-link:
    post:
      operationId: requestEmailLink
      summary: Send an email with a sign-in link and a six-digit code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailLinkRequest' }
      responses:
        '202': { $ref: '#/components/responses/ChallengeCreated' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }
    get:
      operationId: getEmailLinkPage
      summary: Show the page that the emailed link opens
      description: |
        Has no side effect. The page reads `#linkToken=…` from the URL fragment, and its button
        opens `vaoca://sign-in?linkToken=…`.
      security: []
      responses:
        '200':
          description: A page in Vietnamese.
          content:
            text/html:
              schema: { type: string }

  /auth/email-link/verify:
    post:
      operationId: verifyEmailLink
      summary: Exchange an emailed link token or code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailLinkVerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Send a six-digit code to a phone
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpRequest' }
      responses:
        '202': { $ref: '#/components/responses/ChallengeCreated' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchange a phone code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      responses:
        '204':
          description: The token is revoked and its sockets are closed.
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account
      responses:
        '204':
          description: Every row of the user is deleted and the user's sockets are closed.
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /sync:
    get:
      operationId: pullChanges
      summary: Read the records written after a revision
      parameters:
        - name: sinceRevision
          in: query
          description: Omit it, or send 0, to read every record.
          schema: { type: integer, format: int64, minimum: 0 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0' }
      responses:
        '200':
          description: The records and the revision, from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }
    put:
      operationId: pushChanges
      summary: Store changed records in one transaction
      description: |
        At most 2 MiB and 5,000 records, the profile included. A record replaces the stored one
        with the same key, except that a stored attempt never changes. Of two records with one key
        in a push, the last counts. A push without records leaves the revision unchanged.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The account's revision after the push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountRevision' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableRecords' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /sync/events:
    get:
      operationId: streamRevisions
      summary: Receive the account's revision over a WebSocket
      description: |
        The client sends one `SocketAuthMessage` within 10 seconds. The server sends an
        `AccountRevision` at once, and another whenever the revision changes. Close code 4401
        means that the token is invalid, expired or revoked; after any other, reconnect later.
      security: []
      responses:
        '101':
          description: The connection is now a WebSocket.
        '400': { $ref: '#/components/responses/BadRequest' }

  /healthz:
    get:
      operationId: getHealth
      summary: Check PostgreSQL and Redis
      security: []
      responses:
        '200':
          description: PostgreSQL answers. The status is `degraded` without Redis, since sync still works.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503':
          description: PostgreSQL does not answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    ChallengeCreated:
      description: The message is queued. The response is the same whether or not an account exists.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Challenge' }
    SessionCreated:
      description: Signed in. The first sign-in creates the account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    BadRequest:
      description: '`invalid_request`, `invalid_email`, `invalid_phone`, `invalid_code`, `challenge_expired` or `too_many_guesses`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Forbidden:
      description: '`method_disabled`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: '`stale_revision`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    PayloadTooLarge:
      description: '`payload_too_large`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnprocessableRecords:
      description: '`invalid_records` or `quota_exceeded`, always with `invalidRecords`. Nothing was stored.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyRequests:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ServerError:
      description: '`service_unavailable` or `internal_error`. Retry later.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      description: |
        - `invalid_request`: malformed JSON, or a missing or out-of-range parameter
        - `invalid_email`, `invalid_phone`: not an email address or a mobile number
        - `invalid_code`: wrong code or link token; the learner may try again
        - `challenge_expired`: the challenge is expired, used or unknown; request a new one
        - `too_many_guesses`: the code was guessed 5 times; request a new one
        - `method_disabled`: the server has no sender for this sign-in method
        - `rate_limited`: wait for `Retry-After` seconds
        - `unauthorized`: the session token is missing, invalid, expired or revoked
        - `stale_revision`: pull, merge and push again
        - `invalid_records`, `quota_exceeded`: push again without `invalidRecords`
        - `payload_too_large`: too many bytes or records in one request
      enum:
        - invalid_request
        - invalid_email
        - invalid_phone
        - invalid_code
        - challenge_expired
        - too_many_guesses
        - method_disabled
        - rate_limited
        - unauthorized
        - stale_revision
        - invalid_records
        - quota_exceeded
        - payload_too_large
        - not_found
        - service_unavailable
        - internal_error

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        invalidRecords:
          type: array
          items: { $ref: '#/components/schemas/InvalidRecord' }
          x-go-type-skip-optional-pointer: true

    RecordType:
      type: string
      description: The property of `PushRequest` that holds the record.
      enum: [profile, xpByDay, cards, lessonProgress, attempts]

    InvalidRecord:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id:
          type: string
          description: The record's `date`, `wordId`, `lessonId` or `id`; `profile` for the profile.

    Health:
      type: object
      required: [status, postgres, redis]
      properties:
        status: { type: string, enum: [ok, degraded, unavailable] }
        postgres: { type: boolean }
        redis: { type: boolean }

    AuthMethods:
      type: object
      required: [emailEnabled, phoneEnabled]
      properties:
        emailEnabled: { type: boolean }
        phoneEnabled: { type: boolean }

    EmailLinkRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, description: As typed; the server trims and lowercases it. }

    OtpRequest:
      type: object
      required: [phone]
      properties:
        phone: { type: string, description: As typed; the default region is Vietnam. }

    Challenge:
      type: object
      required: [challengeId]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }

    EmailLinkVerifyRequest:
      type: object
      description: Carries exactly one of `linkToken` and `code`.
      required: [challengeId]
      properties:
        challengeId:
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
          x-oapi-codegen-extra-tags: { validate: uuid }
        linkToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required_without=Code,excluded_with=Code' }
        code: { type: string, description: Six digits; spaces and hyphens are ignored. }

    OtpVerifyRequest:
      type: object
      required: [challengeId, code]
      properties:
        challengeId:
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
          x-oapi-codegen-extra-tags: { validate: uuid }
        code: { type: string, description: Six digits; spaces and hyphens are ignored. }

    Session:
      type: object
      required: [sessionToken, userId]
      properties:
        sessionToken: { type: string }
        userId: { $ref: '#/components/schemas/Uuid' }

    SocketAuthMessage:
      type: object
      required: [sessionToken]
      properties:
        sessionToken: { type: string }

    AccountRevision:
      type: object
      required: [revision]
      properties:
        revision: { type: integer, format: int64, minimum: 0 }

    PullResponse:
      type: object
      required: [revision, xpByDay, cards, lessonProgress, attempts]
      properties:
        revision: { type: integer, format: int64, minimum: 0, description: A new account's is 0. }
        profile: { $ref: '#/components/schemas/Profile' }
        xpByDay: { type: array, items: { $ref: '#/components/schemas/XpDay' } }
        cards: { type: array, items: { $ref: '#/components/schemas/Card' } }
        lessonProgress: { type: array, items: { $ref: '#/components/schemas/LessonProgress' } }
        attempts: { type: array, items: { $ref: '#/components/schemas/Attempt' } }

    PushRequest:
      type: object
      required: [baseRevision, xpByDay, cards, lessonProgress, attempts]
      properties:
        baseRevision:
          type: integer
          format: int64
          minimum: 0
          x-go-type: '*int64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0' }
        profile:
          allOf: [{ $ref: '#/components/schemas/Profile' }]
          # Validated on its own like every record, so that a 422 can name it.
          x-oapi-codegen-extra-tags: { validate: '-' }
        xpByDay:
          type: array
          items: { $ref: '#/components/schemas/XpDay' }
          x-oapi-codegen-extra-tags: { validate: required }
        cards:
          type: array
          items: { $ref: '#/components/schemas/Card' }
          x-oapi-codegen-extra-tags: { validate: required }
        lessonProgress:
          type: array
          items: { $ref: '#/components/schemas/LessonProgress' }
          x-oapi-codegen-extra-tags: { validate: required }
        attempts:
          type: array
          items: { $ref: '#/components/schemas/Attempt' }
          x-oapi-codegen-extra-tags: { validate: required }

    Profile:
      type: object
      required: [settings, settingsUpdatedAt, badges, extendedUnlocks]
      properties:
        settings:
          allOf: [{ $ref: '#/components/schemas/Settings' }]
          x-oapi-codegen-extra-tags: { validate: 'json_max_bytes=4096,json_no_nul' }
        settingsUpdatedAt:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: timestamp }
        badges:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Badge' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=500,dive' }
        extendedUnlocks:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/ExtendedUnlock' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=500,dive' }

    Settings:
      type: object
      description: Other keys are stored and returned unchanged. The whole object is at most 4,096 bytes of JSON.
      additionalProperties: true
      required:
        - activeTrackId
        - dailyGoalMin
        - reminderTime
        - reminderOn
        - dueReminderOn
        - audioSpeed
        - showViReading
        - hanziScript
      properties:
        activeTrackId:
          allOf: [{ $ref: '#/components/schemas/Slug' }]
          x-oapi-codegen-extra-tags: { validate: slug }
        dailyGoalMin:
          type: integer
          enum: [5, 10]
          x-go-type: int
          x-oapi-codegen-extra-tags: { validate: oneof=5 10 }
        reminderTime:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-oapi-codegen-extra-tags: { validate: 'len=5,datetime=15:04' }
        reminderOn:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: required }
        dueReminderOn:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: required }
        audioSpeed:
          type: number
          enum: [0.75, 1]
          x-go-type: float64
          x-oapi-codegen-extra-tags: { validate: eq=0.75|eq=1 }
        showViReading:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: required }
        hanziScript:
          type: string
          enum: [simplified, traditional]
          x-oapi-codegen-extra-tags: { validate: enum }

    Badge:
      type: object
      required: [id, earnedAt]
      properties:
        id:
          allOf: [{ $ref: '#/components/schemas/Slug' }]
          x-oapi-codegen-extra-tags: { validate: slug }
        earnedAt:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: timestamp }

    ExtendedUnlock:
      type: object
      required: [setId, date]
      properties:
        setId:
          allOf: [{ $ref: '#/components/schemas/Slug' }]
          x-oapi-codegen-extra-tags: { validate: slug }
        date:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          x-oapi-codegen-extra-tags: { validate: local_date }

    XpDay:
      type: object
      required: [date, xp]
      properties:
        date:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          x-oapi-codegen-extra-tags: { validate: local_date }
        xp:
          type: integer
          minimum: 0
          maximum: 1000000
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=1000000' }

    Card:
      type: object
      required: [wordId, due, intervalDays, ease, reps, lapses, state]
      properties:
        wordId:
          allOf: [{ $ref: '#/components/schemas/WordId' }]
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64,no_nul' }
        due:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: timestamp }
        intervalDays:
          type: number
          minimum: 0
          maximum: 36500
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=36500' }
        ease:
          type: number
          minimum: 1.3
          maximum: 1000
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=1.3,max=1000' }
        reps:
          type: integer
          minimum: 0
          maximum: 1000000
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=1000000' }
        lapses:
          type: integer
          minimum: 0
          maximum: 1000000
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=1000000' }
        state:
          type: string
          enum: [new, learning, review, relearning]
          x-oapi-codegen-extra-tags: { validate: enum }
        lastReviewedAt:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,timestamp' }

    LessonProgress:
      type: object
      required: [lessonId, status, bestAccuracy]
      properties:
        lessonId:
          allOf: [{ $ref: '#/components/schemas/Slug' }]
          x-oapi-codegen-extra-tags: { validate: slug }
        status:
          type: string
          enum: [new, inProgress, done]
          x-oapi-codegen-extra-tags: { validate: enum }
        bestAccuracy:
          type: number
          minimum: 0
          maximum: 1
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=1' }
        completedAt:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,timestamp' }

    Attempt:
      type: object
      required: [id, exerciseId, category, correct, at]
      properties:
        id:
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
          x-oapi-codegen-extra-tags: { validate: 'uuid,lowercase' }
        exerciseId:
          type: string
          minLength: 1
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=128,no_nul' }
        category:
          type: string
          enum: [vocab, listening, tone, grammar, wordOrder]
          x-oapi-codegen-extra-tags: { validate: enum }
        correct:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: required }
        at:
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          x-oapi-codegen-extra-tags: { validate: timestamp }
        wordId:
          allOf: [{ $ref: '#/components/schemas/WordId' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=64,no_nul' }
        selectedAnswer:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200,no_nul' }

    Uuid:
      type: string
      description: A lowercase UUID.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'

    Slug:
      type: string
      pattern: '^[A-Za-z0-9_.:-]{1,64}$'

    WordId:
      type: string
      description: Hanzi with an optional sense, such as `电阻` or `点(decimal)`.
      minLength: 1
      maxLength: 64

    LocalDate:
      type: string
      format: date
      description: A date in the device's calendar, such as `2027-01-09`.
      x-go-type: isotime.Date
      x-go-type-import: { path: vaoca/server/internal/isotime }

    Timestamp:
      type: string
      format: date-time
      description: Stored to the millisecond and returned in UTC, such as `2027-01-09T13:00:00.000Z`.
      x-go-type: isotime.Timestamp
      x-go-type-import: { path: vaoca/server/internal/isotime }
