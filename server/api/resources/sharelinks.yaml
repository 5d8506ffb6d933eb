paths:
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
components:
  schemas:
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
