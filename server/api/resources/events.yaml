paths:
  /groups/{groupId}/events:
    get:
      operationId: listEvents
      tags: [events]
      description: Lists the visible events that overlap [from, to), in start order.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: from
          in: query
          required: true
          schema: {type: string, format: date-time}
        - name: to
          in: query
          required: true
          schema: {type: string, format: date-time}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createEvent
      tags: [events]
      description: Creates an event, or with repeat one for each date.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventList'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/event-batches:
    post:
      operationId: createEventBatch
      tags: [events]
      description: Creates all items or none, with one notification to each invitee. An item's error has a field that starts with items.INDEX.
      x-max-body-megabytes: 12
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventBatchInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventList'}
        default: {$ref: '#/components/responses/Error'}
  /events/{eventId}:
    get:
      operationId: getEvent
      tags: [events]
      description: Returns an event.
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateEvent
      tags: [events]
      description: Changes the given fields of one date, and detaches it from its series. For the creator and admins.
      parameters:
        - name: eventId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteEvent
      tags: [events]
      description: Deletes one date or all upcoming dates. For the creator and admins. 409 event_ended.
      parameters:
        - name: eventId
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
  /events/{eventId}/cancellation:
    put:
      operationId: cancelEvent
      tags: [events]
      description: Cancels one date or all upcoming dates. For the creator and admins.
      parameters:
        - name: eventId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CancellationInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: restoreEvent
      tags: [events]
      description: Undoes a cancellation. For the creator and admins.
      parameters:
        - name: eventId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: scope
          in: query
          schema: {$ref: '#/components/schemas/EditScope'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{eventId}/rsvp:
    put:
      operationId: setRsvp
      tags: [events]
      description: Sets the caller's RSVP. 409 full, event_cancelled or event_ended; 403 not_invited.
      parameters:
        - name: eventId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RsvpInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /events/{eventId}/attendance:
    get:
      operationId: getAttendance
      tags: [events]
      description: Returns who answered what. Admins only.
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
              schema: {$ref: '#/components/schemas/Attendance'}
        default: {$ref: '#/components/responses/Error'}
  /events/{eventId}/rsvp-requests:
    post:
      operationId: requestRsvps
      tags: [events]
      description: Notifies the households with no RSVP. Admins only, once a day; otherwise 409 already_reminded.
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
              schema: {$ref: '#/components/schemas/RsvpRequestResult'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    EventType:
      type: string
      enum: [practice, game, tournament, other]
    ScheduleStatus:
      type: string
      enum: [scheduled, cancelled]
    RsvpAnswer:
      type: string
      enum: [going, maybe, 'no']
    EditScope:
      type: string
      description: Which occurrences of a series a write applies to. Defaults to thisDate.
      enum: [thisDate, allUpcoming]
    RepeatRule:
      type: object
      required: [weekdays, until]
      properties:
        weekdays:
          type: array
          items: {type: integer, minimum: 0, maximum: 6}
          minItems: 1
          maxItems: 7
        until:
          type: string
          format: date
          description: Inclusive. A series has 52 dates at most.
    Rsvp:
      type: object
      required: [answer]
      properties:
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
        childIds:
          type: array
          items: {type: string, format: uuid}
          description: Absent means all children of the household.
    HouseholdRsvp:
      type: object
      required: [user, answer]
      properties:
        user: {$ref: '#/components/schemas/Person'}
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
    RsvpCounts:
      type: object
      required: [going, maybe, 'no']
      properties:
        going: {type: integer}
        maybe: {type: integer}
        'no': {type: integer}
    Event:
      type: object
      description: rsvpCounts is present for admins only.
      required:
        - id
        - groupId
        - detached
        - title
        - type
        - start
        - end
        - isAllDay
        - timeZone
        - location
        - notes
        - arrivalLeadMin
        - isPrivate
        - status
        - cancellationReason
        - householdRsvps
        - isInvited
        - canEdit
        - version
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        seriesId: {type: string, format: uuid}
        detached: {type: boolean}
        title: {type: string}
        type: {$ref: '#/components/schemas/EventType'}
        start: {type: string, format: date-time}
        end:
          type: string
          format: date-time
          description: Exclusive. An all-day event ends at the midnight after its last day.
        isAllDay: {type: boolean}
        startDate:
          type: string
          format: date
          description: The first day of an all-day event.
        endDate:
          type: string
          format: date
          description: The last day of an all-day event.
        timeZone: {type: string}
        location: {type: string}
        notes: {type: string}
        arrivalLeadMin:
          type: integer
          description: 0 means no separate arrival time.
        spots: {type: integer}
        spotsLeft:
          type: integer
          description: Negative when spots was lowered below the going count.
        invitedHouseholdIds:
          type: array
          items: {type: string, format: uuid}
          description: Absent means all members.
        isPrivate:
          type: boolean
          description: Only the creator's household is invited.
        status: {$ref: '#/components/schemas/ScheduleStatus'}
        cancellationReason: {type: string}
        previousStart: {type: string, format: date-time}
        previousEnd: {type: string, format: date-time}
        previousLocation: {type: string}
        myRsvp: {$ref: '#/components/schemas/Rsvp'}
        householdRsvps:
          type: array
          items: {$ref: '#/components/schemas/HouseholdRsvp'}
          description: The RSVPs of the other adults in the caller's household.
        rsvpCounts: {$ref: '#/components/schemas/RsvpCounts'}
        isInvited: {type: boolean}
        canEdit: {type: boolean}
        createdBy: {type: string, format: uuid}
        version: {type: integer}
    EventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Event'}
        nextCursor: {type: string}
    EventInput:
      type: object
      required: [title, type, start, timeZone]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the event, or of a series' first occurrence.
        title: {type: string, minLength: 1, maxLength: 120}
        type: {$ref: '#/components/schemas/EventType'}
        start: {type: string, format: date-time}
        end:
          type: string
          format: date-time
          description: Defaults to start plus 60 minutes.
        isAllDay:
          type: boolean
          description: The event covers each day in timeZone that [start, end) touches.
        timeZone: {type: string, minLength: 1, maxLength: 64}
        location: {type: string, maxLength: 200}
        notes: {type: string, maxLength: 2000}
        arrivalLeadMin: {type: integer, minimum: 0, maximum: 240}
        spots: {type: integer, minimum: 1, maximum: 99}
        invitedHouseholdIds:
          type: array
          items: {type: string, format: uuid}
          minItems: 1
          maxItems: 2000
          description: Absent means all members.
        repeat: {$ref: '#/components/schemas/RepeatRule'}
    EventBatchInput:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/EventInput'}
          minItems: 1
          maxItems: 1000
        sharedInvitees:
          type: array
          items: {$ref: '#/components/schemas/SharedInvitees'}
          maxItems: 1000
        removedIds:
          type: array
          description: The ids of items that an earlier attempt may have stored and that this one omits. Their upcoming
            events are deleted. Any other id is ignored.
          items: {type: string, format: uuid}
          maxItems: 1000
    SharedInvitees:
      type: object
      description: The invitedHouseholdIds of several items of a batch, sent once. Those items omit their own.
      required: [invitedHouseholdIds, itemIndexes]
      properties:
        invitedHouseholdIds:
          type: array
          items: {type: string, format: uuid}
          minItems: 1
          maxItems: 2000
        itemIndexes:
          type: array
          items: {type: integer, minimum: 0, maximum: 999}
          maxItems: 1000
    EventPatch:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          description: The version that the edit is based on. A stale one gets 409 version_conflict.
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        isAllDay: {type: boolean}
        timeZone: {type: string, minLength: 1, maxLength: 64}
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
    CancellationInput:
      type: object
      properties:
        reason: {type: string, maxLength: 200}
        scope: {$ref: '#/components/schemas/EditScope'}
    RsvpInput:
      type: object
      required: [answer]
      properties:
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
        childIds:
          type: array
          items: {type: string, format: uuid}
          maxItems: 12
          description: Absent means all children of the household.
    Attendee:
      type: object
      required: [user, householdName, answer, childNames]
      properties:
        user: {$ref: '#/components/schemas/Person'}
        householdName: {type: string}
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
        childNames:
          type: array
          items: {type: string}
          description: Empty when the household does not share its children.
    HouseholdSummary:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    Attendance:
      type: object
      required: [attendees, unansweredHouseholds, remindableHouseholdCount]
      properties:
        attendees:
          type: array
          items: {$ref: '#/components/schemas/Attendee'}
        unansweredHouseholds:
          type: array
          items: {$ref: '#/components/schemas/HouseholdSummary'}
          description: Invited households with no RSVP.
        remindableHouseholdCount:
          type: integer
          description: How many households an RSVP request would reach. 0 within a day of the last request.
        rsvpRequestedAt: {type: string, format: date-time}
    RsvpRequestResult:
      type: object
      required: [householdCount]
      properties:
        householdCount: {type: integer}
