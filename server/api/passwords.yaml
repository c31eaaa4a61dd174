paths:
  /auth/password:
    post:
      operationId: SignInWithPassword
      summary: Exchange a phone number and password for a session token.
      description: >-
        A wrong password is a 400, and so is a number with no account or no password. The fifth
        failure in 15 minutes and every later attempt are a 429. Sign-in by SMS stays available.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordAttempt' }
      responses:
        '200':
          description: The password was correct.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
  /me/password:
    get:
      operationId: GetPasswordStatus
      summary: Report whether the user has a password, and whether a change needs it.
      x-access: staff
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasswordStatus' }
    put:
      operationId: SetPassword
      summary: Set or replace the user's password.
      description: Replacing a password revokes the user's other sessions.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password is stored. }
components:
  schemas:
    ErrorCode:
      enum: [password_wrong, password_locked]
    AuditAction:
      enum: [password_set]
    PasswordAttempt:
      type: object
      required: [phone, password]
      properties:
        phone: { type: string, maxLength: 32 }
        password: { type: string, maxLength: 128 }
        device_name: { type: string, maxLength: 100 }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    PasswordStatus:
      type: object
      required: [has_password, needs_current_password]
      properties:
        has_password: { type: boolean }
        needs_current_password:
          type: boolean
          description: False for 15 minutes after a sign-in, so that a forgotten password can be replaced.
    PasswordChange:
      type: object
      required: [new_password]
      properties:
        current_password: { type: string, maxLength: 128 }
        new_password: { type: string, minLength: 8, maxLength: 128 }
