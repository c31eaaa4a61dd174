paths:
  /organisation:
    put:
      operationId: UpdateOrganisation
      summary: Change the business details.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationUpdate' }
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
  /organisation/finish-setup:
    post:
      operationId: FinishSetup
      summary: Clear `is_setup_pending`.
      x-access: manager
      responses:
        '204': { description: The set-up is finished. }
  /branches:
    post:
      operationId: CreateBranch
      summary: Add a branch.
      description: Its creator and each manager who works in every other branch get access to it.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBranch' }
      responses:
        '201':
          description: The branch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
  /branches/{id}:
    put:
      operationId: RenameBranch
      summary: Rename a branch.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BranchUpdate' }
      responses:
        '200':
          description: The branch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
  /users:
    get:
      operationId: ListUsers
      summary: List the users whom the manager may edit.
      description: A manager may edit a user if they work in every branch of that user.
      x-access: manager
      responses:
        '200':
          description: The active users, then the deactivated ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
    post:
      operationId: CreateUser
      summary: Add a user, who can then sign in by SMS.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewUser' }
      responses:
        '201':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /users/{id}:
    put:
      operationId: UpdateUser
      summary: Edit, deactivate or reactivate a user.
      description: >-
        A deactivation or a new phone number removes the user's password and revokes their sessions.
        One active manager must remain who works in every branch.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /devices:
    get:
      operationId: ListDevices
      summary: List the sessions of the users whom the manager may edit.
      x-access: manager
      responses:
        '200':
          description: The sessions, most recently used first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
  /devices/{id}:
    delete:
      operationId: RevokeDevice
      summary: Revoke a session.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The session is revoked. }
components:
  schemas:
    ErrorCode:
      enum: [last_manager]
    FieldErrorCode:
      enum: [branch_name_in_use, phone_in_use]
    AuditAction:
      enum:
        - organisation_updated
        - branch_created
        - branch_renamed
        - user_created
        - user_updated
        - user_deactivated
        - device_revoked
    LiveEventType:
      enum: [team]
    OrganisationUpdate:
      type: object
      required: [expected_version, name, tax_id, tax_office, address, district, city, sector]
      properties:
        expected_version: { type: integer, minimum: 1 }
        name: { type: string, minLength: 1, maxLength: 200 }
        tax_id: { type: string, maxLength: 11, x-validate: tax_id }
        tax_office: { type: string, minLength: 1, maxLength: 100 }
        address: { type: string, minLength: 1, maxLength: 300 }
        district: { type: string, minLength: 1, maxLength: 100 }
        city: { type: string, minLength: 1, maxLength: 100 }
        sector: { $ref: '#/components/schemas/Sector' }
    NewBranch:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
    BranchUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    UserFields:
      type: object
      required: [name, phone, role, branch_ids]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, maxLength: 32, description: Responses hold it in E.164 format. }
        role: { $ref: '#/components/schemas/Role' }
        branch_ids:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
    NewUser:
      type: object
      required: [id, fields]
      properties:
        id: { type: string, format: uuid }
        fields: { $ref: '#/components/schemas/UserFields' }
    UserUpdate:
      type: object
      required: [expected_version, fields]
      properties:
        expected_version: { type: integer, minimum: 1 }
        fields: { $ref: '#/components/schemas/UserFields' }
        is_active: { type: boolean, description: Unchanged when absent. }
    User:
      type: object
      required: [id, version, fields, is_active]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        fields: { $ref: '#/components/schemas/UserFields' }
        is_active: { type: boolean }
    UserList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/User' }
    Device:
      type: object
      required: [id, device_name, user_name, signed_in_at, last_seen_at, is_current]
      properties:
        id: { type: string, format: uuid }
        device_name: { type: string, description: Empty if the app sent none. }
        user_name: { type: string }
        signed_in_at: { type: string, format: date-time }
        last_seen_at: { type: string, format: date-time, description: Accurate to 5 minutes. }
        is_current: { type: boolean, description: True for the session of this request. }
    DeviceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Device' }
