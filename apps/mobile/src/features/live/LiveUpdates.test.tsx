import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { advanceTime, mockApi, renderApp, renderScreen, setAppState, setOnline } from '@/testing';
import { FakeWebSocket } from '@/testing/FakeWebSocket';

import { LiveUpdates } from './LiveUpdates';

const fetchVerifications = jest.fn(() => Promise.resolve([]));

function Subscriber() {
  useQuery({ queryKey: ['verifications', 'list'], queryFn: fetchVerifications });
  return <LiveUpdates />;
}

async function receiveEvents(...types: readonly string[]) {
  for (const type of types) {
    FakeWebSocket.getLatest().onmessage?.({ data: JSON.stringify({ type, id: 'row-1' }) });
  }
  await advanceTime(500);
}

async function subscribe() {
  await renderScreen(<Subscriber />, { adapters: { apiUrl: 'https://miyar.test/api/' } });
  const socket = FakeWebSocket.getLatest();
  socket.onopen?.();
  await receiveEvents('heartbeat');
  fetchVerifications.mockClear();
  return socket;
}

test('sends the token in a message and not in the URL', async () => {
  const socket = await subscribe();

  expect(socket.url).toBe('wss://miyar.test/api/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"test-token"}']]);
});

test('refetches once for a burst of events', async () => {
  await subscribe();

  await receiveEvents('verification', 'verification', 'verification');

  expect(fetchVerifications).toHaveBeenCalledTimes(1);
});

test.each(['heartbeat', 'series', 'unknown_type'])(
  'keeps a query that a %s event does not concern',
  async (type) => {
    await subscribe();

    await receiveEvents(type);

    expect(fetchVerifications).not.toHaveBeenCalled();
  }
);

test('refetches after a reconnection', async () => {
  const socket = await subscribe();

  socket.onclose?.({ code: 1006 });
  await advanceTime(1000);
  await receiveEvents('heartbeat');

  expect(fetchVerifications).toHaveBeenCalledTimes(1);
});

test('replaces a connection that misses its heartbeat', async () => {
  const socket = await subscribe();

  await advanceTime(40_000);

  expect(FakeWebSocket.getLatest()).not.toBe(socket);
});

test('does not reconnect while offline', async () => {
  const socket = await subscribe();

  await setOnline(false);
  await advanceTime(120_000);

  expect(FakeWebSocket.getLatest()).toBe(socket);
});

test('disconnects in the background', async () => {
  const socket = await subscribe();

  await setAppState('background');

  expect(socket.close).toHaveBeenCalled();
});

test('signs out when the server ends the session', async () => {
  await renderApp({ url: '/menu' });
  await screen.findByRole('heading', { name: 'Menu' });
  mockApi('get', '/me', new ApiError('unauthenticated', { status: 401 }));

  FakeWebSocket.getLatest().onclose?.({ code: 4401 });

  expect(await screen.findByRole('heading', { name: 'Sign in to Miyar' })).toBeOnTheScreen();
});
