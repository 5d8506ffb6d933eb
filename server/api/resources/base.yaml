openapi: 3.0.3
info:
  title: Cubby API
  version: 0.1.0
  description: 'Lists are {items, nextCursor} with opaque keyset cursors. A resource that the caller may not see is 404.
    Every write is safe to retry: a PUT states the intended value, and a create accepts a client-generated id. Repeating
    that id gives the stored resource the new values, if the author and parent are the same; otherwise it is 409
    id_conflict. A repeat that would undo an edit of an event or sign-up is 409 already_edited. Photo and file URLs are paths on
    this server and need the bearer token. Lengths count characters. Weekday 0 is Sunday.'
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
