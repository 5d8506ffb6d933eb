paths:
  /auth/signup:
    post:
      operationId: register
      tags: [auth]
      description: Creates an account with an email address and a password, which accepts the terms.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegistrationInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      description: Starts a session. Wrong credentials get 401 invalid_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      description: Revokes the session and its device.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/phone/request:
    post:
      operationId: requestPhoneCode
      tags: [auth]
      description: Sends a six-digit code that is valid for 10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneCodeInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/phone/verify:
    post:
      operationId: verifyPhoneCode
      tags: [auth]
      description: Starts a session, and creates the account if the number is new.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneVerificationInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/password/request:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      description: Emails a six-digit code if the account exists. The response is the same if it does not.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequestInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /auth/password/reset:
    post:
      operationId: resetPassword
      tags: [auth]
      description: Sets the password, revokes all sessions and starts a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: changePassword
      tags: [auth]
      description: Sets the password and revokes the other sessions. A wrong currentPassword gets 403 invalid_credentials.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    RegistrationInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: {type: string, maxLength: 254}
        password:
          type: string
          description: 8 characters to 72 bytes.
        displayName: {type: string, minLength: 1, maxLength: 60}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        language: {$ref: '#/components/schemas/Language'}
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, maxLength: 254}
        password: {type: string}
    PhoneCodeInput:
      type: object
      required: [phone]
      properties:
        phone: {type: string, minLength: 1, maxLength: 40}
        region:
          type: string
          minLength: 2
          maxLength: 2
          description: The ISO 3166-1 region of a number typed without a country code. Defaults to US.
        language: {$ref: '#/components/schemas/Language'}
    PhoneVerificationInput:
      type: object
      required: [phone, code]
      properties:
        phone: {type: string, minLength: 1, maxLength: 40}
        region: {type: string, minLength: 2, maxLength: 2}
        code: {type: string, pattern: '^[0-9]{6}$'}
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          description: Needed for a new account. Without it, a correct code gets display_name_required and stays valid.
        timeZone: {type: string, minLength: 1, maxLength: 64}
        language: {$ref: '#/components/schemas/Language'}
    PasswordResetRequestInput:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
    PasswordResetInput:
      type: object
      required: [email, code, password]
      properties:
        email: {type: string, maxLength: 254}
        code: {type: string, pattern: '^[0-9]{6}$'}
        password: {type: string}
    PasswordChangeInput:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: {type: string}
        password: {type: string}
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
          description: Valid until 90 days after its last use; the server extends it in place.
        user: {$ref: '#/components/schemas/User'}
