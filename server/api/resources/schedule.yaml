paths:
  /me/schedule:
    get:
      operationId: getSchedule
      tags: [schedule]
      description: Lists the visible events and sign-ups that overlap [from, to), in start order, up to 1,000 a page.
      parameters:
        - name: from
          in: query
          required: true
          schema: {type: string, format: date-time}
        - name: to
          in: query
          required: true
          schema: {type: string, format: date-time}
        - name: groupId
          in: query
          description: Absent means all of the caller's groups.
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScheduleItemList'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    EventOverlap:
      type: object
      required: [eventId, title, groupName]
      properties:
        eventId: {type: string, format: uuid}
        title: {type: string}
        groupName: {type: string}
    ScheduleItem:
      type: object
      description: Exactly one of event and signUp is present.
      required: [overlaps]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        signUp: {$ref: '#/components/schemas/SignUp'}
        overlaps:
          type: array
          items: {$ref: '#/components/schemas/EventOverlap'}
          description: Timed events in any of the caller's groups that overlap this one and that the caller is invited to
            and has not declined.
    ScheduleItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ScheduleItem'}
        nextCursor: {type: string}
