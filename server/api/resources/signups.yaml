paths:
  /groups/{groupId}/signups:
    post:
      operationId: createSignUp
      tags: [signups]
      description: Creates a sign-up, or one for each date of a series.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUpList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{eventId}/signups:
    get:
      operationId: listEventSignUps
      tags: [signups]
      description: Lists the sign-ups linked to an event.
      parameters:
        - name: eventId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUpList'}
        default: {$ref: '#/components/responses/Error'}
  /signups/{signUpId}:
    get:
      operationId: getSignUp
      tags: [signups]
      description: Returns a sign-up with its slots and claims.
      parameters:
        - name: signUpId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUp'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSignUp
      tags: [signups]
      description: Changes the given fields of one date, and detaches it from its series. For the creator and admins.
      parameters:
        - name: signUpId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUp'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSignUp
      tags: [signups]
      description: Deletes one date or all upcoming dates. For the creator and admins. 409 event_ended.
      parameters:
        - name: signUpId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: scope
          in: query
          schema: {$ref: '#/components/schemas/EditScope'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /signup-series/{seriesId}:
    get:
      operationId: getSignUpSeries
      tags: [signups]
      description: Returns a sign-up series' rule and slots.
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
              schema: {$ref: '#/components/schemas/SignUpSeries'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSignUpSeries
      tags: [signups]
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
            schema: {$ref: '#/components/schemas/SignUpSeriesPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUpSeries'}
        default: {$ref: '#/components/responses/Error'}
  /signup-series/{seriesId}/preview:
    post:
      operationId: previewSignUpSeriesUpdate
      tags: [signups]
      description: Returns what updateSignUpSeries would do, and saves nothing.
      parameters:
        - name: seriesId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpSeriesPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUpSeriesPreview'}
        default: {$ref: '#/components/responses/Error'}
  /slots/{slotId}/claim:
    put:
      operationId: claimSlot
      tags: [signups]
      description: Claims the slot, or sets the note of the caller's claim. 409 full, event_cancelled or event_ended.
      parameters:
        - name: slotId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClaimInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUp'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: releaseSlot
      tags: [signups]
      description: Releases the caller's claim, if any.
      parameters:
        - name: slotId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUp'}
        default: {$ref: '#/components/responses/Error'}
  /slots/{slotId}/claims/{userId}:
    delete:
      operationId: removeClaim
      tags: [signups]
      description: Removes another user's claim. For the creator and admins.
      parameters:
        - name: slotId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignUp'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Claim:
      type: object
      required: [user, householdName, note]
      properties:
        user: {$ref: '#/components/schemas/Person'}
        householdName: {type: string}
        note: {type: string}
    Slot:
      type: object
      required: [id, key, label, capacity, claims]
      properties:
        id: {type: string, format: uuid}
        key:
          type: string
          format: uuid
          description: The same across the occurrences of a series.
        label: {type: string}
        capacity: {type: integer}
        claims:
          type: array
          items: {$ref: '#/components/schemas/Claim'}
    SignUp:
      type: object
      required:
        - id
        - groupId
        - detached
        - title
        - eventDate
        - timeZone
        - start
        - end
        - status
        - slots
        - canEdit
        - version
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        seriesId: {type: string, format: uuid}
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        detached: {type: boolean}
        eventId: {type: string, format: uuid}
        eventTitle: {type: string}
        title: {type: string}
        eventDate: {type: string, format: date}
        timeZone: {type: string}
        start:
          type: string
          format: date-time
          description: 'The sort key among events: the start of the linked event or of eventDate.'
        end:
          type: string
          format: date-time
          description: The end of eventDate, or the end of the linked event if that is later.
        status: {$ref: '#/components/schemas/ScheduleStatus'}
        slots:
          type: array
          items: {$ref: '#/components/schemas/Slot'}
        canEdit: {type: boolean}
        createdBy: {type: string, format: uuid}
        version: {type: integer}
    SignUpList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SignUp'}
        nextCursor: {type: string}
    SlotInput:
      type: object
      required: [label, capacity]
      properties:
        key:
          type: string
          format: uuid
          description: Keeps an existing slot and its claims.
        label: {type: string, minLength: 1, maxLength: 80}
        capacity: {type: integer, minimum: 1, maximum: 50}
    SignUpInput:
      type: object
      description: With eventScope allUpcoming, creates a sign-up for every upcoming date of the event's series.
      required: [title, timeZone, slots]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the sign-up, or of a series' first occurrence.
        title: {type: string, minLength: 1, maxLength: 120}
        eventDate:
          type: string
          format: date
          description: Required without eventId.
        timeZone: {type: string, minLength: 1, maxLength: 64}
        slots:
          type: array
          items: {$ref: '#/components/schemas/SlotInput'}
          minItems: 1
          maxItems: 50
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        eventId:
          type: string
          format: uuid
          description: Links the sign-up to this event.
        eventScope: {$ref: '#/components/schemas/EditScope'}
    SignUpPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer}
        title: {type: string, minLength: 1, maxLength: 120}
        eventDate:
          type: string
          format: date
          description: Refused for a linked sign-up.
        slots:
          type: array
          items: {$ref: '#/components/schemas/SlotInput'}
          minItems: 1
          maxItems: 50
          description: The complete list. An omitted slot is deleted with its claims.
    SignUpSeries:
      type: object
      required: [id, title, repeat, isLinked, slots, version]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        isLinked:
          type: boolean
          description: The dates follow an event series, so repeat cannot be edited.
        slots:
          type: array
          items: {$ref: '#/components/schemas/SlotInput'}
        version: {type: integer}
    SignUpSeriesPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer}
        title: {type: string, minLength: 1, maxLength: 120}
        repeat: {$ref: '#/components/schemas/RepeatRule'}
        slots:
          type: array
          items: {$ref: '#/components/schemas/SlotInput'}
          minItems: 1
          maxItems: 50
          description: The complete list. An omitted slot is deleted with its claims.
    SignUpOccurrencePreview:
      type: object
      required: [occurrenceDate, action]
      properties:
        occurrenceDate: {type: string, format: date}
        action: {$ref: '#/components/schemas/OccurrenceAction'}
    SignUpSeriesPreview:
      type: object
      required: [items, changedCount, deletedClaimCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SignUpOccurrencePreview'}
          description: The upcoming occurrences, in date order.
        changedCount:
          type: integer
          description: Occurrences that are changed, added or removed.
        deletedClaimCount:
          type: integer
          description: Claims on the slots and occurrences that are removed.
    ClaimInput:
      type: object
      properties:
        note: {type: string, maxLength: 200}
