paths:
  /auth/otp:
    post:
      operationId: SendCode
      summary: Send a six-digit code by SMS.
      description: >-
        A code is valid for 5 minutes and 5 attempts, and can be replaced after 60 seconds. Every
        purpose except `login` needs a session.
      x-access: public
      security: [{}, { session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeChallenge' }
  /auth/verify:
    post:
      operationId: VerifyCode
      summary: Exchange a code for a session token or a phone proof.
      description: >-
        A wrong code is a 400 and an expired one a 410. The fifth wrong code and every later attempt
        are a 429.
      x-access: public
      security: [{}, { session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeAttempt' }
      responses:
        '200':
          description: The code was correct.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeResult' }
  /auth/sign-out:
    post:
      operationId: SignOut
      summary: Revoke the current session.
      x-access: staff
      responses:
        '204': { description: The session is revoked. }
components:
  schemas:
    ErrorCode:
      enum:
        - account_not_found
        - code_wrong
        - code_expired
        - code_locked
        - resend_too_early
        - phone_country_not_allowed
        - phone_proof_invalid
        - sms_failed
    AuditAction:
      enum: [signed_in, signed_out]
    CodePurpose:
      type: string
      description: The default is `login`.
      enum: [login, verification]
    CodeRequest:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 32, example: 0532 123 45 67 }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        language: { $ref: '#/components/schemas/Language' }
    CodeChallenge:
      type: object
      required: [phone, expires_in_seconds, resend_in_seconds]
      properties:
        phone: { type: string, description: The number in E.164 format. }
        expires_in_seconds: { type: integer }
        resend_in_seconds: { type: integer }
    CodeAttempt:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 32 }
        code: { type: string, minLength: 6, maxLength: 6, x-validate: number }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        device_name: { type: string, maxLength: 100 }
    CodeResult:
      type: object
      properties:
        token: { type: string, description: The session token. Present for `login`. }
        phone_proof:
          type: string
          description: >-
            Present for `verification`. Marks this phone as verified on one record of this
            organisation, within 30 days.
