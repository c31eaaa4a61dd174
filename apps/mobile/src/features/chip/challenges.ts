import { base64 } from '@scure/base';
import { useQuery } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';

import { api } from '@/api';
import { useProfile } from '@/session';
import { openEncryptedStore } from '@/storage';

import { useIsNfcSupported } from './useIsNfcSupported';

const POOL_SIZE = 50;
const CHALLENGE_BYTE_COUNT = 8;
const REPLACEMENT_AGE_MS = 24 * 60 * 60 * 1000;
const PREFETCH_INTERVAL_MS = 60 * 60 * 1000;

interface PooledChallenge {
  readonly value: string;
  readonly fetchedAt: number;
}

/** One pool per organisation, oldest challenge first. */
const pools = openEncryptedStore('chip-challenges/v1');

function loadPool(organisationId: string): PooledChallenge[] {
  try {
    return JSON.parse(pools.getItem(organisationId) ?? '[]') as PooledChallenge[];
  } catch {
    // A backup that is restored to another phone has the pool but not its encryption key.
    return [];
  }
}

function storePool(organisationId: string, pool: readonly PooledChallenge[]): void {
  pools.setItem(organisationId, JSON.stringify(pool.slice(-POOL_SIZE)));
}

/** Replaces the used and the old challenges, and always fetches at least one. Returns their count. */
export async function refillChallenges(organisationId: string): Promise<number> {
  const fetchedAt = Date.now();
  const recent = loadPool(organisationId).filter(
    (challenge) => fetchedAt - challenge.fetchedAt < REPLACEMENT_AGE_MS
  );
  const count = Math.max(1, POOL_SIZE - recent.length);
  const { challenges } = await api.post('/chip/challenges', { body: { count } });
  // The pool is loaded again, because a read may have taken a challenge during the request.
  storePool(organisationId, [
    ...loadPool(organisationId),
    ...challenges.map((value) => ({ value, fetchedAt })),
  ]);
  return count;
}

/** Removes the newest challenge from the pool. An empty pool gives one that cannot prove presence. */
export function takeChallenge(organisationId: string): Uint8Array {
  const pool = loadPool(organisationId);
  const challenge = pool.pop();
  storePool(organisationId, pool);
  return challenge
    ? base64.decode(challenge.value)
    : getRandomValues(new Uint8Array(CHALLENGE_BYTE_COUNT));
}

/** Refills the pool on mount, on reconnection and in the foreground, at most once per interval. */
export function useChallengeRefill(minIntervalMs: number): void {
  const { organisation } = useProfile();
  const isNfcSupported = useIsNfcSupported();
  useQuery({
    queryKey: ['chip', 'challenges', organisation.id],
    queryFn: () => refillChallenges(organisation.id),
    enabled: isNfcSupported,
    staleTime: minIntervalMs,
  });
}

/** Keeps challenges on the phone, so that a read without a connection still proves presence. */
export function ChallengePrefetch() {
  useChallengeRefill(PREFETCH_INTERVAL_MS);
  return null;
}
