paths:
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
components:
  schemas:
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
