paths:
  /series/{seriesId}:
    get:
      operationId: getSeries
      tags: [series]
      description: Returns an event series' rule and defaults.
      parameters:
        - name: seriesId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Series'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSeries
      tags: [series]
      description: Applies the given fields to every upcoming occurrence that is not detached. For the creator and admins.
      parameters:
        - name: seriesId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SeriesPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SeriesPreview'}
        default: {$ref: '#/components/responses/Error'}
  /series/{seriesId}/preview:
    post:
      operationId: previewSeriesUpdate
      tags: [series]
      description: Returns what updateSeries would do, and saves nothing.
      parameters:
        - name: seriesId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SeriesPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SeriesPreview'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Series:
      type: object
      required:
        - id
        - groupId
        - title
        - type
        - repeat
        - timeZone
        - startTime
        - durationMin
        - isAllDay
        - location
        - notes
        - arrivalLeadMin
        - version
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        title: {type: string}
        type: {$ref: '#/components/schemas/EventType'}
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        timeZone: {type: string}
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: The local time in timeZone.
        durationMin: {type: integer}
        isAllDay: {type: boolean}
        location: {type: string}
        notes: {type: string}
        arrivalLeadMin: {type: integer}
        spots: {type: integer}
        invitedHouseholdIds:
          type: array
          items: {type: string, format: uuid}
        version: {type: integer}
    SeriesPatch:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          description: The version that the edit is based on. A stale one gets 409 version_conflict.
        startTime: {type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'}
        durationMin: {type: integer, minimum: 1, maximum: 10080}
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        title: {type: string, minLength: 1, maxLength: 120}
        type: {$ref: '#/components/schemas/EventType'}
        location: {type: string, maxLength: 200}
        notes: {type: string, maxLength: 2000}
        arrivalLeadMin: {type: integer, minimum: 0, maximum: 240}
        spots:
          type: integer
          minimum: 1
          maximum: 99
          nullable: true
          description: null removes the limit.
        invitedHouseholdIds:
          type: array
          items: {type: string, format: uuid}
          minItems: 1
          maxItems: 2000
          nullable: true
          description: null invites all members.
    OccurrenceAction:
      type: string
      enum: [changed, unchanged, detached, added, removed]
    OccurrenceValues:
      type: object
      required: [start, end, location]
      properties:
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        location: {type: string}
        spots: {type: integer}
    OccurrencePreview:
      type: object
      required: [occurrenceDate, action, isCancelled]
      properties:
        occurrenceDate: {type: string, format: date}
        action: {$ref: '#/components/schemas/OccurrenceAction'}
        isCancelled: {type: boolean}
        before: {$ref: '#/components/schemas/OccurrenceValues'}
        after: {$ref: '#/components/schemas/OccurrenceValues'}
    SeriesPreview:
      type: object
      required: [items, changedCount, notifiedHouseholdCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/OccurrencePreview'}
          description: The upcoming occurrences, in date order.
        changedCount:
          type: integer
          description: Occurrences that are changed, added or removed.
        notifiedHouseholdCount: {type: integer}
