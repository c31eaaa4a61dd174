import { router } from 'expo-router';

import type { BankAccount } from '@/api';
import { selectBranch } from '@/session';

export function openAccount({ id }: BankAccount): void {
  router.navigate({ pathname: '/bank-accounts/[id]', params: { id } });
}

export function openAccountPage(
  { id }: BankAccount,
  page: 'edit' | 'qr' | 'scan' | 'statement'
): void {
  router.navigate({ pathname: `/bank-accounts/[id]/${page}`, params: { id } });
}

export function openNewAccount(): void {
  router.navigate('/bank-accounts/new');
}

/** The Bank tab, filtered to one account. */
export function getMovementsHref({ id }: BankAccount) {
  return { pathname: '/bank', params: { account: id } } as const;
}

/** Closes the screens above the tabs and lists the account's movements, in its own branch. */
export function returnToMovements(account: BankAccount): void {
  selectBranch(account.branch_id);
  router.dismissTo(getMovementsHref(account));
}
