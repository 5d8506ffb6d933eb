paths:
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
components:
  schemas:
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
