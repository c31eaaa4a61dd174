/** Replaces the global WebSocket, so that no test opens a connection. */
export class FakeWebSocket {
  static readonly instances: FakeWebSocket[] = [];

  readonly send = jest.fn();
  readonly close = jest.fn();
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket was opened');
    return socket;
  }
}
