paths:
  /kyc-form:
    get:
      operationId: GetKycForm
      summary: Get the current acquaintance form and privacy notice in both languages.
      x-access: staff
      responses:
        '200':
          description: The texts, with the organisation's name filled in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KycForm' }
components:
  schemas:
    KycForm:
      type: object
      required: [version, asks_risk_questions, tr, en]
      properties:
        version: { type: string }
        asks_risk_questions:
          type: boolean
          description: Only sectors obliged by MASAK ask about political exposure and source of funds.
        tr: { $ref: '#/components/schemas/KycFormText' }
        en: { $ref: '#/components/schemas/KycFormText' }
    KycFormText:
      type: object
      required:
        - title
        - organisation_name
        - account_question
        - own_account_answer
        - third_party_answer
        - pep_question
        - funds_question
        - funds_answers
        - declaration
        - privacy_acknowledgement
        - privacy_link_text
        - privacy_notice
      properties:
        title: { type: string }
        organisation_name: { type: string }
        account_question: { type: string }
        own_account_answer: { type: string }
        third_party_answer: { type: string }
        pep_question: { type: string }
        funds_question: { type: string }
        funds_answers:
          type: array
          items: { $ref: '#/components/schemas/FundsAnswer' }
        declaration: { type: string }
        privacy_acknowledgement: { type: string }
        privacy_link_text:
          type: string
          description: The part of `privacy_acknowledgement` that opens the notice.
        privacy_notice:
          type: array
          items: { $ref: '#/components/schemas/NoticeSection' }
    NoticeSection:
      type: object
      required: [heading, body]
      properties:
        heading: { type: string }
        body: { type: string }
    SourceOfFunds:
      type: string
      enum: [savings, salary, trade, rent, inheritance, asset_sale, other]
    FundsAnswer:
      type: object
      required: [value, label]
      properties:
        value: { $ref: '#/components/schemas/SourceOfFunds' }
        label: { type: string }
