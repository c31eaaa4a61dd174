import { base64 } from '@scure/base';
import { waitFor } from '@testing-library/react-native';

import { loadSecrets } from '@/storage';
import {
  createMemorySecureStorage,
  createTestNfc,
  createTestNfcSession,
  mockApi,
  renderScreen,
} from '@/testing';

import { ChallengePrefetch, refillChallenges, takeChallenge } from './challenges';

/** Each challenge is one byte that counts from 1. */
function mockChallenges() {
  let issuedCount = 0;
  return mockApi('post', '/chip/challenges', ({ body }) => ({
    challenges: Array.from({ length: body.count }, () =>
      base64.encode(Uint8Array.of(++issuedCount))
    ),
  }));
}

test('a phone with NFC prefetches 50 challenges', async () => {
  const requests = mockChallenges();

  await renderScreen(<ChallengePrefetch />, {
    adapters: { nfc: createTestNfc(createTestNfcSession()) },
  });

  await waitFor(() => expect(requests[0]?.body).toEqual({ count: 50 }));
});

test('each challenge is taken once, newest first', async () => {
  mockChallenges();
  await refillChallenges('shop');

  expect([takeChallenge('shop'), takeChallenge('shop')]).toEqual([
    Uint8Array.of(50),
    Uint8Array.of(49),
  ]);
});

test('a refill fetches as many challenges as were taken', async () => {
  const requests = mockChallenges();
  await refillChallenges('shop');
  takeChallenge('shop');
  takeChallenge('shop');

  await refillChallenges('shop');

  expect(requests[1]?.body).toEqual({ count: 2 });
});

test('a refill replaces the challenges that are a day old', async () => {
  jest.useFakeTimers();
  const requests = mockChallenges();
  await refillChallenges('shop');
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);

  await refillChallenges('shop');

  expect(requests[1]?.body).toEqual({ count: 50 });
});

test('an organisation without a pool gets eight bytes from the phone', async () => {
  mockChallenges();
  await refillChallenges('shop');

  expect(takeChallenge('other shop')).toHaveLength(8);
});

test("a pool under another installation's key is replaced", async () => {
  mockChallenges();
  await refillChallenges('shop');
  await loadSecrets(createMemorySecureStorage());

  await refillChallenges('shop');

  expect(takeChallenge('shop')).toEqual(Uint8Array.of(100));
});
