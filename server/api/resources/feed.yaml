paths:
  /groups/{groupId}/feed:
    get:
      operationId: getFeed
      tags: [feed]
      description: The first page has the pinned posts, up to 10 undated posts of the last 3 days, the upcoming items, and
        earlier posts until it holds 20 items and at least one undated post. Later pages have 20 earlier posts.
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
components:
  schemas:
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
