# Code generated from api/resources by scripts/generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Cubby API
  version: 0.1.0
  description: 'Lists are {items, nextCursor} with opaque keyset cursors. A resource that the caller may not see is 404. Every write is safe to retry: a PUT states the intended value, and a create accepts a client-generated id. Repeating that id gives the stored resource the new values, if the author and parent are the same; otherwise it is 409 id_conflict. A repeat that would undo an edit of an event or sign-up is 409 already_edited. Photo and file URLs are paths on this server and need the bearer token. Lengths count characters. Weekday 0 is Sunday.'
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [base]
      description: Succeeds while the process serves requests.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [base]
      description: Succeeds while the database answers; otherwise 503.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /config:
    get:
      operationId: getServerConfig
      tags: [base]
      description: Reports the optional features and the support contacts.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServerConfig'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      tags: [account]
      description: Returns the caller.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      tags: [account]
      description: Changes the given fields.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMe
      tags: [account]
      description: Deletes the account. The last admin of a group with other members gets 409 last_admin.
      parameters:
        - name: deleteContent
          in: query
          description: Also deletes the caller's posts, comments, messages and uploads.
          schema: {type: boolean}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/signup:
    post:
      operationId: register
      tags: [auth]
      description: Creates an account with an email address and a password, which accepts the terms.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistrationInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      description: Starts a session. Wrong credentials get 401 invalid_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      description: Revokes the session and its device.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/phone/request:
    post:
      operationId: requestPhoneCode
      tags: [auth]
      description: Sends a six-digit code that is valid for 10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneCodeInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/phone/verify:
    post:
      operationId: verifyPhoneCode
      tags: [auth]
      description: Starts a session, and creates the account if the number is new.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneVerificationInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/password/request:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      description: Emails a six-digit code if the account exists. The response is the same if it does not.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequestInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/password/reset:
    post:
      operationId: resetPassword
      tags: [auth]
      description: Sets the password, revokes all sessions and starts a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: changePassword
      tags: [auth]
      description: Sets the password and revokes the other sessions. A wrong currentPassword gets 403 invalid_credentials.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/threads:
    get:
      operationId: listThreads
      tags: [chat]
      description: Lists the group-wide thread, then topic threads by latest activity.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreadList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createThread
      tags: [chat]
      description: Creates a topic thread.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Thread'}
        default: {$ref: '#/components/responses/Error'}
  /threads/{threadId}:
    get:
      operationId: getThread
      tags: [chat]
      description: Returns a thread.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Thread'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteThread
      tags: [chat]
      description: Deletes a topic thread with its messages. Admins only.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /threads/{threadId}/read-marker:
    put:
      operationId: setReadMarker
      tags: [chat]
      description: Marks messages up to sequence as read. The marker never moves back.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReadMarkerInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /threads/{threadId}/mute:
    put:
      operationId: setThreadMute
      tags: [chat]
      description: Mutes or unmutes the thread for the caller.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MuteInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      description: Lists 30 messages a page, newest first.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageList'}
        default: {$ref: '#/components/responses/Error'}
  /threads/{threadId}/messages/{messageId}:
    put:
      operationId: sendMessage
      tags: [chat]
      description: Sends a message. Repeating the call returns the stored message.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: messageId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMessage
      tags: [chat]
      description: Deletes a message. For the author and admins.
      parameters:
        - name: threadId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: messageId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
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
  /groups/{groupId}/feed:
    get:
      operationId: getFeed
      tags: [feed]
      description: The first page has the pinned posts, up to 10 undated posts of the last 3 days, the upcoming items, and earlier posts until it holds 20 items and at least one undated post. Later pages have 20 earlier posts.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Feed'}
        default: {$ref: '#/components/responses/Error'}
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      description: Lists the caller's active and pending groups, oldest membership first.
      parameters:
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createGroup
      tags: [groups]
      description: Creates a group with the caller as its admin, the caller's household and the group-wide thread.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}:
    get:
      operationId: getGroup
      tags: [groups]
      description: Returns a group to an active or pending member.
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
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateGroup
      tags: [groups]
      description: Changes the given fields. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteGroup
      tags: [groups]
      description: Deletes a group whose only active member is the caller; otherwise 409 group_not_empty.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/invite-code:
    post:
      operationId: resetInviteCode
      tags: [groups]
      description: Replaces the invite code. Admins only.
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
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{code}:
    get:
      operationId: getInvite
      tags: [groups]
      description: Looks up a group or household code, ignoring case and spaces. An unknown code gets 404 invalid_invite.
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, minLength: 1, maxLength: 40}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{code}/accept:
    post:
      operationId: acceptInvite
      tags: [groups]
      description: Joins the group. Has no effect for an existing member.
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, minLength: 1, maxLength: 40}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteAcceptanceInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members:
    get:
      operationId: listMembers
      tags: [groups]
      description: Lists active members, and for admins the pending ones first.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}/approval:
    put:
      operationId: approveMember
      tags: [groups]
      description: Activates a pending member. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}/role:
    put:
      operationId: setMemberRole
      tags: [groups]
      description: Promotes or demotes a member. Admins only; 409 last_admin.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoleInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}:
    delete:
      operationId: removeMember
      tags: [groups]
      description: Leaves the group when userId is the caller's. Otherwise removes or declines the member, for admins only. 409 last_admin.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/households:
    get:
      operationId: listHouseholds
      tags: [households]
      description: Lists the households that have an active member, by name.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: search
          in: query
          description: Matches a household, an adult or a shared child, ignoring case and accents.
          schema: {type: string, maxLength: 100}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HouseholdList'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/household:
    get:
      operationId: getMyHousehold
      tags: [households]
      description: Returns the caller's household.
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
              schema: {$ref: '#/components/schemas/Household'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateMyHousehold
      tags: [households]
      description: Replaces the caller's household.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HouseholdInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Household'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/household/invite:
    post:
      operationId: createHouseholdInvite
      tags: [households]
      description: Returns a single-use code, valid for 7 days, that adds an adult to the caller's household.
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
              schema: {$ref: '#/components/schemas/HouseholdInvite'}
        default: {$ref: '#/components/responses/Error'}
  /me/household-suggestion:
    get:
      operationId: getHouseholdSuggestion
      tags: [households]
      description: Returns values for a household form, from the caller's latest complete household or else their account.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HouseholdInput'}
        default: {$ref: '#/components/responses/Error'}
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
  /groups/{groupId}/posts:
    post:
      operationId: createPost
      tags: [posts]
      description: Creates a post. A linked post is visible to those who may see its event or sign-up.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PostInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Error'}
  /posts/{postId}:
    get:
      operationId: getPost
      tags: [posts]
      description: Returns a post.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePost
      tags: [posts]
      description: Changes the given fields. For the author.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PostPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePost
      tags: [posts]
      description: Deletes a post. For the author and admins.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /posts/{postId}/pin:
    put:
      operationId: setPostPin
      tags: [posts]
      description: Pins or unpins a post. Admins only; a group has 20 pinned posts at most.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PinInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Error'}
  /posts/{postId}/vote:
    put:
      operationId: setPollVote
      tags: [posts]
      description: Replaces the caller's votes in the post's poll.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VoteInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Error'}
  /posts/{postId}/comments:
    get:
      operationId: listComments
      tags: [posts]
      description: Lists comments, newest first.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createComment
      tags: [posts]
      description: Adds a comment.
      parameters:
        - name: postId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /comments/{commentId}:
    delete:
      operationId: deleteComment
      tags: [posts]
      description: Deletes a comment. For the author and admins.
      parameters:
        - name: commentId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/reports:
    post:
      operationId: createReport
      tags: [safety]
      description: Reports content or a member to the group's admins, and emails the support address.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listReports
      tags: [safety]
      description: Lists unresolved reports, newest first. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportList'}
        default: {$ref: '#/components/responses/Error'}
  /reports/{reportId}/resolution:
    put:
      operationId: resolveReport
      tags: [safety]
      description: Closes a report. contentRemoved deletes the reported post, comment or message. Admins only.
      parameters:
        - name: reportId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportResolutionInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /me/blocks:
    get:
      operationId: listBlockedUsers
      tags: [safety]
      description: Lists the users that the caller has blocked.
      parameters:
        - name: cursor
          in: query
          schema: {type: string, maxLength: 200}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PersonList'}
        default: {$ref: '#/components/responses/Error'}
  /me/blocks/{userId}:
    put:
      operationId: blockUser
      tags: [safety]
      description: Hides the posts, comments and messages of a user who shares a group with the caller, but not their schedule changes.
      parameters:
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unblockUser
      tags: [safety]
      description: Removes a block, if any.
      parameters:
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /scans:
    post:
      operationId: createScan
      tags: [scans]
      description: >-
        Starts reading a photo, a CSV, TSV, xlsx or ICS file, or pasted text. A file over 5 MB is import_too_large, a photo is feature_disabled without a photo reader, and a sixth unfinished scan is rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScanInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Scan'}
        default: {$ref: '#/components/responses/Error'}
  /scans/{scanId}:
    get:
      operationId: getScan
      tags: [scans]
      description: Returns a scan to its creator. Scans are deleted after a day.
      parameters:
        - name: scanId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Scan'}
        default: {$ref: '#/components/responses/Error'}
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
  /me/share-links:
    get:
      operationId: listShareLinks
      tags: [sharelinks]
      description: Lists the caller's active links.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLinkList'}
        default: {$ref: '#/components/responses/Error'}
  /me/share-links/{kind}:
    put:
      operationId: createShareLink
      tags: [sharelinks]
      description: Returns the link of this kind, and creates it if there is none.
      parameters:
        - name: kind
          in: path
          required: true
          schema: {$ref: '#/components/schemas/ShareLinkKind'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareLink'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokeShareLink
      tags: [sharelinks]
      description: Ends the link of this kind.
      parameters:
        - name: kind
          in: path
          required: true
          schema: {$ref: '#/components/schemas/ShareLinkKind'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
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
  /uploads:
    post:
      operationId: createUpload
      tags: [uploads]
      description: Stores a photo or a file, by its detected type. A photo is re-encoded upright and without metadata. An upload that nothing uses is deleted after a day. After 300 uploads or 500 MB in 24 hours, the caller gets 409 upload_limit_reached.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/UploadForm'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Upload'}
        default: {$ref: '#/components/responses/Error'}
  /uploads/{uploadId}:
    get:
      operationId: downloadUpload
      tags: [uploads]
      description: Returns the content to those who may see what it is attached to.
      parameters:
        - name: uploadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The content.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /uploads/{uploadId}/thumbnail:
    get:
      operationId: downloadThumbnail
      tags: [uploads]
      description: Returns a reduced copy of a photo.
      parameters:
        - name: uploadId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The content.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /invites/{code}/photo:
    get:
      operationId: downloadInvitePhoto
      tags: [uploads]
      description: Returns the thumbnail of the photo of an invite's group.
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, minLength: 1, maxLength: 40}
      responses:
        '200':
          description: The content.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  responses:
    Error:
      description: A coded error.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - id_conflict
        - already_edited
        - version_conflict
        - body_too_large
        - rate_limited
        - unavailable
        - internal
        - feature_disabled
        - invalid_credentials
        - email_taken
        - invalid_email
        - invalid_phone
        - invalid_password
        - invalid_code
        - display_name_required
        - invalid_time_zone
        - invalid_invite
        - group_full
        - last_admin
        - group_not_empty
        - past_time
        - end_before_start
        - too_many_dates
        - no_dates
        - full
        - not_invited
        - event_cancelled
        - event_ended
        - already_reminded
        - empty_post
        - invalid_link
        - too_many_photos
        - too_many_files
        - too_many_pinned_posts
        - file_too_large
        - upload_limit_reached
        - image_too_large
        - invalid_image
        - import_too_large
        - too_many_items
        - unsupported_file
    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          type: string
          description: Technical text for developers. The app shows its own text for each code.
        field:
          type: string
          description: The offending input, as a dotted path such as slots.0.capacity.
    Person:
      type: object
      description: A user as other members see them. Absent where the account has been deleted.
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        photoUrl: {type: string}
    Language:
      type: string
      enum: [en, es]
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    ServerConfig:
      type: object
      required: [isPhoneSignInEnabled, isPasswordResetEnabled, isPushEnabled, isPhotoScanEnabled, publicUrl]
      properties:
        isPhoneSignInEnabled: {type: boolean}
        isPasswordResetEnabled: {type: boolean}
        isPushEnabled: {type: boolean}
        isPhotoScanEnabled: {type: boolean}
        publicUrl: {type: string}
        supportEmail: {type: string}
        supportPhone: {type: string}
    User:
      type: object
      required: [id, displayName, reminderLeadMin, timeZone, language, createdAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        photoUrl: {type: string}
        email: {type: string}
        phone: {type: string}
        reminderLeadMin: {type: integer}
        timeZone: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        createdAt: {type: string, format: date-time}
    UserPatch:
      type: object
      properties:
        displayName: {type: string, minLength: 1, maxLength: 60}
        photoUploadId:
          type: string
          format: uuid
          nullable: true
          description: null removes the photo.
        reminderLeadMin:
          type: integer
          description: 15, 30, 60, 120 or 1440.
        timeZone: {type: string, minLength: 1, maxLength: 64}
        language: {$ref: '#/components/schemas/Language'}
    RegistrationInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: {type: string, maxLength: 254}
        password:
          type: string
          description: 8 characters to 72 bytes.
        displayName: {type: string, minLength: 1, maxLength: 60}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        language: {$ref: '#/components/schemas/Language'}
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, maxLength: 254}
        password: {type: string}
    PhoneCodeInput:
      type: object
      required: [phone]
      properties:
        phone: {type: string, minLength: 1, maxLength: 40}
        region:
          type: string
          minLength: 2
          maxLength: 2
          description: The ISO 3166-1 region of a number typed without a country code. Defaults to US.
        language: {$ref: '#/components/schemas/Language'}
    PhoneVerificationInput:
      type: object
      required: [phone, code]
      properties:
        phone: {type: string, minLength: 1, maxLength: 40}
        region: {type: string, minLength: 2, maxLength: 2}
        code: {type: string, pattern: '^[0-9]{6}$'}
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          description: Needed for a new account. Without it, a correct code gets display_name_required and stays valid.
        timeZone: {type: string, minLength: 1, maxLength: 64}
        language: {$ref: '#/components/schemas/Language'}
    PasswordResetRequestInput:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
    PasswordResetInput:
      type: object
      required: [email, code, password]
      properties:
        email: {type: string, maxLength: 254}
        code: {type: string, pattern: '^[0-9]{6}$'}
        password: {type: string}
    PasswordChangeInput:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: {type: string}
        password: {type: string}
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
          description: Valid until 90 days after its last use; the server extends it in place.
        user: {$ref: '#/components/schemas/User'}
    Message:
      type: object
      required: [id, threadId, sequence, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        sequence:
          type: integer
          format: int64
          description: Increases with each message.
        author: {$ref: '#/components/schemas/Person'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
    MessageList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        nextCursor: {type: string}
    Thread:
      type: object
      required: [id, groupId, title, isGroupWide, isMuted, unreadCount, canDelete]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        title:
          type: string
          description: Empty for the group-wide thread.
        isGroupWide: {type: boolean}
        isMuted: {type: boolean}
        unreadCount:
          type: integer
          description: 100 at most.
        lastMessage: {$ref: '#/components/schemas/Message'}
        canDelete: {type: boolean}
    ThreadList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Thread'}
        nextCursor: {type: string}
    ThreadInput:
      type: object
      required: [title]
      properties:
        id: {type: string, format: uuid}
        title: {type: string, minLength: 1, maxLength: 60}
    MessageInput:
      type: object
      required: [text]
      properties:
        text: {type: string, minLength: 1, maxLength: 4000}
    ReadMarkerInput:
      type: object
      required: [sequence]
      properties:
        sequence: {type: integer, format: int64}
    MuteInput:
      type: object
      required: [isMuted]
      properties:
        isMuted: {type: boolean}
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
          description: The ids of items that an earlier attempt may have stored and that this one omits. Their upcoming events are deleted. Any other id is ignored.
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
    FeedSection:
      type: string
      enum: [pinned, recent, upcoming, earlier]
    FeedItem:
      type: object
      description: Exactly one of post, event and signUp is present.
      required: [section]
      properties:
        section: {$ref: '#/components/schemas/FeedSection'}
        post: {$ref: '#/components/schemas/Post'}
        event: {$ref: '#/components/schemas/Event'}
        signUp: {$ref: '#/components/schemas/SignUp'}
    Feed:
      type: object
      required: [items, hasMoreUpcoming]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/FeedItem'}
        nextCursor: {type: string}
        hasMoreUpcoming:
          type: boolean
          description: The schedule has dates that the feed omits.
    GroupPrivacy:
      type: string
      enum: [inviteOnly, adminApproval]
    Role:
      type: string
      enum: [admin, member]
    MembershipStatus:
      type: string
      enum: [pending, active]
    Group:
      type: object
      description: A group as its caller sees it. All counts are 0 for a pending member.
      required:
        - id
        - name
        - description
        - privacy
        - role
        - status
        - householdId
        - isHouseholdComplete
        - householdCount
        - memberCount
        - adminCount
        - pendingCount
        - unreadCount
        - createdAt
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        photoUrl: {type: string}
        thumbnailUrl: {type: string}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        householdId:
          type: string
          format: uuid
          description: The caller's household.
        isHouseholdComplete:
          type: boolean
          description: False until the group's creator has edited their household.
        householdCount: {type: integer}
        memberCount: {type: integer}
        adminCount: {type: integer}
        pendingCount:
          type: integer
          description: Members awaiting approval. 0 unless the caller is an admin.
        unreadCount:
          type: integer
          description: Unread chat messages in threads that are not muted.
        inviteCode:
          type: string
          description: Admins only.
        inviteUrl:
          type: string
          description: Admins only.
        createdAt: {type: string, format: date-time}
    GroupList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Group'}
        nextCursor: {type: string}
    GroupInput:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 60}
        description: {type: string, maxLength: 500}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        photoUploadId: {type: string, format: uuid}
    GroupPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        description: {type: string, maxLength: 500}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        photoUploadId:
          type: string
          format: uuid
          nullable: true
          description: null removes the photo.
    Invite:
      type: object
      required: [groupId, groupName, description, requiresApproval]
      properties:
        groupId: {type: string, format: uuid}
        groupName: {type: string}
        description: {type: string}
        photoUrl:
          type: string
          description: Needs no token.
        requiresApproval: {type: boolean}
        householdName:
          type: string
          description: Present when the code adds an adult to an existing household.
        membershipStatus: {$ref: '#/components/schemas/MembershipStatus'}
    InviteAcceptanceInput:
      type: object
      description: household is required unless the code belongs to a household.
      properties:
        household: {$ref: '#/components/schemas/HouseholdInput'}
    Member:
      type: object
      required: [user, householdId, householdName, role, status, joinedAt]
      properties:
        user: {$ref: '#/components/schemas/Person'}
        householdId: {type: string, format: uuid}
        householdName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        joinedAt: {type: string, format: date-time}
    MemberList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Member'}
        nextCursor: {type: string}
    RoleInput:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
    Child:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    ChildInput:
      type: object
      required: [name]
      properties:
        id:
          type: string
          format: uuid
          description: Keeps an existing child of this household.
        name: {type: string, minLength: 1, maxLength: 60}
    HouseholdInput:
      type: object
      description: Phone and email are unshared by default, and children shared.
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        children:
          type: array
          items: {$ref: '#/components/schemas/ChildInput'}
          maxItems: 12
        phone: {type: string, maxLength: 40}
        region:
          type: string
          minLength: 2
          maxLength: 2
          description: The ISO 3166-1 region of a phone typed without a country code. Defaults to US.
        email: {type: string, maxLength: 254}
        sharePhone: {type: boolean}
        shareEmail: {type: boolean}
        shareChildren: {type: boolean}
    Household:
      type: object
      description: Unshared fields are absent or empty, except in the caller's own household.
      required: [id, name, adults, hasAdmin, children, sharePhone, shareEmail, shareChildren]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        adults:
          type: array
          items: {$ref: '#/components/schemas/Person'}
        hasAdmin: {type: boolean}
        children:
          type: array
          items: {$ref: '#/components/schemas/Child'}
        phone:
          type: string
          description: E.164.
        email: {type: string}
        sharePhone: {type: boolean}
        shareEmail: {type: boolean}
        shareChildren: {type: boolean}
    HouseholdList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Household'}
        nextCursor: {type: string}
    HouseholdInvite:
      type: object
      required: [code, url, expiresAt]
      properties:
        code: {type: string}
        url: {type: string}
        expiresAt: {type: string, format: date-time}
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
      description: What a notification's targetId names and opens. For group (its Home), members and schedule, targetId is the group's id.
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
      description: Which notifications a user gets from a group. posts includes comments, and events includes sign-ups. Changes and cancellations are always sent.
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
    AttachmentKind:
      type: string
      enum: [photo, file, link]
    Attachment:
      type: object
      required: [id, kind, url, name, sizeBytes]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/AttachmentKind'}
        uploadId: {type: string, format: uuid}
        url: {type: string}
        thumbnailUrl: {type: string}
        name: {type: string}
        sizeBytes: {type: integer}
        contentType: {type: string}
        width: {type: integer}
        height: {type: integer}
    PollOption:
      type: object
      required: [id, label, voteCount, isSelected]
      properties:
        id: {type: string, format: uuid}
        label: {type: string}
        voteCount: {type: integer}
        isSelected: {type: boolean}
    Poll:
      type: object
      required: [id, multi, options, voterCount]
      properties:
        id: {type: string, format: uuid}
        multi: {type: boolean}
        options:
          type: array
          items: {$ref: '#/components/schemas/PollOption'}
        voterCount: {type: integer}
    PostLink:
      type: object
      description: The event or sign-up that a post is about.
      required: [title, start]
      properties:
        eventId: {type: string, format: uuid}
        signUpId: {type: string, format: uuid}
        title: {type: string}
        start: {type: string, format: date-time}
        date:
          type: string
          format: date
          description: Present for a sign-up or an all-day event.
    Post:
      type: object
      required: [id, groupId, text, pinned, attachments, commentCount, createdAt, canEdit, canDelete]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/Person'}
        text: {type: string}
        pinned: {type: boolean}
        attachments:
          type: array
          items: {$ref: '#/components/schemas/Attachment'}
        poll: {$ref: '#/components/schemas/Poll'}
        link: {$ref: '#/components/schemas/PostLink'}
        commentCount: {type: integer}
        createdAt: {type: string, format: date-time}
        editedAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        canEdit: {type: boolean}
        canDelete: {type: boolean}
    PollInput:
      type: object
      required: [options, multi]
      properties:
        options:
          type: array
          items: {type: string, minLength: 1, maxLength: 80}
          minItems: 2
          maxItems: 10
        multi: {type: boolean}
    PostInput:
      type: object
      required: [text]
      properties:
        id: {type: string, format: uuid}
        text: {type: string, maxLength: 4000}
        pinned:
          type: boolean
          description: Admins only.
        uploadIds:
          type: array
          items: {type: string, format: uuid}
          maxItems: 15
          description: Up to 10 photos and 5 files, in display order.
        links:
          type: array
          items: {type: string, minLength: 1, maxLength: 2000}
          maxItems: 10
          description: http or https URLs.
        poll: {$ref: '#/components/schemas/PollInput'}
        eventId: {type: string, format: uuid}
        signUpId: {type: string, format: uuid}
    PostPatch:
      type: object
      properties:
        text: {type: string, maxLength: 4000}
        uploadIds:
          type: array
          items: {type: string, format: uuid}
          maxItems: 15
          description: Up to 10 photos and 5 files, in display order.
        links:
          type: array
          items: {type: string, minLength: 1, maxLength: 2000}
          maxItems: 10
          description: http or https URLs.
        eventId: {type: string, format: uuid, nullable: true}
        signUpId: {type: string, format: uuid, nullable: true}
    PinInput:
      type: object
      required: [pinned]
      properties:
        pinned: {type: boolean}
    VoteInput:
      type: object
      required: [optionIds]
      properties:
        optionIds:
          type: array
          items: {type: string, format: uuid}
          maxItems: 10
          description: The caller's complete selection. Empty withdraws the vote.
    Comment:
      type: object
      required: [id, postId, text, createdAt, canDelete]
      properties:
        id: {type: string, format: uuid}
        postId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/Person'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
        canDelete: {type: boolean}
    CommentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Comment'}
        nextCursor: {type: string}
    CommentInput:
      type: object
      required: [text]
      properties:
        id: {type: string, format: uuid}
        text: {type: string, minLength: 1, maxLength: 4000}
    RealtimeEventType:
      type: string
      enum:
        - chat.message
        - chat.changed
        - slot.claimed
        - slot.released
        - rsvp.changed
        - member.joined
        - event.changed
        - signup.changed
        - post.changed
        - group.changed
        - notification.created
        - resync
        - heartbeat
    RealtimeEvent:
      type: object
      description: A frame of the WebSocket at /ws?token=, which follows all groups of its user. group.changed covers the group, its members, households and reports, and also reaches a user whose own membership changed. resync means that events may have been missed, so the client refetches. heartbeat arrives every 30 seconds, so a longer silence means that the connection is lost.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/RealtimeEventType'}
        groupId:
          type: string
          format: uuid
          description: Absent on resync and heartbeat.
        resourceId:
          type: string
          format: uuid
          description: The thread (chat.*), sign-up (slot.*, signup.changed), event (rsvp.changed, event.changed), post or user (member.joined). Absent when several changed.
        message: {$ref: '#/components/schemas/Message'}
    ReportTargetType:
      type: string
      enum: [post, comment, message, member]
    ReportReason:
      type: string
      enum: [spam, harassment, inappropriate, childSafety, other]
    ReportResolution:
      type: string
      enum: [dismissed, contentRemoved]
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        id: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note: {type: string, maxLength: 1000}
    Report:
      type: object
      description: It does not name the reporter.
      required: [id, targetType, targetId, excerpt, reason, note, createdAt]
      properties:
        id: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reportedUser: {$ref: '#/components/schemas/Person'}
        excerpt: {type: string}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note: {type: string}
        createdAt: {type: string, format: date-time}
    ReportList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Report'}
        nextCursor: {type: string}
    ReportResolutionInput:
      type: object
      required: [resolution]
      properties:
        resolution: {$ref: '#/components/schemas/ReportResolution'}
    PersonList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Person'}
        nextCursor: {type: string}
    ScanStatus:
      type: string
      enum: [reading, ready, failed]
    ScanInput:
      type: object
      description: Exactly one of uploadId and text is required.
      required: [groupId, timeZone]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        uploadId: {type: string, format: uuid}
        text: {type: string, minLength: 1, maxLength: 100000}
        timeZone: {type: string, minLength: 1, maxLength: 64}
    ScanItem:
      type: object
      required:
        - title
        - type
        - start
        - isAllDay
        - location
        - sourceText
        - isPast
        - isAppointment
        - isAllDayGuessed
        - isMeridiemGuessed
        - isDateOrderGuessed
        - isRepeatUnbounded
        - isDuplicate
      properties:
        title:
          type: string
          description: Empty when the source gives none.
        type: {$ref: '#/components/schemas/EventType'}
        start: {type: string, format: date-time}
        end:
          type: string
          format: date-time
          description: Exclusive, as in Event. Absent when the source gives none.
        isAllDay: {type: boolean}
        location: {type: string}
        sourceText: {type: string}
        isPast: {type: boolean}
        isAppointment: {type: boolean}
        isAllDayGuessed:
          type: boolean
          description: The item is all-day because its time cell holds a word such as TBD.
        isMeridiemGuessed: {type: boolean}
        isDateOrderGuessed: {type: boolean}
        isRepeatUnbounded:
          type: boolean
          description: The item is a date of a repeat rule for which the source gives no start or end.
        isDuplicate:
          type: boolean
          description: The caller can see a matching event in the group.
    ScanFailureCause:
      type: string
      enum:
        - unreadable
        - unsupported_format
        - invalid_encoding
        - invalid_cell
        - unmatched_quote
        - unknown_time_zone
        - item_limit
        - row_limit
        - cell_limit
        - line_limit
        - mention_limit
        - occurrence_limit
        - text_size_limit
        - workbook_size_limit
        - workbook_tag_limit
    ScanFailure:
      type: object
      required: [cause]
      properties:
        cause: {$ref: '#/components/schemas/ScanFailureCause'}
        limit:
          type: integer
          description: The maximum that was exceeded. Text size is in KB and workbook size in MB.
        rowNumber:
          type: integer
          description: The 1-based row of invalid_cell or unmatched_quote.
        cellText: {type: string}
    Scan:
      type: object
      required: [id, status, items]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ScanStatus'}
        imageUrl: {type: string}
        items:
          type: array
          items: {$ref: '#/components/schemas/ScanItem'}
        failure: {$ref: '#/components/schemas/ScanFailure'}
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
          description: Timed events in any of the caller's groups that overlap this one and that the caller is invited to and has not declined.
    ScheduleItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ScheduleItem'}
        nextCursor: {type: string}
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
    ShareLinkKind:
      type: string
      description: calendar is an ICS subscription; schedule is a read-only web page.
      enum: [calendar, schedule]
    ShareLink:
      type: object
      required: [kind, url]
      properties:
        kind: {$ref: '#/components/schemas/ShareLinkKind'}
        url: {type: string}
    ShareLinkList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ShareLink'}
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
    UploadKind:
      type: string
      enum: [photo, file]
    UploadForm:
      type: object
      required: [file]
      properties:
        name:
          type: string
          description: The display name. Must precede file; defaults to the part's file name.
        file:
          type: string
          format: binary
          description: 25 MB at most.
    Upload:
      type: object
      required: [id, kind, url, name, sizeBytes, contentType]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/UploadKind'}
        url: {type: string}
        thumbnailUrl: {type: string}
        name: {type: string}
        sizeBytes: {type: integer}
        contentType: {type: string}
        width: {type: integer}
        height: {type: integer}
