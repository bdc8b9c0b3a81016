openapi: 3.0.3
info:
  title: Saybite API
  version: 1.0.0
  description: >-
    Interprets spoken restaurant requests and searches the imported restaurants.
    The server stores and logs no transcript, coordinate or IP address of a diner.
    Errors are RFC 9457 problem details. An invalid or unknown parameter gives 400, a body over
    256 KiB gives 413, too many requests give 429, and an unavailable database gives 503.
tags:
  - name: search
    description: The routes that the app calls. They need no account.
  - name: health
    description: Probes for a load balancer or an orchestrator.
  - name: admin
    description: Background imports for operators. These routes exist only on a server that is configured for them.

paths:
  /interpret:
    post:
      tags: [search]
      operationId: interpretTranscript
      summary: Convert a transcript to an intent, and rate places against it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InterpretRequest' }
      responses:
        '200':
          description: The intent, and the relevance of each place that was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Interpretation' }
        default: { $ref: '#/components/responses/Error' }

  /places:
    get:
      tags: [search]
      operationId: searchPlaces
      summary: Search restaurants around a position
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: radiusKm
          in: query
          required: true
          schema: { type: number, format: double, minimum: 0.05, maximum: 50, example: 5 }
        - name: text
          in: query
          allowEmptyValue: true
          description: The intent's `cuisine` and `keywords` joined by spaces, or a raw transcript.
          schema: { type: string, maxLength: 500, example: ramen }
        - name: openNow
          in: query
          description: Drops places that are known to be closed.
          schema: { type: boolean }
        - name: openLate
          in: query
          description: Drops places that are known to close before 22:00 local time.
          schema: { type: boolean }
        - name: openAt
          in: query
          description: Drops places that are known to be closed at that local day and time.
          schema: { $ref: '#/components/schemas/OpenAt' }
        - name: maxPriceLevel
          in: query
          schema: { type: integer, minimum: 1, maximum: 4 }
        - name: minPriceLevel
          in: query
          schema: { type: integer, minimum: 1, maximum: 4 }
        - name: minRating
          in: query
          description: Drops places with a known lower rating.
          schema: { type: number, format: double, minimum: 0, maximum: 5 }
        - name: sortBy
          in: query
          schema: { $ref: '#/components/schemas/SortBy' }
        - name: evaluationTime
          in: query
          description: The instant that counts as now, in the years 2000 to 2999. The default is the server's clock.
          schema: { type: string, format: date-time, pattern: '^2[0-9]{3}-' }
        - name: dietary
          in: query
          description: Keeps only places whose record confirms every diet.
          schema:
            type: array
            maxItems: 6
            items: { $ref: '#/components/schemas/Diet' }
        - name: amenities
          in: query
          description: Drops places that are known to lack an amenity.
          schema:
            type: array
            maxItems: 12
            items: { $ref: '#/components/schemas/Amenity' }
        - name: excludedTerms
          in: query
          description: Drops places that match a cuisine, dish or name in this list.
          schema: { $ref: '#/components/schemas/TermList' }
      responses:
        '200':
          description: Up to 30 places, ordered by unmet criteria, then score, then distance.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }

  /geocode:
    get:
      tags: [search]
      operationId: geocodeLocation
      summary: Find a city, neighborhood, street, postcode, station or landmark
      parameters:
        - name: q
          in: query
          required: true
          description: A name or its prefix, optionally followed by a city, state or country.
          schema: { type: string, minLength: 1, maxLength: 200, example: Chicago }
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLng'
      responses:
        '200':
          description: >-
            Locations, best first. `types` holds one of `city`, `neighborhood`, `street`,
            `postcode`, `station` and `landmark`; `address` names the enclosing area.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }

  /coverage:
    get:
      tags: [search]
      operationId: getCoverage
      summary: Tell whether an area has restaurant data
      parameters:
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLng'
      responses:
        '200':
          description: The coverage at the position, or of the whole database without one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coverage' }
        default: { $ref: '#/components/responses/Error' }

  /healthz:
    get:
      tags: [health]
      operationId: getLiveness
      summary: Report that the process is running
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }

  /readyz:
    get:
      tags: [health]
      operationId: getReadiness
      summary: Report whether the database is reachable
      responses:
        '200':
          description: The server can answer searches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /admin/tokens:
    post:
      tags: [admin]
      operationId: createToken
      summary: Sign in as an operator
      description: One address can make 10 attempts a minute.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: A bearer token, which is valid for 15 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessToken' }
        default: { $ref: '#/components/responses/Error' }

  /admin/jobs:
    get:
      tags: [admin]
      operationId: listJobs
      summary: List the import jobs of all operators
      security: [{ operatorToken: [] }]
      responses:
        '200':
          description: The latest 100 jobs, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [admin]
      operationId: createJob
      summary: Upload a data file and queue its import
      description: The body's limit is the server's `MAX_UPLOAD_MIB`, which is 2,048 MiB by default.
      security: [{ operatorToken: [] }]
      parameters:
        - name: dataset
          in: query
          required: true
          description: The dataset to create or replace.
          schema: { type: string, minLength: 1, maxLength: 200, example: portland }
        - name: isDefaultName
          in: query
          description: >-
            True when `dataset` is only the file's name, which another region's file can share.
            The job then fails instead of removing more than half of that dataset.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
        - name: attribution
          in: query
          allowEmptyValue: true
          description: The credit to display with the dataset's restaurants.
          schema: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        - name: column
          in: query
          description: Maps a CSV column to its header in the file, as in `name=Business`.
          schema:
            type: array
            maxItems: 30
            items: { type: string, maxLength: 200, pattern: '^[^=]+=', example: name=Business }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '202':
          description: The queued job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }

  /admin/jobs/{jobId}/cancel:
    post:
      tags: [admin]
      operationId: cancelJob
      summary: Cancel a job
      description: >-
        A queued job is canceled at once. A running job is canceled when its worker has rolled back,
        or succeeds if it had already committed. A job that has ended gives 409.
      security: [{ operatorToken: [] }]
      parameters:
        - $ref: '#/components/parameters/JobId'
      responses:
        '202':
          description: The job after the request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }

  /admin/jobs/{jobId}/events:
    get:
      tags: [admin]
      operationId: watchJob
      summary: Follow a job over a WebSocket
      description: >-
        Each message is a whole `Job` as JSON: a snapshot on connection, then later states in order
        of `sequence`. The server closes with code 1000 after the final state, 1008 when the token
        is no longer valid, and 1011 after a failure.
      security: [{ operatorToken: [] }]
      parameters:
        - $ref: '#/components/parameters/JobId'
      responses:
        '101':
          description: The connection is now a WebSocket.
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    operatorToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    JobId:
      name: jobId
      in: path
      required: true
      schema: { type: integer, format: int64, minimum: 1 }
    OptionalLat:
      name: lat
      in: query
      description: With `lng`, puts near results first.
      schema: { $ref: '#/components/schemas/Latitude' }
    OptionalLng:
      name: lng
      in: query
      description: With `lat`, puts near results first.
      schema: { $ref: '#/components/schemas/Longitude' }

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Latitude: { type: number, format: double, minimum: -90, maximum: 90, example: 40.7295 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180, example: -73.9965 }

    Diet:
      type: string
      enum: [vegan, vegetarian, gluten_free, halal, kosher, dairy_free]

    Amenity:
      type: string
      enum:
        - drive_through
        - outdoor_seating
        - takeaway
        - delivery
        - wifi
        - wheelchair
        - parking
        - kid_friendly
        - dog_friendly
        - reservations
        - live_music
        - alcohol

    SortBy:
      type: string
      enum: [score, distance]

    DistancePreference:
      type: string
      enum: [near, any]

    Command:
      type: string
      description: '`none` means that the transcript is unintelligible.'
      enum: [search, open, show_map, none]

    OpenAt:
      type: string
      description: >-
        A day, a time, or both, local to the place: `sunday 07:00`. A day alone means at any time of
        that day, and `today` the rest of today. A time alone means its next occurrence.
      pattern: '^((today|tomorrow|monday|tuesday|wednesday|thursday|friday|saturday|sunday)( ([01][0-9]|2[0-3]):[0-5][0-9])?|([01][0-9]|2[0-3]):[0-5][0-9])$'

    TermList:
      type: array
      maxItems: 10
      items: { type: string, minLength: 1, maxLength: 100 }

    Intent:
      type: object
      required:
        - command
        - commandIndex
        - cuisine
        - keywords
        - excludedTerms
        - dietary
        - amenities
        - minPriceLevel
        - maxPriceLevel
        - minRating
        - openNow
        - openLate
        - openAt
        - locationQuery
        - radiusKm
        - distancePreference
        - sortBy
        - unsupportedTerms
      properties:
        command: { $ref: '#/components/schemas/Command' }
        commandIndex:
          description: The result number of the `open` command.
          type: integer
          minimum: 1
          maximum: 3
          nullable: true
        cuisine:
          description: The main cuisine, dish or venue type, in lower case with spaces, such as `bubble tea`.
          type: string
          minLength: 1
          maxLength: 100
          nullable: true
        keywords:
          description: Further dishes and venue types, or a restaurant name.
          allOf: [{ $ref: '#/components/schemas/TermList' }]
        excludedTerms:
          description: Cuisines, dishes and names that the diner refused.
          allOf: [{ $ref: '#/components/schemas/TermList' }]
        dietary:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/Diet' }
        amenities:
          type: array
          maxItems: 12
          items: { $ref: '#/components/schemas/Amenity' }
        minPriceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
        maxPriceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
        minRating: { type: number, format: double, minimum: 0, maximum: 5, nullable: true }
        openNow: { type: boolean }
        openLate: { type: boolean }
        openAt:
          type: string
          allOf: [{ $ref: '#/components/schemas/OpenAt' }]
          nullable: true
        locationQuery:
          description: A location named in the request, for `GET /geocode`.
          type: string
          minLength: 1
          maxLength: 200
          nullable: true
        radiusKm:
          description: A radius named in the request.
          type: number
          format: double
          minimum: 0.05
          maximum: 50
          nullable: true
        distancePreference: { $ref: '#/components/schemas/DistancePreference' }
        sortBy: { $ref: '#/components/schemas/SortBy' }
        unsupportedTerms:
          description: Parts of the request that the data cannot answer, such as `romantic`.
          allOf: [{ $ref: '#/components/schemas/TermList' }]

    InterpretRequest:
      type: object
      required: [transcript]
      properties:
        transcript: { type: string, maxLength: 500, example: cheap Thai food open late }
        previousIntent: { $ref: '#/components/schemas/Intent' }
        places:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/PlaceSummary' }

    PlaceSummary:
      description: The fields of a `Place` that relevance depends on. Other fields are ignored.
      type: object
      required: [placeId, name, types]
      properties:
        placeId: { type: string, minLength: 1, maxLength: 64 }
        name: { type: string, maxLength: 200 }
        types:
          type: array
          maxItems: 30
          items: { type: string, maxLength: 100 }

    Interpretation:
      type: object
      required: [intent, relevance, isFollowUp, hasKnownTerms]
      properties:
        intent: { $ref: '#/components/schemas/Intent' }
        relevance:
          description: Maps the `placeId` of each place in the request to a value from 0 to 1.
          type: object
          additionalProperties: { type: number, format: double, minimum: 0, maximum: 1 }
        isFollowUp:
          description: True when the transcript refines `previousIntent`. `intent` is then the merged request.
          type: boolean
        hasKnownTerms:
          description: >-
            True when the transcript is a request with a known food or filter. False for unknown words
            alone, which may be a restaurant name, and for unrelated speech that only mentions such a word.
          type: boolean

    Place:
      type: object
      required:
        - placeId
        - name
        - address
        - lat
        - lng
        - rating
        - reviewCount
        - priceLevel
        - types
        - dietary
        - amenities
        - timeZone
        - weeklyHours
        - openNow
        - closingTime
        - closesAt
        - opensAt
        - phone
        - website
        - attribution
        - unmetCriteria
      properties:
        placeId: { type: string }
        name: { type: string }
        address:
          description: Comma-separated, street first, such as `12 Oak St, New York, NY`. Empty when unknown.
          type: string
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        rating: { type: number, format: double, minimum: 0, maximum: 5, nullable: true }
        reviewCount: { type: integer, minimum: 0, nullable: true }
        priceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
        types:
          description: Cuisines and venue types in snake case. The one that matches `text` comes first, then the most specific.
          type: array
          items: { type: string }
        dietary:
          type: array
          items: { $ref: '#/components/schemas/Diet' }
        amenities:
          description: The amenities that the record confirms.
          type: array
          items: { $ref: '#/components/schemas/Amenity' }
        timeZone:
          description: An IANA time zone name. Null for a geocoded location.
          type: string
          nullable: true
        weeklyHours:
          description: Null when the hours are unknown.
          type: array
          nullable: true
          items: { $ref: '#/components/schemas/OpeningInterval' }
        openNow: { type: boolean, nullable: true }
        closingTime:
          description: The last closing of the current service day, as local `HH:mm`.
          type: string
          nullable: true
        closesAt:
          description: The end of the current interval. Null when closed, always open or unknown.
          type: string
          format: date-time
          nullable: true
        opensAt:
          description: The next opening. Null when open or unknown.
          type: string
          format: date-time
          nullable: true
        phone: { type: string, nullable: true }
        website:
          description: An `http` or `https` URL.
          type: string
          nullable: true
        attribution:
          description: The credit to display with the record. Empty when its datasets need none.
          type: string
        unmetCriteria:
          type: array
          items: { $ref: '#/components/schemas/UnmetCriterion' }

    OpeningInterval:
      description: An `endTime` at or before `startTime` is on the next day.
      type: object
      required: [weekdayIndex, startTime, endTime]
      properties:
        weekdayIndex: { type: integer, minimum: 0, maximum: 6, description: Index 0 is Monday. }
        startTime: { type: string, example: '11:30' }
        endTime: { type: string, example: '23:00' }

    UnmetCriterion:
      description: A part of the request that a place does not confirm.
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/UnmetKind' }
        amenity: { $ref: '#/components/schemas/Amenity' }

    UnmetKind:
      type: string
      description: >-
        `amenity` is set for `amenity_unknown` only. `partial_match` marks a place that has only some
        of the foods in `text`, which is returned when no place has them all.
      enum:
        - partial_match
        - amenity_unknown
        - hours_unknown
        - rating_unknown
        - price_unknown
        - price_too_high
        - price_too_low
        - closed_now

    Coverage:
      type: object
      required: [isCovered, cities]
      properties:
        isCovered:
          description: True when a restaurant lies within 50 km of the position.
          type: boolean
        cities:
          description: Up to five covered cities. The nearest come first, or the largest without a position.
          type: array
          items: { $ref: '#/components/schemas/Place' }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254, example: operator@example.com }
        password: { type: string, format: password, maxLength: 200 }

    AccessToken:
      type: object
      required: [token]
      properties:
        token: { type: string }

    JobStatus:
      type: string
      enum: [queued, running, succeeded, failed, canceled]

    Job:
      type: object
      required:
        - id
        - dataset
        - operatorEmail
        - status
        - phase
        - percent
        - attemptCount
        - report
        - sequence
        - createdAt
      properties:
        id: { type: integer, format: int64 }
        dataset: { type: string }
        operatorEmail:
          description: The operator who uploaded the file, and who receives the report.
          type: string
        status: { $ref: '#/components/schemas/JobStatus' }
        phase:
          description: >-
            `downloading`, `waiting`, `reading`, `indexing` or `optimizing` while the job is running,
            and empty otherwise.
          type: string
        percent:
          description: The progress of the current attempt.
          type: integer
          minimum: 0
          maximum: 100
        attemptCount: { type: integer, description: How many times a worker has started the job. }
        report:
          description: The import summary, or why the last attempt failed, as plain text.
          type: string
        sequence: { type: integer, description: Increases with each change of the job. }
        createdAt: { type: string, format: date-time }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    Problem:
      description: RFC 9457 problem details.
      type: object
      required: [title, status, detail, code]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string, description: Names the invalid parameter of a 400 response. }
        code:
          { type: string, description: A stable identifier of the error., example: invalid_request }
