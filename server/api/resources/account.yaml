paths:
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
components:
  schemas:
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
