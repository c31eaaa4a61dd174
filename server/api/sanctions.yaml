paths:
  /sanctions/search:
    post:
      operationId: SearchSanctions
      summary: Search the imported sanctions lists. The query is logged with its result.
      description: With no list loaded, or on any failure, the response is a 503.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SanctionsSearch' }
      responses:
        '200':
          description: The logged query.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SanctionsQuery' }
  /sanctions/queries:
    get:
      operationId: ListSanctionsQueries
      summary: List logged queries, newest first. Staff see their own, managers the organisation's.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SanctionsQueryPage' }
  /sanctions/queries/{id}:
    get:
      operationId: GetSanctionsQuery
      summary: Get a logged query with the result that it had at the time.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The logged query.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SanctionsQuery' }
components:
  schemas:
    ErrorCode:
      enum: [sanctions_unavailable]
    SanctionsList:
      type: string
      enum: [masak, un, ofac, eu, uk]
    SanctionsSearchKind:
      type: string
      enum: [person, company, address]
    SanctionsTerms:
      type: object
      description: >-
        A person needs `name` or `id_number`, a company `trade_name` or `registry_number`, and an
        address `address`. A text has at least two letters or digits, a number at least three.
      properties:
        name: { type: string, maxLength: 200 }
        id_number: { type: string, maxLength: 200, description: A national ID or passport number. }
        trade_name: { type: string, maxLength: 200 }
        registry_number: { type: string, maxLength: 200 }
        address: { type: string, maxLength: 200 }
        country:
          type: string
          maxLength: 200
          description: >-
            An ISO 3166-1 code, or a Turkish or English name. It excludes the registry numbers and
            addresses of other countries, never a name.
    SanctionsSearch:
      type: object
      required: [kind, terms]
      properties:
        kind: { $ref: '#/components/schemas/SanctionsSearchKind' }
        terms: { $ref: '#/components/schemas/SanctionsTerms' }
    SanctionsEntityType:
      type: string
      enum: [person, company, vessel, aircraft, unknown]
    SanctionsIdentifier:
      type: object
      required: [value, country]
      properties:
        value: { type: string }
        country: { type: string, description: 'An ISO 3166-1 alpha-2 code, or empty.' }
    SanctionsAddress:
      type: object
      required: [text, country]
      properties:
        text: { type: string }
        country: { type: string, description: 'An ISO 3166-1 alpha-2 code, or empty.' }
    SanctionsEntity:
      type: object
      description: One entry of a list.
      required:
        [
          id,
          type,
          name,
          aliases,
          weak_aliases,
          birth_dates,
          nationalities,
          identifiers,
          addresses,
          programs,
          remarks,
        ]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/SanctionsEntityType' }
        name: { type: string, description: 'A known surname comes first, followed by a comma.' }
        aliases: { type: array, items: { type: string } }
        weak_aliases:
          type: array
          description: Aliases that the publisher marks as low quality.
          items: { type: string }
        birth_dates:
          type: array
          description: Each is a date (`1976-07-19`), a year (`1976`) or a range of years (`1972/1974`).
          items: { type: string }
        nationalities:
          type: array
          description: ISO 3166-1 alpha-2 codes.
          items: { type: string }
        identifiers:
          type: array
          items: { $ref: '#/components/schemas/SanctionsIdentifier' }
        addresses:
          type: array
          items: { $ref: '#/components/schemas/SanctionsAddress' }
        programs: { type: array, items: { type: string } }
        remarks: { type: string }
    SanctionsMatchReason:
      type: string
      enum: [identifier, exact_name, spelling_variant, similar_name, partial_name, address]
    SanctionsHit:
      type: object
      required: [list, entity_id, score, reason, matched_text, entity]
      properties:
        list: { $ref: '#/components/schemas/SanctionsList' }
        entity_id: { type: string, description: The publisher's ID of the entry. }
        score: { type: number, format: double, description: From 0.8 to 1. }
        reason: { $ref: '#/components/schemas/SanctionsMatchReason' }
        matched_text:
          type: string
          description: The listed name, alias, number or address that matched.
        entity: { $ref: '#/components/schemas/SanctionsEntity' }
    SanctionsListStatus:
      type: object
      required: [list, version, sha256, entity_count, refreshed_at, is_stale]
      properties:
        list: { $ref: '#/components/schemas/SanctionsList' }
        version: { type: integer, description: Increases when the entries change. }
        sha256: { type: string, description: The hash of the stored entries. }
        entity_count: { type: integer }
        refreshed_at: { type: string, format: date-time, description: The last successful import. }
        is_stale: { type: boolean, description: That import was over three days before the query. }
    SanctionsQuery:
      type: object
      required: [id, kind, terms, queried_at, queried_by_name, hit_count, hits, lists]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SanctionsSearchKind' }
        terms: { $ref: '#/components/schemas/SanctionsTerms' }
        queried_at: { type: string, format: date-time }
        queried_by_name: { type: string }
        hit_count: { type: integer }
        hits:
          type: array
          description: The best 25 of `hit_count` hits, best first.
          items: { $ref: '#/components/schemas/SanctionsHit' }
        lists:
          type: array
          description: The lists that were searched.
          items: { $ref: '#/components/schemas/SanctionsListStatus' }
    SanctionsQueryListItem:
      type: object
      required: [id, kind, terms, queried_at, queried_by_name, hit_count]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SanctionsSearchKind' }
        terms: { $ref: '#/components/schemas/SanctionsTerms' }
        queried_at: { type: string, format: date-time }
        queried_by_name: { type: string }
        hit_count: { type: integer }
    SanctionsQueryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SanctionsQueryListItem' }
        next_cursor: { type: string, nullable: true }
