paths:
  /uploads:
    post:
      operationId: createUpload
      tags: [uploads]
      description: Stores a photo or a file, by its detected type. A photo is re-encoded upright and without metadata. An
        upload that nothing uses is deleted after a day. After 300 uploads or 500 MB in 24 hours, the caller gets
        409 upload_limit_reached.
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
  schemas:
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
