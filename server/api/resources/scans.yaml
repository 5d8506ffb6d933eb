paths:
  /scans:
    post:
      operationId: createScan
      tags: [scans]
      description: >-
        Starts reading a photo, a CSV, TSV, xlsx or ICS file, or pasted text. A file over 5 MB is import_too_large,
        a photo is feature_disabled without a photo reader, and a sixth unfinished scan is rate_limited.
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
