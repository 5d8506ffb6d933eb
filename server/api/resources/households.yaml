paths:
  /groups/{groupId}/households:
    get:
      operationId: listHouseholds
      tags: [households]
      description: Lists the households that have an active member, by name.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: search
          in: query
          description: Matches a household, an adult or a shared child, ignoring case and accents.
          schema: {type: string, maxLength: 100}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HouseholdList'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/household:
    get:
      operationId: getMyHousehold
      tags: [households]
      description: Returns the caller's household.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Household'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateMyHousehold
      tags: [households]
      description: Replaces the caller's household.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HouseholdInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Household'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/household/invite:
    post:
      operationId: createHouseholdInvite
      tags: [households]
      description: Returns a single-use code, valid for 7 days, that adds an adult to the caller's household.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HouseholdInvite'}
        default: {$ref: '#/components/responses/Error'}
  /me/household-suggestion:
    get:
      operationId: getHouseholdSuggestion
      tags: [households]
      description: Returns values for a household form, from the caller's latest complete household or else their account.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HouseholdInput'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Child:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    ChildInput:
      type: object
      required: [name]
      properties:
        id:
          type: string
          format: uuid
          description: Keeps an existing child of this household.
        name: {type: string, minLength: 1, maxLength: 60}
    HouseholdInput:
      type: object
      description: Phone and email are unshared by default, and children shared.
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        children:
          type: array
          items: {$ref: '#/components/schemas/ChildInput'}
          maxItems: 12
        phone: {type: string, maxLength: 40}
        region:
          type: string
          minLength: 2
          maxLength: 2
          description: The ISO 3166-1 region of a phone typed without a country code. Defaults to US.
        email: {type: string, maxLength: 254}
        sharePhone: {type: boolean}
        shareEmail: {type: boolean}
        shareChildren: {type: boolean}
    Household:
      type: object
      description: Unshared fields are absent or empty, except in the caller's own household.
      required: [id, name, adults, hasAdmin, children, sharePhone, shareEmail, shareChildren]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        adults:
          type: array
          items: {$ref: '#/components/schemas/Person'}
        hasAdmin: {type: boolean}
        children:
          type: array
          items: {$ref: '#/components/schemas/Child'}
        phone:
          type: string
          description: E.164.
        email: {type: string}
        sharePhone: {type: boolean}
        shareEmail: {type: boolean}
        shareChildren: {type: boolean}
    HouseholdList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Household'}
        nextCursor: {type: string}
    HouseholdInvite:
      type: object
      required: [code, url, expiresAt]
      properties:
        code: {type: string}
        url: {type: string}
        expiresAt: {type: string, format: date-time}
