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
      required: [version, tr, en]
      properties:
        version: { type: string }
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
