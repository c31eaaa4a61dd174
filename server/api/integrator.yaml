paths:
  /integrations/einvoice:
    get:
      operationId: GetIntegrator
      summary: Get the organisation's e-document integrator. Credentials are never returned.
      x-access: manager
      responses:
        '200':
          description: The connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegratorConnection' }
    put:
      operationId: ConnectIntegrator
      summary: Check a Mysoft access key and store it encrypted.
      description: The key must cover the company that has the organisation's tax ID.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IntegratorCredentials' }
      responses:
        '200':
          description: The connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegratorConnection' }
    delete:
      operationId: DisconnectIntegrator
      summary: Delete the stored access key.
      x-access: manager
      responses:
        '204': { description: The organisation has no integrator. }
components:
  schemas:
    ErrorCode:
      enum:
        - integrator_not_connected
        - integrator_credentials_rejected
        - integrator_company_mismatch
        - integrator_rejected
        - integrator_unreachable
    AuditAction:
      enum: [integrator_connected, integrator_disconnected]
    IntegratorName:
      type: string
      enum: [none, mysoft]
    IntegratorConnection:
      type: object
      required: [einvoice_integrator]
      properties:
        einvoice_integrator: { $ref: '#/components/schemas/IntegratorName' }
        company_name: { type: string, description: The name that the integrator has on file. }
        connected_at: { type: string, format: date-time }
    IntegratorCredentials:
      type: object
      required: [client_id, client_secret]
      properties:
        client_id: { type: string, minLength: 1, maxLength: 200 }
        client_secret: { type: string, minLength: 1, maxLength: 500 }
