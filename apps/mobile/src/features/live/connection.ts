import type { LiveEvent, SessionToken } from '@/api';

const SESSION_ENDED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 35_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ConnectionOptions {
  readonly apiUrl: string;
  readonly token: string;
  /** Called for each new connection. The events before it are lost. */
  readonly onSubscribe: () => void;
  readonly onEvent: (event: LiveEvent) => void;
  readonly onSessionEnd: () => void;
}

/** Exponential backoff with jitter, so that phones do not all reconnect at once after a restart. */
function computeRetryDelay(retryCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a connection to `GET /live` open. Returns the function that ends it. */
export function subscribeToEvents(options: ConnectionOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket() {
    let isSubscribed = false;
    socket = new WebSocket(options.apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/live'));
    setTimer(replaceSocket, IDLE_TIMEOUT_MS);

    socket.onopen = () =>
      socket.send(JSON.stringify({ token: options.token } satisfies SessionToken));
    socket.onmessage = ({ data }) => {
      setTimer(replaceSocket, IDLE_TIMEOUT_MS);
      retryCount = 0;
      if (!isSubscribed) options.onSubscribe();
      isSubscribed = true;
      options.onEvent(JSON.parse(String(data)) as LiveEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) options.onSessionEnd();
      replaceSocket();
    };
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function replaceSocket() {
    closeSocket();
    setTimer(openSocket, computeRetryDelay(retryCount));
    retryCount += 1;
  }

  openSocket();
  return closeSocket;
}
