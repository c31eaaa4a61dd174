paths:
  /integrations/sms:
    get:
      operationId: GetSmsIntegration
      summary: Get the organisation's SMS account. Credentials are never returned.
      x-access: manager
      responses:
        '200':
          description: The integration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SmsIntegration' }
    put:
      operationId: ConnectSmsAccount
      summary: Check an account with its provider and store it encrypted.
      description: A failed check leaves the previous account connected.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SmsCredentials' }
      responses:
        '200':
          description: The integration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SmsIntegration' }
    delete:
      operationId: DisconnectSmsAccount
      summary: Delete the stored credentials.
      x-access: manager
      responses:
        '204': { description: The default account sends the organisation's messages. }
  /integrations/sms/test:
    post:
      operationId: TestSmsAccount
      summary: Send a message to the manager's own phone through the connected account.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SmsTest' }
      responses:
        '204': { description: The provider accepted the message. }
  /integrations/sms/balance:
    get:
      operationId: GetSmsBalance
      summary: Ask the provider for the connected account's balance.
      x-access: manager
      responses:
        '200':
          description: The balance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SmsBalance' }
components:
  schemas:
    ErrorCode:
      enum:
        - sms_not_connected
        - sms_credentials_rejected
        - sms_ip_not_allowed
        - sms_credit_insufficient
        - sms_sender_rejected
        - sms_phone_rejected
        - sms_message_rejected
        - sms_provider_busy
        - sms_provider_unreachable
        - sms_provider_failed
    AuditAction:
      enum: [sms_account_connected, sms_account_disconnected]
    LiveEventType:
      enum: [sms_account]
    SmsProvider:
      type: string
      enum: [verimor, goldmesaj]
    SmsCredentials:
      type: object
      required: [sms_provider, username, password, sender_name]
      properties:
        sms_provider: { $ref: '#/components/schemas/SmsProvider' }
        username: { type: string, minLength: 1, maxLength: 200 }
        password: { type: string, minLength: 1, maxLength: 200 }
        sender_name: { type: string, minLength: 1, maxLength: 11 }
    SmsAccount:
      type: object
      required: [sms_provider, sender_name, connected_at]
      properties:
        sms_provider: { $ref: '#/components/schemas/SmsProvider' }
        sender_name: { type: string }
        connected_at: { type: string, format: date-time }
    SmsIntegration:
      type: object
      description: '`account` is absent while the default account sends the messages.'
      required: [server_ip_addresses]
      properties:
        account: { $ref: '#/components/schemas/SmsAccount' }
        server_ip_addresses:
          type: array
          description: The addresses that a provider's allow-list must contain.
          items: { type: string }
    SmsTest:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    SmsBalance:
      type: object
      required: [credit_count]
      properties:
        credit_count: { type: integer }
