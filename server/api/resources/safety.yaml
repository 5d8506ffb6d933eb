paths:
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
      description: Hides the posts, comments and messages of a user who shares a group with the caller, but not their schedule
        changes.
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
components:
  schemas:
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
