paths:
  /scans:
    post:
      operationId: createScan
      tags: [scans]
      description: Starts reading a photo, a CSV, TSV, xlsx or ICS file, or pasted text.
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
components:
  schemas:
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
        - isMeridiemGuessed
        - isDateOrderGuessed
        - isDuplicate
      properties:
        title: {type: string}
        type: {$ref: '#/components/schemas/EventType'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time}
        isAllDay: {type: boolean}
        location: {type: string}
        sourceText: {type: string}
        isPast: {type: boolean}
        isAppointment: {type: boolean}
        isMeridiemGuessed: {type: boolean}
        isDateOrderGuessed: {type: boolean}
        isDuplicate:
          type: boolean
          description: The group already has a matching event.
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
        failureCode: {$ref: '#/components/schemas/ErrorCode'}
