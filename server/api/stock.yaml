paths:
  /products:
    get:
      operationId: ListProducts
      summary: List the whole catalogue, at most 1,000 products, with their stock.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductList' }
    post:
      operationId: CreateProduct
      summary: Add a product.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProduct' }
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
  /products/starter-catalogue:
    post:
      operationId: AddStarterCatalogue
      summary: Add the common karats, bars and coins, skipping names that exist.
      x-access: staff
      responses:
        '204': { description: The products are added. }
  /products/{id}:
    put:
      operationId: UpdateProduct
      summary: Replace the fields of a product.
      description: >-
        `unit` is `locked` once the product has a stock move.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductUpdate' }
      responses:
        '200':
          description: The updated product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
  /products/{id}/moves:
    get:
      operationId: ListStockMoves
      summary: List a product's stock moves, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockMovePage' }
  /stock-batches:
    post:
      operationId: CreateStockBatch
      summary: Move the stock of several products in one transaction.
      description: >-
        A product that ends below zero is a 409 `stock_negative` unless `allow_negative` is true.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewStockBatch' }
      responses:
        '201':
          description: The moves.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockBatch' }
components:
  schemas:
    ErrorCode:
      enum: [stock_negative, item_limit_reached]
    AuditAction:
      enum: [product_created, product_updated, stock_batch_created]
    LiveEventType:
      enum: [product, stock_batch]
    ProductUnit:
      type: string
      enum: [gram, piece]
    Metal:
      type: string
      enum: [gold, silver]
    TaxTreatment:
      type: string
      enum: [special_base, exempt, standard]
    NewProduct:
      type: object
      description: '`unit_grams` is the weight of one piece. Only the unit `piece` has it.'
      required: [id, name, unit, metal, purity, tax_treatment]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unit_grams:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
        metal: { $ref: '#/components/schemas/Metal' }
        purity:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
        tax_treatment: { $ref: '#/components/schemas/TaxTreatment' }
    ProductUpdate:
      type: object
      required: [expected_version, name, unit, metal, purity, tax_treatment, is_archived]
      properties:
        expected_version: { type: integer, minimum: 1 }
        name: { type: string, minLength: 1, maxLength: 100 }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unit_grams:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
        metal: { $ref: '#/components/schemas/Metal' }
        purity:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
        tax_treatment: { $ref: '#/components/schemas/TaxTreatment' }
        is_archived: { type: boolean }
    Product:
      type: object
      description: '`stock` is in `unit`, summed over the selected branches.'
      required: [id, version, name, unit, metal, purity, tax_treatment, is_archived, stock]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unit_grams: { $ref: '#/components/schemas/Decimal' }
        metal: { $ref: '#/components/schemas/Metal' }
        purity: { $ref: '#/components/schemas/Decimal' }
        tax_treatment: { $ref: '#/components/schemas/TaxTreatment' }
        is_archived: { type: boolean }
        stock: { $ref: '#/components/schemas/Decimal' }
    ProductList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Product' }
    StockDirection:
      type: string
      enum: [in, out]
    StockRow:
      type: object
      description: "`qty` is in the product's unit, and whole for `piece`."
      required: [product_id, direction, qty]
      properties:
        product_id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/StockDirection' }
        qty:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
    NewStockBatch:
      type: object
      required: [id, branch_id, rows]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        rows:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/StockRow' }
        allow_negative: { type: boolean }
    StockBatch:
      type: object
      required: [id, moves]
      properties:
        id: { type: string, format: uuid }
        moves:
          type: array
          items: { $ref: '#/components/schemas/StockMove' }
    StockMoveSource:
      type: string
      enum: [manual, document, cancellation]
    StockMove:
      type: object
      required:
        - id
        - batch_id
        - branch_id
        - product_id
        - direction
        - qty
        - resulting_stock
        - source
        - created_at
        - created_by_name
      properties:
        id: { type: string, format: uuid }
        batch_id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/StockDirection' }
        qty: { $ref: '#/components/schemas/Decimal' }
        resulting_stock: { $ref: '#/components/schemas/Decimal' }
        source: { $ref: '#/components/schemas/StockMoveSource' }
        document_id: { type: string, format: uuid }
        document_number: { type: string }
        created_at: { type: string, format: date-time }
        created_by_name: { type: string }
    StockMovePage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StockMove' }
        next_cursor: { type: string, nullable: true }
