paths:
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      description: Lists the caller's notifications other than chat, newest first.
      parameters:
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Error'}
  /me/notifications/read-marker:
    put:
      operationId: markNotificationsRead
      tags: [notifications]
      description: Marks notifications as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationReadInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /me/device:
    put:
      operationId: registerDevice
      tags: [notifications]
      description: Ties a push token to this session, taking it from any other.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeviceInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notifications]
      description: Returns the caller's toggles for a group.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPreferences'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setNotificationPreferences
      tags: [notifications]
      description: Replaces the caller's toggles for a group.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationPreferences'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPreferences'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - message
        - event
        - eventChanged
        - signup
        - comment
        - reminder
        - joined
        - post
        - joinRequested
        - joinApproved
        - rsvpRequested
    TargetType:
      type: string
      description: What a notification's targetId names and opens. For group (its Home), members and schedule, targetId
        is the group's id.
      enum: [group, members, schedule, event, signUp, post, thread]
    Notification:
      type: object
      required: [id, groupId, kind, targetType, targetId, title, body, isRead, sentAt]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        targetType: {$ref: '#/components/schemas/TargetType'}
        targetId: {type: string, format: uuid}
        title:
          type: string
          description: The name of the group.
        body:
          type: string
          description: In the language and time zone of the recipient.
        isRead: {type: boolean}
        sentAt: {type: string, format: date-time}
    NotificationList:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        nextCursor: {type: string}
        unreadCount:
          type: integer
          description: 100 at most.
    PushData:
      type: object
      description: The data of a push notification.
      required: [notificationId, groupId, kind, targetType, targetId]
      properties:
        notificationId: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        targetType: {$ref: '#/components/schemas/TargetType'}
        targetId: {type: string, format: uuid}
    NotificationReadInput:
      type: object
      required: [through]
      properties:
        through:
          type: string
          format: date-time
          description: The sentAt of the newest notification that the user has seen.
    NotificationPreferences:
      type: object
      description: Which notifications a user gets from a group. posts includes comments, and events includes sign-ups. Changes
        and cancellations are always sent.
      required: [chat, posts, events, reminders, members]
      properties:
        chat: {type: boolean}
        posts: {type: boolean}
        events: {type: boolean}
        reminders: {type: boolean}
        members: {type: boolean}
    DevicePlatform:
      type: string
      enum: [ios, android]
    DeviceInput:
      type: object
      required: [pushToken, platform]
      properties:
        pushToken: {type: string, minLength: 1, maxLength: 1000, pattern: '^[!-~]+$'}
        platform: {$ref: '#/components/schemas/DevicePlatform'}
