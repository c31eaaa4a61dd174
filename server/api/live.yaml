paths:
  /live:
    get:
      operationId: StreamLiveEvents
      summary: Receive a `LiveEvent` for each change, over WebSocket.
      description: >-
        The client's only message is a `SessionToken`, within 10 seconds. The server answers with a
        `heartbeat` event and repeats it every 25 seconds. Events are not replayed, so the client
        refetches its data at the first heartbeat. Close code 4401 means that the session has ended;
        after any other code the client reconnects.
      x-access: public
      security: []
      responses:
        '101': { description: The connection is upgraded. }
components:
  schemas:
    LiveEventType:
      enum: [heartbeat]
    LiveEvent:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        id: { type: string, format: uuid }
