import { router, useLocalSearchParams } from 'expo-router';

import type { BankAccount } from '@/api';

export interface MovementFilters {
  readonly account?: string;
  readonly bank?: string;
  readonly transfer?: 'only' | 'hidden';
  readonly uninvoiced?: 'true';
}

/** Reads the filters from the route's parameters, which is how Home sets them too. */
export function useMovementFilters(accounts: readonly BankAccount[]): MovementFilters {
  const params = useLocalSearchParams<Pick<MovementFilters, keyof MovementFilters>>();
  // An account or bank that the active branch does not have is ignored.
  return {
    account: accounts.find(({ id }) => id === params.account)?.id,
    bank: accounts.find(({ bank }) => bank === params.bank)?.bank,
    transfer: params.transfer,
    uninvoiced: params.uninvoiced,
  };
}

/** Changes the named filters and keeps the others. Undefined removes a filter. */
export function updateFilters(changes: MovementFilters): void {
  router.setParams({ ...changes });
}
