import Big from 'big.js';

/** Splits a signed balance into its size and the side that owes it. A debtor owes the shop. */
export function describeBalance(balance: string) {
  const amount = Big(balance);
  if (amount.eq(0)) return { amount, side: 'settled' } as const;
  return { amount: amount.abs(), side: amount.gt(0) ? 'debtor' : 'creditor' } as const;
}
